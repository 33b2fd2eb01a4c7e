import { listAllMatches } from '../../../dev/shared/listAllMatches';
import { setCellValue } from '../../../src/services/tables/cellValues';
import { createSyncContext } from '../../support/createSyncContext';

test('queries the formula result of a row that another device edited', async () => {
  const { phone, tablet, note, syncDevices } = await createSyncContext();
  const { body } = await phone.tableService.createTable({
    universeId: note.universeId,
    title: 'Invoices',
    columns: [
      { label: 'Job' },
      { label: 'Hours', kind: 'number' },
      { label: 'Amount', kind: 'formula', formula: 'Hours * 80' },
    ],
    rows: [['Logo', 24]],
  });
  await syncDevices();

  await tablet.objectService.updateObject(body.rowIds[0], row =>
    setCellValue(row, body.columns[1].id, 2),
  );
  await syncDevices();

  expect(
    await listAllMatches(phone.queryService, {
      text: 'SELECT record WHERE Amount = 160',
      universeId: null,
    }),
  ).toMatchObject([{ title: 'Logo' }]);
});
