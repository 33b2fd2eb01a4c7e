import { expect, test } from '../support/fixtures';
import { openLinkedObject, submitLink } from '../support/links';

test('a dependency that closes a loop is rejected', async ({ app, page }) => {
  await openLinkedObject(app, {
    objects: { Alpha: 'task', Beta: 'task' },
    links: [['Alpha', 'depends-on', 'Beta']],
  });

  await submitLink(page, 'alpha', 'Alpha', 'depends-on');

  await expect(page.getByRole('alert')).toContainText(
    'Creates a dependency loop',
  );
  await page.getByRole('button', { name: 'Close' }).tap();
  await expect(
    page.getByRole('button', { name: 'Alpha, needed-by' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Alpha, depends-on' }),
  ).toHaveCount(0);
});
