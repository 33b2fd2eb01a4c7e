import { expect, test } from './support/fixtures';
import {
  createChecklistBody,
  openRecentObject,
  seedObject,
} from './support/objectEditor';

test('a card hides a line that does not fit completely', async ({
  app,
  page,
}) => {
  const body = createChecklistBody(['First', 'Second']);
  const checklistId = await seedObject(app, {
    typeId: 'checklist',
    title: 'Steps',
    body,
  });
  await app.evaluate(async ({ services: { objectService } }, objId) => {
    const { universeId } = (await objectService.findObject(objId))!;
    const card = {
      id: 'card',
      kind: 'object',
      objId,
      x: 0,
      y: 0,
      w: 172,
      h: 94,
    };
    await objectService.createObject({
      universeId,
      typeId: 'layout',
      title: 'Overview',
      body: { items: [card] },
    });
  }, checklistId);

  await openRecentObject(app, 'Overview');

  const canvas = page.getByTestId('viewport');
  await expect(canvas.getByText('First')).toBeInViewport();
  await expect(canvas.getByText('Second')).not.toBeInViewport();
});
