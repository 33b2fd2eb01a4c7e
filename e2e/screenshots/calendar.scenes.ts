import { tapButton } from '../support/buttons';
import {
  openCalendarImport,
  openSearchResult,
  START_TIME,
} from '../support/calendar';
import { pickDate } from '../support/itemForm';
import { seedObject } from '../support/objectEditor';
import { seedUniverse } from '../support/seedUniverse';
import { defineScene } from './defineScene';

defineScene.beforeEach(({ page }) => page.clock.setSystemTime(START_TIME));

defineScene('month and event', async ({ app, page, captureScreen }) => {
  await app.loadSampleData();
  await app.evaluate(({ notifications }) =>
    notifications.permission.setStatus('denied'),
  );
  await openSearchResult(app, 'Studio calendar');
  await page.getByText('3 events').waitFor();
  await captureScreen('month');
  await tapButton(page, /Kiln logo review/);
  await captureScreen('event');
  await tapButton(page, /Reminder/);
  await captureScreen('reminder-choices');
  await page.getByRole('radio', { name: '1 hour before' }).tap();
  await pickDate(page, 'Ends at', 'time', '08:00');
  await captureScreen('event-errors');
  await tapButton(page, /^Calendar/);
  await captureScreen('event-calendars');
});

defineScene('empty and long', async ({ app, page, captureScreen }) => {
  const calendarId = await seedObject(app, {
    typeId: 'calendar',
    title: 'Bookings',
  });
  await app.evaluate(async ({ services: { objectService } }, containerId) => {
    const [{ universeId }] = await objectService.listLiveHeaders([containerId]);
    const title =
      'Overnight press check for the spring catalogue, with the binder and the client';
    for (const fields of [
      { start: '2027-04-29', end: '2027-05-04', location: title },
      { start: '2027-04-30T22:00:00.000Z', end: '2027-05-01T02:00:00.000Z' },
    ]) {
      await objectService.createObject({
        universeId,
        typeId: 'event',
        containerId,
        title,
        fields,
      });
    }
  }, calendarId);
  await openSearchResult(app, 'Bookings');
  await page.getByText('Nothing planned').waitFor();
  await captureScreen('month-empty');
  await pickDate(page, 'January 2027', 'date', '2027-05-01');
  await captureScreen('month-long');
});

defineScene('import', async ({ app, page, captureScreen }) => {
  const universeId = await seedUniverse(app, 'Studio', 44);
  await app.evaluate(
    ({ services }, id) =>
      services.calendarImportService.createTarget('Studio calendar', { id }),
    universeId,
  );
  await openCalendarImport(app);
  await captureScreen('import-intro');
  await tapButton(page, /Allow calendar access/);
  await page.getByRole('switch', { name: 'Work' }).tap();
  await tapButton(page, /Import now/);
  await page.getByText('Last changes').waitFor();
  await captureScreen('import-report');
  await page.getByRole('switch', { name: 'Personal' }).tap();
  await app.evaluate(({ services }) =>
    services.calendarImportService.runAutomaticImport(),
  );
  await captureScreen('import-free-limit');
  await app.evaluate(({ deviceCalendar }) =>
    deviceCalendar.permission.setStatus('denied'),
  );
  await captureScreen('import-denied');
  await tapButton(page, /^Back$/);
  await captureScreen('settings-row');
});
