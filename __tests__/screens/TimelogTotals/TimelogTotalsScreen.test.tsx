import { act, screen } from '@testing-library/react-native';
import { createTimelogContext } from '../../services/timelogs/createTimelogContext';
import { findButton, pressButtons } from '../../support/buttons';
import { renderScreen } from '../../support/renderApp';

async function renderTimelogList() {
  const context = await createTimelogContext();
  await renderScreen(context, 'ObjectList', {
    universeId: context.universe.id,
    typeId: 'timelog',
  });
  return context;
}

test("the list's month total follows a new session", async () => {
  const { createTimelog } = await renderTimelogList();
  await screen.findByText('4 h');

  await act(() => createTimelog('Site', -1, 0));

  expect(await screen.findByText('5 h')).toBeOnTheScreen();
});

test("shows each timelog's share of this month", async () => {
  await renderTimelogList();

  await pressButtons(/^This month/);

  expect(await findButton(/75%/)).toHaveTextContent(/Menu75%3\sh/);
});

test('says that a period has no sessions', async () => {
  await renderTimelogList();

  await pressButtons(/^This month/, 'Previous month', 'Previous month');

  expect(screen.getByText('No sessions in this period.')).toBeOnTheScreen();
});

test("labels the chart's days of last year without the year", async () => {
  await renderTimelogList();

  await pressButtons(/^This month/, ...Array(3).fill('Previous month'));

  expect(
    screen.getByText('9 Dec', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
