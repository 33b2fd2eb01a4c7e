import { screen } from '@testing-library/react-native';
import { ObjectRow } from '../../src/cards/ObjectRow';
import type { NewObjectInput } from '../../src/services/objects/recordFactory';
import { createTestContext } from '../support/createTestContext';
import { renderWithProviders } from '../support/renderWithProviders';

async function renderRow(typeId: string, input: Partial<NewObjectInput>) {
  const context = await createTestContext();
  const { id } = await context.createObject(typeId, 'Title', input);
  const [header] = await context.objectService.listLiveHeaders([id]);
  await renderWithProviders(
    context,
    <ObjectRow object={header} onPress={jest.fn()} />,
  );
}

test.each([
  ['2020-05-01', '1 May 2020'],
  ['2027-03-03', '2 days late'],
  ['2027-03-04T23:30:00.000Z', '1 day late'],
  ['2027-03-05', 'Today'],
  ['2027-03-06', 'Tomorrow'],
  ['2027-03-11', '11 Mar'],
])('shows a task that is due on %s as "%s"', async (due, expected) => {
  await renderRow('task', { fields: { due } });

  expect(screen.getByText(expected)).toBeVisible();
});

test('does not show a completed task as late', async () => {
  await renderRow('task', { fields: { due: '2027-03-03', status: 'done' } });

  expect(screen.queryByText('2 days late')).toBeNull();
});

test('summarises a checklist by its progress', async () => {
  const items = [
    { id: 'a', text: 'Passport', done: true, order: 0 },
    { id: 'b', text: 'Tickets', done: false, order: 1 },
  ];

  await renderRow('checklist', { body: { items } });

  expect(screen.getByText('1 of 2 done')).toBeVisible();
});

test('summarises a record by its first three values', async () => {
  await renderRow('record', {
    fields: {
      City: 'Leeds',
      Phone: '',
      Year: 2019,
      Paid: true,
      Stage: 'Active',
    },
  });

  expect(screen.getByText('Leeds · 2019 · Paid')).toBeVisible();
});

test('names an object without a title', async () => {
  await renderRow('note', { title: '' });

  expect(screen.getByText('Untitled')).toBeVisible();
});
