import { tapButton } from '../support/buttons';
import { openCalendarImport, test } from '../support/calendar';
import { expect } from '../support/fixtures';
import { seedObject } from '../support/objectEditor';

test('importing one device event twice gives exactly one event object', async ({
  app,
  page,
}) => {
  await seedObject(app, { typeId: 'calendar', title: 'Studio calendar' });
  await app.evaluate(({ deviceCalendar }) => {
    deviceCalendar.permission.setStatus('granted');
    deviceCalendar.calendars[0].entries = [
      {
        sourceId: '1',
        title: 'Dentist',
        start: '2027-01-12T10:00:00.000Z',
        end: '2027-01-12T10:30:00.000Z',
        location: '',
        notes: '',
      },
    ];
  });
  await openCalendarImport(app);
  await page.getByRole('switch', { name: 'Work' }).tap();
  await tapButton(page, /Choose a calendar/);
  await tapButton(page, /Studio calendar/);

  await tapButton(page, /Import now/);
  await expect(page.getByText('Last changes')).toBeVisible();
  await tapButton(page, /Import now/);
  await expect(page.getByText('Already up to date')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import now' })).toBeEnabled();

  const { rows } = await app.evaluate(({ services }) =>
    services.queryService.runQuery({
      text: 'SELECT event',
      universeId: null,
    }),
  );
  expect(rows.map(row => row.header.title)).toEqual(['Dentist']);
});
