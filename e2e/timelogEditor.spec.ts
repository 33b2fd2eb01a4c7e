import { reopenSample } from './support/containers';
import { expect, test } from './support/fixtures';
import { pickDate, submitSheet } from './support/itemForm';
import { openRecentObject, seedObject } from './support/objectEditor';

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime('2027-03-05T12:00:00Z');
});

test.beforeEach(async ({ app }) => {
  await seedObject(app, { typeId: 'timelog', title: 'Hours' });
  await openRecentObject(app, 'Hours');
});

test('a started clock keeps running through a restart', async ({
  app,
  page,
}) => {
  await page.getByRole('button', { name: 'Start', exact: true }).tap();
  await page.clock.setSystemTime('2027-03-05T15:30:00Z');

  await reopenSample(app, 'Studio', 'Hours');

  await expect(page.getByRole('timer')).toHaveText(/^3:\d\d:\d\d$/);
});

test('Universe Home stops a running timelog that is not pinned', async ({
  app,
  page,
}) => {
  await page.getByRole('button', { name: 'Start', exact: true }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();

  await submitSheet(page, 'Stop Hours');

  await reopenSample(app, 'Studio', 'Hours');
  await expect(page.getByText('Not running')).toBeVisible();
});

test('an added session across midnight counts toward both days', async ({
  app,
  page,
}) => {
  await page.getByRole('button', { name: 'Add session' }).tap();
  await pickDate(page, 'Start day', 'date', '2027-03-02');
  await pickDate(page, 'Start time', 'time', '23:00');
  await pickDate(page, 'End day', 'date', '2027-03-03');
  await pickDate(page, 'End time', 'time', '02:00');
  await submitSheet(page);

  await reopenSample(app, 'Studio', 'Hours');

  await expect(
    page.getByRole('button', { name: /^2 Mar: 1\sh$/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^3 Mar: 2\sh$/ }),
  ).toBeVisible();
});
