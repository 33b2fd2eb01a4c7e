import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { ServicesContext } from '../../../src/hooks/useServices';
import { CalendarImportScheduler } from '../../../src/navigation/CalendarImportScheduler';
import {
  createCalendarContext,
  createEntry,
} from '../../support/createCalendarContext';
import { renderScreen } from '../../support/renderApp';

async function createFullUniverse() {
  const context = await createCalendarContext([createEntry('Dentist')]);
  await context.createObjects('note', 49);
  await context.configureImport();
  return context;
}

afterEach(() => jest.useRealTimers());

test('denied permission shows a link to the system settings', async () => {
  const context = await createCalendarContext();
  context.deviceCalendar.permission.setStatus('denied');
  const openSettings = jest.spyOn(context.deviceCalendar, 'openSettings');
  const { user } = await renderScreen(context, 'CalendarImport');
  await screen.findByText('Calendar access is off');

  await user.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('imports into the calendar that opened the screen', async () => {
  const context = await createCalendarContext([createEntry('Dentist')]);
  const calendarId = context.calendar.id;
  const { user } = await renderScreen(context, 'CalendarImport', {
    calendarId,
  });
  await user.press(await screen.findByRole('switch', { name: 'Work' }));

  await user.press(
    await screen.findByRole('button', { name: 'Import now', disabled: false }),
  );
  await screen.findByText('Last changes');

  expect(await context.listAllEvents()).toMatchObject([
    { containerId: calendarId },
  ]);
});

test('a manual run at the free limit opens Upgrade', async () => {
  const { user, getCurrentRoute } = await renderScreen(
    await createFullUniverse(),
    'CalendarImport',
  );

  await user.press(
    await screen.findByRole('button', { name: 'Import now', disabled: false }),
  );

  expect(getCurrentRoute()?.name).toBe('Upgrade');
});

test('an automatic run at the free limit says so in Settings and stays there', async () => {
  const context = await createFullUniverse();
  const { getCurrentRoute } = await renderScreen(context, 'Settings');

  await act(() => context.calendarImportService.runAutomaticImport());

  expect(screen.getByText('Paused at the free limit')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('Settings');
});

test('imports when the app returns to the foreground', async () => {
  const context = await createCalendarContext();
  await context.configureImport();
  jest.useFakeTimers();
  render(
    <ServicesContext value={context.services}>
      <CalendarImportScheduler />
    </ServicesContext>,
  );
  await jest.runAllTimersAsync();
  context.source.entries = [createEntry('Dentist')];

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await jest.runAllTimersAsync();

  expect(await context.listAllEvents()).toMatchObject([{ title: 'Dentist' }]);
});
