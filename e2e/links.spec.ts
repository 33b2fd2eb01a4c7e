import { expect, test } from './support/fixtures';
import { openLinkedObject, submitLink } from './support/links';

test.use({ viewport: { width: 320, height: 568 } });

test('the chosen result stays in view above a loop error', async ({
  app,
  page,
}) => {
  await openLinkedObject(app, {
    objects: { Alpha: 'task', Beta: 'task' },
    links: [['Alpha', 'depends-on', 'Beta']],
  });

  await submitLink(page, 'alpha', 'Alpha', 'depends-on');
  await page.getByRole('alert').waitFor();

  await expect(page.getByRole('radio', { name: 'Alpha' })).toBeInViewport({
    ratio: 0.95,
  });
});

test('the Links chip shows its count with large text', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.previewFontScale = 2;
  });
  await app.reload();

  await openLinkedObject(app, {
    objects: { Alpha: 'task', Beta: 'text' },
    links: [['Alpha', 'reference', 'Beta']],
  });

  await expect(
    page.getByRole('button', { name: 'Links 1' }).getByText('1'),
  ).toBeVisible();
});
