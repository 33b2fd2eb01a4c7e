import type { AppDriver } from '../support/AppDriver';
import { tapButtons } from '../support/buttons';
import { seedObject } from '../support/objectEditor';
import { defineScene } from './defineScene';

async function openList(app: AppDriver, typeName: RegExp): Promise<void> {
  await app.page.getByRole('button', { name: /^Studio/ }).tap();
  await app.page.getByRole('button', { name: typeName }).tap();
}

defineScene('task list', async ({ app, page, touch, captureScreen }) => {
  await app.loadSampleData();
  await openList(app, /\d+ tasks/);
  await page.getByRole('radio', { name: 'Title' }).waitFor();
  await captureScreen('tasks');

  await page.getByRole('radio', { name: 'Title' }).tap();
  await page.getByLabel('Sorted by title, A to Z').waitFor();
  await touch.longPress(page.getByRole('button', { name: /^Chase Fernway/ }));
  await captureScreen('object-menu');

  await page.getByRole('button', { name: 'Delete' }).tap();
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await captureScreen('object-deleted');
});

defineScene('note list', async ({ app, captureScreen }) => {
  const { universeIds } = await app.loadSampleData();
  await app.evaluate(
    ({ services }, universeId) =>
      services.objectService.createObject({
        universeId,
        typeId: 'note',
        title: 'Questions for the printer about paper and binding. '.repeat(4),
      }),
    universeIds.Studio,
  );
  await openList(app, /\d+ notes/);
  await captureScreen('notes');
});

defineScene('custom type list', async ({ app, captureScreen }) => {
  await app.loadSampleData();
  await openList(app, /^Client: \d+/);
  await captureScreen('custom-type');
});

defineScene('empty list', async ({ app, captureScreen }) => {
  await app.evaluate(({ services }) =>
    services.universeService.createUniverse('Studio'),
  );
  await openList(app, /0 checklists/);
  await captureScreen('empty-list');
});

defineScene('trash', async ({ app, page, captureScreen }) => {
  const sampleIds = await app.loadSampleData();
  await app.evaluate(async ({ services }, { objectIds, universeIds }) => {
    await services.trashService.deleteObjects([
      objectIds['Order box proofs'],
      objectIds['Kiln kickoff notes'],
      objectIds['Fernway Books'],
    ]);
    await services.universeService.deleteUniverse(universeIds['Japan trip']);
  }, sampleIds);
  await app.openTab('Settings');
  await page.getByRole('button', { name: 'Trash' }).tap();
  await captureScreen('trash');

  await page.getByRole('button', { name: /^Order box proofs/ }).tap();
  await page.getByRole('button', { name: 'Delete forever' }).tap();
  await page.getByRole('button', { name: 'Cancel' }).waitFor();
  await captureScreen('trash-delete-forever');

  await page.getByRole('button', { name: 'Cancel' }).tap();
  await page.getByRole('button', { name: 'Empty Trash' }).tap();
  await page.getByRole('button', { name: 'Delete all' }).tap();
  await page.getByText('Trash is empty').waitFor();
  await captureScreen('trash-empty');
});

defineScene('trash progress', async ({ app, page, captureScreen }) => {
  await app.evaluate(async ({ services: { trashService } }, objectId) => {
    await trashService.deleteObjects([objectId]);
    // A real purge would complete before the capture.
    trashService.emptyTrash = options =>
      new Promise(() =>
        options?.onProgress?.({ completedCount: 4500, totalCount: 12_000 }),
      );
  }, await seedObject(app, { typeId: 'task', title: 'Order box proofs' }));
  await app.openTab('Settings');
  await tapButtons(page, 'Trash', 'Empty Trash');
  await captureScreen('trash-delete-all');

  await tapButtons(page, 'Delete all');
  await page.getByText('Emptying Trash').first().waitFor();
  await captureScreen('trash-progress');
});
