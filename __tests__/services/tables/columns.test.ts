import {
  addColumn,
  changeColumnOptions,
  deleteColumn,
  editColumn,
  moveColumn,
  resizeColumn,
} from '../../../src/services/tables/columnWrites';
import { openSession } from '../../support/editingSessions';
import { createTableContext, NUMBER_SYMBOLS } from './createTableContext';

test('adds a formula column that reads another', async () => {
  const { changeTable, readColumn } = await createTableContext();

  await changeTable(({ transaction, tableId }) =>
    addColumn(transaction, tableId, {
      label: 'VAT',
      kind: 'formula',
      formula: 'Amount * 20%',
    }),
  );

  expect(await readColumn(4)).toEqual([384, 512, 162]);
});

test('keeps a formula working when its column is renamed', async () => {
  const { changeTable, readColumn, columnIds } = await createTableContext();

  await changeTable(context =>
    editColumn(context, columnIds.Hours, { label: 'Time [h]' }),
  );

  expect(await readColumn(3)).toEqual([1920, 2560, 810]);
});

test.each([
  [{ label: 'rate' }, 'fields.errors.duplicateField'],
  [{ formula: '1'.repeat(4001) }, 'table.formula.invalid.tooLong'],
  [{ formula: '('.repeat(33) }, 'table.formula.invalid.tooDeep'],
])(
  'rejects invalid column settings (case %#)',
  async (settings, messageKey) => {
    const { changeTable, columnIds } = await createTableContext();

    const result = changeTable(context =>
      editColumn(context, columnIds.Amount, settings),
    );

    await expect(result).rejects.toMatchObject({ messageKey });
  },
);

test.each(['number', 'formula'] as const)(
  'keeps text through a change to %s and back',
  async kind => {
    const { changeTable, readColumn, columnIds } = await createTableContext({
      columns: [{ label: 'Job' }, { label: 'Hours' }],
      rows: [
        ['Logo', '12.50'],
        ['Site', 'tbc'],
      ],
    });

    await changeTable(context =>
      editColumn(context, columnIds.Hours, { kind }),
    );
    await changeTable(context =>
      editColumn(context, columnIds.Hours, { kind: 'text' }),
    );

    expect(await readColumn(1)).toEqual(['12.50', 'tbc']);
  },
);

test('keeps the results of a formula column that becomes a number column', async () => {
  const { changeTable, readColumn, columnIds } = await createTableContext();

  await changeTable(context =>
    editColumn(context, columnIds.Amount, { kind: 'number' }),
  );

  expect(await readColumn(3)).toEqual([1920, 2560, 810]);
});

test('renames a select option in its cells', async () => {
  const { changeTable, readColumn, columnIds } = await createTableContext();
  await changeTable(context =>
    editColumn(context, columnIds.Rate, { kind: 'select' }),
  );

  await changeTable(context =>
    changeColumnOptions(context, columnIds.Rate, {
      action: 'renameOption',
      option: '80',
      nextOption: 'Low',
    }),
  );

  expect(await readColumn(2)).toEqual(['Low', 'Low', '90']);
});

test('shows a name error in a formula whose column was deleted', async () => {
  const { changeTable, readCells, columnIds } = await createTableContext();

  await changeTable(context => deleteColumn(context, columnIds.Hours));

  expect((await readCells())[0]).toEqual(['Logo', 80, { error: 'name' }]);
});

test('undoes the deletion of a column with its values', async () => {
  const context = await createTableContext();
  const { tableId, columnIds } = context;
  const { session } = await openSession(context, { objectId: tableId });
  await session.runTransaction(transaction =>
    deleteColumn(
      { transaction, tableId, numberSymbols: NUMBER_SYMBOLS },
      columnIds.Hours,
    ),
  );

  await session.applyUndoStep('undo');

  expect((await context.readCells())[0]).toEqual(['Logo', 24, 80, 1920]);
});

test('refuses to delete the title column', async () => {
  const { changeTable, columnIds } = await createTableContext();

  const result = changeTable(context => deleteColumn(context, columnIds.Job));

  await expect(result).rejects.toMatchObject({
    messageKey: 'table.errors.titleColumn',
  });
});

test('rejects column 201', async () => {
  const columns = Array.from({ length: 201 }, (_, index) => ({
    label: `C${index}`,
  }));

  await expect(createTableContext({ columns })).rejects.toMatchObject({
    messageKey: 'table.errors.tooManyColumns',
  });
});

test.each([
  [1, ['Job', 'Rate', 'Hours', 'Amount']],
  [-1, ['Job', 'Hours', 'Rate', 'Amount']],
])(
  'moves the second column by %i, keeping the title first',
  async (offset, expected) => {
    const { table, columnIds } = await createTableContext();

    const { columns } = moveColumn(table.body, columnIds.Hours, offset);

    expect(columns.map(column => column.label)).toEqual(expected);
  },
);

test.each([
  [150.4, 150],
  [3, 56],
  [9000, 480],
])('stores a width of %d as %d', async (width, expected) => {
  const { table, columnIds } = await createTableContext();

  expect(
    resizeColumn(table.body, columnIds.Hours, width).columns[1].width,
  ).toBe(expected);
});
