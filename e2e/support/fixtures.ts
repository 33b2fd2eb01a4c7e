import { expect, test as baseTest } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { collectBrowserErrors } from './collectBrowserErrors';
import { TouchDriver } from './TouchDriver';

interface Fixtures {
  /** The app, started with empty storage. */
  app: AppDriver;
  touch: TouchDriver;
  /** The test fails unless this is empty at its end. Remove an error that the test expects. */
  browserErrors: string[];
}

export const test = baseTest.extend<Fixtures>({
  app: async ({ page }, provideFixture) => {
    await provideFixture(await AppDriver.openApp(page));
  },
  touch: async ({ page }, provideFixture) => {
    await provideFixture(await TouchDriver.attachToPage(page));
  },
  browserErrors: [
    async ({ context }, provideFixture) => {
      const errors = collectBrowserErrors(context);
      await provideFixture(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
