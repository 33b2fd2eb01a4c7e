import { expect, test } from '../support/fixtures';
import { openLinkedObject, submitLink } from '../support/links';

test('a link from a task to a checklist shows at both ends', async ({
  app,
  page,
}) => {
  await openLinkedObject(app, {
    objects: { 'Logo handoff': 'checklist', 'Send concepts': 'task' },
  });

  await submitLink(page, 'logo', 'Logo handoff', 'reference');

  const link = page
    .getByRole('group', { name: 'Links', exact: true })
    .getByRole('button', { name: 'Logo handoff, reference' });
  await expect(link).toBeVisible();
  await link.tap();
  await expect(
    page
      .getByRole('group', { name: 'Backlinks' })
      .getByRole('button', { name: 'Send concepts, reference' }),
  ).toBeVisible();
});
