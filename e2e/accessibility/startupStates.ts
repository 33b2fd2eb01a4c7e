import type { Page, Route } from '@playwright/test';
import type { StateOpeners } from './scanStates';

interface StartupContext {
  page: Page;
  /** The request for SQLite's module. Start-up waits for its answer. */
  sqliteRoute: Promise<Route>;
}

export const STARTUP_STATES: StateOpeners<StartupContext> = {
  Startup: async ({ page }) => {
    await page.goto('/');
    return page.getByRole('progressbar', { name: 'Opening Asterism' });
  },
  Recovery: async ({ page, sqliteRoute }) => {
    const route = await sqliteRoute;
    // The loader repeats a failed request.
    await page.route(route.request().url(), retry => retry.abort());
    await route.abort();
    return page.getByText('Your data couldn’t be opened');
  },
  'Recovery: saved copy': async ({ page }) => {
    await page.getByRole('button', { name: 'Save a copy' }).tap();
    return page.getByText('No universe could be read');
  },
};
