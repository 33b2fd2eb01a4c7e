import { insertRows, saveCell } from '../../../src/services/tables/rowWrites';
import { openSession } from '../../support/editingSessions';
import { createTableContext } from './createTableContext';

/** Opens "Invoices" and adds two rows in one undo step, as a paste does. */
async function addTwoRows() {
  const context = await createTableContext();
  const handle = await openSession(context, { objectId: context.tableId });
  await handle.session.runTransaction(transaction =>
    insertRows(transaction, context.tableId, [
      { title: 'Cups' },
      { title: 'Menu' },
    ]),
  );
  const cupsId = (await context.readStoredTable()).body.rowIds[3];
  const listTrashTitles = async () =>
    (await context.trashService.listPage(null)).items.map(item => item.title);
  return { ...context, ...handle, cupsId, listTrashTitles };
}

test('purges undone rows when the session closes', async () => {
  const { session, closeSession, listTrashTitles } = await addTwoRows();
  await session.applyUndoStep('undo');

  await closeSession();

  expect(await listTrashTitles()).toEqual([]);
});

test('keeps an undone row in Trash when it was edited elsewhere', async () => {
  const { session, closeSession, objectService, cupsId, listTrashTitles } =
    await addTwoRows();
  await objectService.updateObject(cupsId, row => ({
    ...row,
    body: { text: 'Ask about lids' },
  }));
  await session.applyUndoStep('undo');

  await closeSession();

  expect(await listTrashTitles()).toEqual(['Cups']);
});

test('keeps a row in Trash that was deleted after a redo', async () => {
  const { session, closeSession, trashService, cupsId, listTrashTitles } =
    await addTwoRows();
  await session.applyUndoStep('undo');
  await session.applyUndoStep('redo');
  await trashService.deleteObjects([cupsId]);

  await closeSession();

  expect(await listTrashTitles()).toEqual(['Cups']);
});

test('a cell edit does not publish a new session state', async () => {
  const { session, cupsId, columnIds } = await addTwoRows();
  const listener = jest.fn();
  session.subscribeToState(listener);

  await session.runTransaction(transaction =>
    saveCell(transaction, cupsId, columnIds.Hours, 5),
  );

  expect(listener).not.toHaveBeenCalled();
});
