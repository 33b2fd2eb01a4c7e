import { tapButtons } from './support/buttons';
import { expect, test } from './support/fixtures';
import { openRecentObject } from './support/objectEditor';
import { seedUniverse } from './support/seedUniverse';

test('scrolls to a row that the menu moves off screen', async ({
  app,
  page,
}) => {
  await app.evaluate(async ({ services: { objectService } }, universeId) => {
    const notes = await objectService.listRecentHeaders(49);
    const nodes = notes.map(({ id }) => ({ id, isCollapsed: false }));
    await objectService.createObject({
      universeId,
      typeId: 'hierarchy',
      title: 'Archive',
      body: { nodes, edges: [] },
    });
  }, await seedUniverse(app, 'Studio', 49));
  await openRecentObject(app, 'Archive');
  const firstRow = page.getByLabel(' · level 1').first();
  const label = await firstRow.getAttribute('aria-label');

  await tapButtons(page, /^More$/, 'Move to bottom');

  await expect(firstRow).not.toHaveAccessibleName(label!);
  await expect(page.getByLabel(label!, { exact: true })).toBeInViewport();
});
