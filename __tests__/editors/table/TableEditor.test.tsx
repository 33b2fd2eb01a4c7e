import { fireEvent, screen } from '@testing-library/react-native';
import { ObjectCard } from '../../../src/cards/ObjectCard';
import { createTableContext } from '../../services/tables/createTableContext';
import { renderScreen } from '../../support/renderApp';
import { renderWithProviders } from '../../support/renderWithProviders';

async function renderTable(...options: Parameters<typeof createTableContext>) {
  const context = await createTableContext(...options);
  const view = await renderScreen(context, 'ObjectEditor', {
    objectId: context.tableId,
  });
  await screen.findByText(/^\d+ rows$/);
  return { ...context, ...view };
}

test('mounts only the rows near the viewport', async () => {
  await renderTable(
    { columns: [{ label: 'Job' }], rows: new Array(200).fill(['Logo']) },
    'full',
  );

  expect(screen.getAllByLabelText(/^Job, row/)).toHaveLength(42);
});

test('opens Upgrade instead of adding a row at the free limit', async () => {
  const { user, getCurrentRoute } = await renderTable({
    columns: [{ label: 'Job' }],
    rows: new Array(49).fill(['Logo']),
  });

  await user.press(screen.getByLabelText('Add row'));

  expect(getCurrentRoute()?.name).toBe('Upgrade');
});

test('skips a formula cell on the way to the next cell', async () => {
  const { user } = await renderTable();
  await user.press(screen.getByLabelText('Rate, row 1: 80'));
  await user.press(screen.getByLabelText('Edit Rate'));

  await user.press(screen.getByLabelText('Next cell'));

  expect(screen.getByDisplayValue('Site')).toBeOnTheScreen();
});

test('sets a select cell from its option chips', async () => {
  const { user } = await renderTable({
    columns: [
      { label: 'Job' },
      { label: 'Status', kind: 'select', options: ['Paid'] },
    ],
    rows: [['Logo'], ['Site']],
  });
  await user.press(screen.getByLabelText('Status, row 2: Empty'));

  await user.press(screen.getByRole('radio', { name: 'Paid' }));

  expect(await screen.findByLabelText('Status, row 2: Paid')).toBeOnTheScreen();
});

test.each([
  ['Web', 'Print, Rush, Web'],
  ['Print', 'Rush'],
])(
  'toggles the option %s in a cell that holds a list',
  async (option, expectedText) => {
    const { user } = await renderTable({
      columns: [
        { label: 'Job' },
        { label: 'Tags', kind: 'select', options: ['Print', 'Rush', 'Web'] },
      ],
      rows: [['Logo', ['Print', 'Rush']], ['Site']],
    });
    await user.press(screen.getByLabelText('Tags, row 1: Print, Rush'));

    await user.press(screen.getByRole('checkbox', { name: option }));

    expect(
      await screen.findByLabelText(`Tags, row 1: ${expectedText}`),
    ).toBeOnTheScreen();
  },
);

test('shows the chosen total of a formula column', async () => {
  const { user } = await renderTable();
  await user.press(screen.getByLabelText('Total of Amount: None'));

  await user.press(await screen.findByRole('radio', { name: 'Sum' }));

  expect(
    await screen.findByLabelText('Total of Amount: 5290'),
  ).toBeOnTheScreen();
});

test.each(['table', 'row'])(
  'shows a formula result on the card of a %s',
  async kind => {
    const context = await createTableContext();
    const id = { table: context.tableId, row: context.rowIds[0] }[kind];
    const object = await context.objectService.findObject(id!);

    await renderWithProviders(context, <ObjectCard object={object!} />);

    expect(await screen.findByText('1920')).toBeOnTheScreen();
  },
);

test('explains a cell that does not fit its column', async () => {
  const { user } = await renderTable({ rows: [['Logo', 'tbc'], ['Site']] });

  await user.press(screen.getByLabelText('Hours, row 1: tbc'));

  expect(screen.getByText('Kept, but not as a number')).toBeOnTheScreen();
});

test('names a backlink from a cell after its column', async () => {
  const context = await createTableContext({
    columns: [{ label: 'Job' }, { label: 'Brief', kind: 'link' }],
    rows: [],
  });
  const { id: objectId } = await context.createObject('task', 'Kickoff');
  await context.tableService.addRow(context.tableId, {
    title: 'Logo',
    fields: { [context.columnIds.Brief]: { objectId } },
  });

  await renderScreen(context, 'ObjectEditor', { objectId });

  expect(await screen.findByLabelText('Logo, Brief')).toBeOnTheScreen();
});

test("a new currency format takes the device's currency", async () => {
  const { user } = await renderTable();
  await user.press(screen.getByLabelText('Rate column, Number'));
  await user.press(await screen.findByRole('button', { name: 'Edit column' }));

  await user.press(await screen.findByRole('radio', { name: 'Currency' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByLabelText('Rate, row 1: £80')).toBeOnTheScreen();
});

describe('a currency cell of an opened row', () => {
  async function renderRow() {
    const context = await createTableContext({
      columns: [
        { label: 'Job' },
        {
          label: 'Fee',
          kind: 'number',
          format: { style: 'currency', currency: 'EUR' },
        },
      ],
      rows: [['Logo', 1920]],
    });
    await renderScreen(context, 'ObjectEditor', {
      objectId: context.rowIds[0],
    });
    return screen.findByLabelText('Fee');
  }

  test("shows the column's format", async () => {
    expect(await renderRow()).toHaveDisplayValue('€1,920');
  });

  test('shows the bare number while it has the focus', async () => {
    const input = await renderRow();

    await fireEvent(input, 'focus');

    expect(input).toHaveDisplayValue('1920');
  });
});

test('asks for the options of a new select column', async () => {
  const { user } = await renderTable();
  await user.press(screen.getAllByLabelText('Add column')[0]);
  await user.press(await screen.findByRole('radio', { name: 'Select' }));

  await user.press(screen.getByRole('button', { name: 'Add' }));

  expect(await screen.findByLabelText('New option')).toBeOnTheScreen();
});

test("shows a formula's result while its currency code is incomplete", async () => {
  const { user } = await renderTable({
    columns: [
      { label: 'Job' },
      {
        label: 'Fee',
        kind: 'formula',
        formula: '40 + 2',
        format: { style: 'currency', currency: 'EUR' },
      },
    ],
    rows: [['Logo'], ['Site']],
  });
  await user.press(screen.getByLabelText('Fee column, Formula'));
  await user.press(await screen.findByRole('button', { name: 'Edit column' }));

  await user.paste(await screen.findByLabelText('Currency code'), 'U');

  expect(screen.getByText('Result for Logo')).toBeOnTheScreen();
});
