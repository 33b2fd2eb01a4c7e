import { AppDriver } from './AppDriver';
import { tapButton } from './buttons';
import { test as baseTest } from './fixtures';

/** Friday 8 January 2027. The clock keeps running from there. */
export const START_TIME = '2027-01-08T09:41:00Z';

export const test = baseTest.extend({
  app: async ({ page }, provideFixture) => {
    await page.clock.setSystemTime(START_TIME);
    await provideFixture(await AppDriver.openApp(page));
  },
});

export async function openCalendarImport(app: AppDriver) {
  await app.openTab('Settings');
  await tapButton(app.page, /Calendar import/);
}

export async function openSearchResult(app: AppDriver, title: string) {
  await app.openTab('Search');
  await app.page.getByRole('searchbox').fill(title);
  await app.page.getByRole('button', { name: title }).first().tap();
}
