import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCalendarContext } from '../../support/createCalendarContext';
import { renderApp, renderScreen } from '../../support/renderApp';

const REVIEW_DATES = {
  start: '2027-03-10T15:00:00.000Z',
  end: '2027-03-10T16:30:00.000Z',
};

async function openEvent() {
  const context = await createCalendarContext();
  context.notifications.permission.setStatus('undetermined');
  const event = await context.createEvent('Review', REVIEW_DATES);
  const { user } = await renderScreen(context, 'ObjectEditor', {
    objectId: event.id,
  });

  async function pickDate(label: RegExp, time: string) {
    await user.press(await screen.findByLabelText(label));
    fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(time));
  }

  async function chooseOption(rowText: string, optionText: string) {
    await user.press((await screen.findAllByText(rowText))[0]);
    await user.press(await screen.findByRole('radio', { name: optionText }));
  }

  return { ...context, pickDate, chooseOption };
}

test('Today returns from another month', async () => {
  const context = await createCalendarContext();
  const { user } = await renderScreen(context, 'ObjectEditor', {
    objectId: context.calendar.id,
  });
  await user.press(await screen.findByLabelText('Previous month'));
  await screen.findByText('February 2027');

  await user.press(screen.getByLabelText('Today'));

  expect(
    await screen.findByText(/^Today · Friday,? 5 March$/),
  ).toBeOnTheScreen();
});

test('moving the start moves the end', async () => {
  const { pickDate } = await openEvent();

  await pickDate(/^Starts at/, '2027-03-10T18:00Z');

  expect(await screen.findByLabelText('Ends at · 19:30')).toBeOnTheScreen();
});

test('an end before the start is refused with a message', async () => {
  const { pickDate } = await openEvent();

  await pickDate(/^Ends at/, '2027-03-10T14:00Z');

  expect(
    screen.getByText('An event can’t end before it starts.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Ends at · 16:30')).toBeOnTheScreen();
});

test('an event can leave its calendar', async () => {
  const { chooseOption, listAllEvents } = await openEvent();

  await chooseOption('Calendar', 'None');

  await waitFor(async () =>
    expect(await listAllEvents()).toMatchObject([{ containerId: null }]),
  );
});

test('the first reminder asks for permission', async () => {
  const { chooseOption, notifications } = await openEvent();

  await chooseOption('Reminder', '1 hour before');

  await waitFor(async () =>
    expect(await notifications.getPermission()).toBe('granted'),
  );
});

test('a reminder explains a denied permission', async () => {
  const { chooseOption, notifications } = await openEvent();
  notifications.permission.setStatus('denied');

  await chooseOption('Reminder', '1 hour before');

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});

test('a reminder that was pressed before the app started opens its object', async () => {
  const context = await createCalendarContext();
  const event = await context.createEvent('Review', REVIEW_DATES);
  context.notifications.pressNotification({
    id: '1',
    category: 'reminders',
    targetId: event.id,
    title: '',
    body: '',
    time: 0,
  });

  await renderApp(context);

  expect(await screen.findByDisplayValue('Review')).toBeOnTheScreen();
});
