import { screen, waitFor } from '@testing-library/react-native';
import { MemoryImagePicker } from '../../dev/node/MemoryImagePicker';
import { createTableContext } from '../services/tables/createTableContext';
import { pressButtons } from '../support/buttons';
import { openContainer } from '../support/containers';
import { createTestContext } from '../support/createTestContext';
import { PNG_BYTES } from '../support/sampleImage';

async function openGrid(...otherCells: object[]) {
  const imagePicker = new MemoryImagePicker();
  const context = await createTestContext({ platform: { imagePicker } });
  const { id: ref } = await context.createObject('record', 'Cruise', {
    fields: { Cost: 22, Pier: 'North', Seats: 2 },
  });
  const cells = [
    { id: 'card', row: 0, col: 0, kind: 'object', ref },
    ...otherCells,
  ];
  const editor = await openContainer(context, 'grid', {
    rowCount: 2,
    columnCount: 2,
    cells,
  });
  await screen.findByText('Cruise');
  return { ...editor, imagePicker, recordId: ref };
}

test('typing in a field is one undo step', async () => {
  const { user, recordId, expectStored } = await openGrid();
  await pressButtons('Cost: 22');
  await user.type(screen.getByLabelText('Cost'), '50');
  await expectStored(recordId, { fields: { Cost: 2250 } });

  await pressButtons('Undo');

  await expectStored(recordId, { fields: { Cost: 22 } });
  await waitFor(() =>
    expect(screen.getByLabelText('Cost')).toHaveDisplayValue('22'),
  );
});

test('a card shows the fields that the user chooses', async () => {
  const { user } = await openGrid();

  await pressButtons(/^Cruise/, 'Choose fields');
  await user.press(await screen.findByRole('switch', { name: 'Seats' }));

  expect(await screen.findByLabelText('Seats: 2')).toBeOnTheScreen();
});

test('a header from the toolbar takes the first free cell', async () => {
  const { user } = await openGrid();

  await pressButtons('Header');
  await user.paste(await screen.findByLabelText('Header text'), 'Kyoto');
  await pressButtons('Save');

  expect(
    await screen.findByLabelText('Kyoto, row 1, column 2'),
  ).toBeOnTheScreen();
});

test('"Move to…" moves a card', async () => {
  const { expectBody } = await openGrid();

  await pressButtons(/^Cruise/, 'Move to…', 'Move to Empty, row 2, column 2');

  await expectBody({ cells: [{ row: 1, col: 1 }] });
});

test('a row is deleted from the menu of a cell', async () => {
  const { expectBody } = await openGrid();

  await pressButtons(/^Cruise/, /^Row 1/, /Delete row/);

  await expectBody({ rowCount: 1, cells: [] });
});

test('a refused photo permission offers the settings', async () => {
  const { imagePicker } = await openGrid();
  imagePicker.isAccessGranted = false;

  await pressButtons('Image');
  await screen.findByText('Allow photo access');
  await pressButtons('Open settings');

  expect(imagePicker.isAccessGranted).toBe(true);
});

test('an image over 20 MB is refused with a message', async () => {
  const { imagePicker } = await openGrid();
  imagePicker.enqueueImage(PNG_BYTES, { size: 21_000_000 });

  await pressButtons('Image');

  expect(
    await screen.findByText(
      'An image can be up to 20 MB. Choose a smaller one.',
    ),
  ).toBeOnTheScreen();
});

test('an image whose file is missing says that it is not downloaded', async () => {
  await openGrid({ id: 'photo', row: 1, col: 0, kind: 'image', ref: 'key' });

  expect(await screen.findByText('Not downloaded yet')).toBeOnTheScreen();
});

test('the toolbar fills the cell of a purged object', async () => {
  const { user } = await openGrid({
    id: 'stale',
    row: 0,
    col: 1,
    kind: 'object',
    ref: 'purged',
  });

  await pressButtons('Header');
  await user.paste(await screen.findByLabelText('Header text'), 'Kyoto');
  await pressButtons('Save');

  expect(
    await screen.findByLabelText('Kyoto, row 1, column 2'),
  ).toBeOnTheScreen();
});

describe("the card of a table's row", () => {
  async function openRowCard() {
    const context = await createTableContext();
    const { Rate, Amount } = context.columnIds;
    const cell = {
      id: 'card',
      row: 0,
      col: 0,
      kind: 'object',
      ref: context.rowIds[0],
      fieldKeys: [Rate, Amount],
    };
    return openContainer(context, 'grid', {
      rowCount: 1,
      columnCount: 1,
      cells: [cell],
    });
  }

  test('recomputes a formula when a cell is edited', async () => {
    const { user } = await openRowCard();

    await pressButtons('Rate: 80');
    await user.type(screen.getByLabelText('Rate'), '0');

    expect(await screen.findByLabelText('Amount: 19200')).toBeOnTheScreen();
  });

  test('does not offer a formula as the next field', async () => {
    await openRowCard();

    await pressButtons('Rate: 80');

    expect(screen.getByRole('button', { name: 'Next field' })).toBeDisabled();
  });
});
