import { expect, type Page } from '@playwright/test';
import type { SignInMail } from '../../dev/memoryServer/SignInStore';
import type { AppDriver } from './AppDriver';

export const EMAIL = 'mika@example.com';

/** Takes effect when `page` next loads. */
export async function setServerUrl(page: Page, serverUrl: string) {
  await page.addInitScript(url => {
    // The frames of web views have an opaque origin, and no storage.
    if (window.origin !== 'null') {
      localStorage.setItem('serverUrl', url);
    }
  }, serverUrl);
}

/** Drives the account and sync controls of an app that is connected to the server at `serverUrl`. */
export class DeviceDriver {
  constructor(readonly app: AppDriver, private readonly serverUrl: string) {}

  get page() {
    return this.app.page;
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getTextbox(name: string | RegExp) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  async confirmDialog(name: string) {
    await this.page.getByRole('dialog').getByRole('button', { name }).tap();
  }

  /** Starts on the sign-in screen. Returns the e-mail that the server sent. */
  async requestCode(email = EMAIL): Promise<SignInMail> {
    await this.getTextbox('E-mail').fill(email);
    await this.getButton('Send code').tap();
    await this.getTextbox('6-digit code').waitFor();
    const query = new URLSearchParams({ email });
    const response = await fetch(`${this.serverUrl}/dev/mail/latest?${query}`);
    return response.json();
  }

  /** Starts on the sign-in screen, and does not wait for the result. */
  async submitValidCode(email = EMAIL) {
    const { code } = await this.requestCode(email);
    await this.getTextbox('6-digit code').fill(code);
  }

  /** Starts on the sign-in screen, and ends on Universes after the first sync. */
  async signIn(email = EMAIL) {
    await this.submitValidCode(email);
    await this.expectIndicator('Synced');
  }

  /** Ends on the sign-in screen. */
  async signOut() {
    await this.app.openTab('Settings');
    await this.getButton('Sign out').tap();
    await this.confirmDialog('Sign out');
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }

  /** Saves open drafts and completes one sync, from any screen. */
  syncNow() {
    return this.app.evaluate(({ services }) => services.syncService.syncNow());
  }

  countDirtyRecords() {
    return this.app.evaluate(({ services }) =>
      services.syncService.countUnsyncedChanges(),
    );
  }

  /** Requires the Universes screen. */
  async expectIndicator(label: string) {
    await expect(this.getButton(/^Sync status/)).toHaveAccessibleName(
      `Sync status: ${label}`,
    );
  }
}
