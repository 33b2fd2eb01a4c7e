import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestContext } from '../support/createTestContext';
import { renderScreen } from '../support/renderApp';

const SESSIONS = [
  {
    id: 'february',
    start: Date.parse('2027-02-24T09:00Z'),
    end: Date.parse('2027-02-24T11:00Z'),
  },
  {
    id: 'march',
    start: Date.parse('2027-03-04T09:00Z'),
    end: Date.parse('2027-03-04T09:45Z'),
  },
];

async function renderTimelog() {
  const context = await createTestContext();
  const { id } = await context.createObject('timelog', 'Hours', {
    body: { sessions: SESSIONS },
  });
  const { user } = await renderScreen(context, 'ObjectEditor', {
    objectId: id,
  });
  await screen.findByText('Not running');
  return { ...context, user };
}

async function saveEndTime(time: string) {
  const { user } = await renderTimelog();
  await user.press(screen.getByText('09:00 to 09:45'));
  await user.press(await screen.findByRole('button', { name: /^End time/ }));
  await fireEvent(
    screen.getByTestId('date-picker'),
    'confirm',
    new Date(`2027-03-04T${time}Z`),
  );
  await user.press(screen.getByRole('button', { name: 'Save' }));
}

test('the running clock follows the device clock', async () => {
  const { user, clock } = await renderTimelog();
  await user.press(screen.getByRole('button', { name: 'Start' }));

  await act(() => clock.advanceTime(5_048_000));

  expect(
    await screen.findByText('1:24:08', {}, { timeout: 10_000 }),
  ).toBeOnTheScreen();
});

test('shows the total of the previous week', async () => {
  const { user } = await renderTimelog();

  await user.press(screen.getByRole('button', { name: 'Previous week' }));

  expect(screen.getByLabelText('Total · 2 h')).toBeOnTheScreen();
});

test('an edited session changes the total', async () => {
  await saveEndTime('10:30');

  expect(await screen.findByLabelText('Total · 1 h 30 min')).toBeOnTheScreen();
});

test('explains an end before the start', async () => {
  await saveEndTime('08:00');

  expect(
    screen.getByText('The end must be after the start.'),
  ).toBeOnTheScreen();
});

test('deletes a session', async () => {
  const { user } = await renderTimelog();
  await user.press(screen.getByText('09:00 to 09:45'));

  await user.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(
    await screen.findByText('No sessions in this period.'),
  ).toBeOnTheScreen();
});
