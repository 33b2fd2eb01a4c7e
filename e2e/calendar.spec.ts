import { tapButton } from './support/buttons';
import { openCalendarImport, openSearchResult, test } from './support/calendar';
import { expect } from './support/fixtures';
import { pickDate } from './support/itemForm';
import { seedObject } from './support/objectEditor';

test('a new event of two days shows on both days of its calendar', async ({
  app,
  page,
}) => {
  await seedObject(app, { typeId: 'calendar', title: 'Bookings' });
  await openSearchResult(app, 'Bookings');
  await tapButton(page, /Tuesday,? 12 January/);
  await tapButton(page, /New event/);

  await page.getByRole('switch', { name: 'All day' }).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Print fair');
  await pickDate(page, 'Ends on', 'date', '2027-01-13');
  await tapButton(page, /^Back$/);

  await expect(
    page.getByRole('button', { name: '12 January, 1 event' }),
  ).toBeVisible();
  await tapButton(page, /13 January, 1 event/);
  await expect(
    page.getByRole('button', { name: 'All day Print fair' }),
  ).toBeVisible();
});

test('a swipe to the left shows the next month', async ({
  app,
  page,
  touch,
}) => {
  await seedObject(app, { typeId: 'calendar', title: 'Bookings' });
  await openSearchResult(app, 'Bookings');

  await touch.swipe(page.getByRole('button', { name: '16 January' }), {
    x: 60,
    y: 300,
  });

  await expect(page.getByText('February 2027')).toBeVisible();
  await expect(
    page.getByRole('button', { name: '28 February' }),
  ).toBeInViewport({ ratio: 0.9 });
});

test('tapping a reminder opens its task', async ({ app, page }) => {
  await seedObject(app, {
    typeId: 'task',
    title: 'Send concepts',
    fields: { due: '2027-01-08T14:00:00.000Z' },
  });
  await openSearchResult(app, 'Send concepts');
  await tapButton(page, /Reminder/);
  await page.getByRole('radio', { name: '1 hour before' }).tap();
  await tapButton(page, /^Back$/);
  await expect
    .poll(() =>
      app.evaluate(({ notifications }) => notifications.deliverNext()),
    )
    .not.toBeNull();

  await tapButton(page, /Due 8 Jan, 14:00/);

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'Send concepts',
  );
});

test('the import can create its target calendar and a universe for it', async ({
  app,
  page,
}) => {
  await openCalendarImport(app);
  await tapButton(page, /Allow calendar access/);

  await tapButton(page, /Choose a calendar/);
  await tapButton(page, /New calendar/);
  await page.getByRole('radio', { name: 'New universe' }).tap();

  await expect(
    page.getByRole('button', { name: 'My calendar Calendars' }),
  ).toBeVisible();
});
