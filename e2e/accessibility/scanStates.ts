import type { Locator, Page } from '@playwright/test';
import type { ColorScheme } from '../../src/theme';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { listViolations } from './listViolations';

export interface AppContext {
  app: AppDriver;
  page: Page;
}

/**
 * Each function continues from the state before it, and returns an element that shows once its
 * own state has loaded. A key is `<screen or type>` or `<screen or type>: <state>`.
 */
export type StateOpeners<Context = AppContext> = Record<
  string,
  (context: Context) => Promise<Locator>
>;

/** Opens each state in turn, and expects no violation in either colour scheme. */
export async function scanStates<Context extends { page: Page }>(
  context: Context,
  openers: StateOpeners<Context>,
) {
  const { page } = context;
  const colorSchemes: ColorScheme[] = ['light', 'dark'];

  for (const [name, openState] of Object.entries(openers)) {
    await test.step(name, async () => {
      const content = await openState(context);
      await content.filter({ visible: true }).first().waitFor();

      for (const colorScheme of colorSchemes) {
        await setColorScheme(page, colorScheme);
        // Polling outlasts a transition, during which text can lack contrast.
        await expect
          .poll(() => listViolations(page), `${name} (${colorScheme})`)
          .toEqual([]);
      }
      // The next state starts in the current scheme, which saves a render of every screen.
      colorSchemes.reverse();
    });
  }
}

/** Returns the screens or types that have a state in any of `openerGroups`. */
export function listScannedNames(...openerGroups: StateOpeners<never>[]) {
  const keys = openerGroups.flatMap(Object.keys);
  return [...new Set(keys.map(key => key.split(':')[0]))].sort();
}

export async function closeModal(page: Page, buttonName = 'Close') {
  const modal = page.getByRole('dialog');
  await modal.getByRole('button', { name: buttonName, exact: true }).tap();
  await modal.waitFor({ state: 'detached' });
}

async function setColorScheme(page: Page, colorScheme: ColorScheme) {
  await page.emulateMedia({ colorScheme });
  // The media query reports its change in the next frame, and React renders before the page is idle.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(resolve =>
      requestIdleCallback(resolve, { timeout: 1000 }),
    );
  });
  for (const frame of page.mainFrame().childFrames()) {
    await expect(frame.locator('html')).toHaveCSS('color-scheme', colorScheme);
  }
}
