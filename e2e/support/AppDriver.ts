import type { JSHandle, Page } from '@playwright/test';
import type { PreviewHandle } from '../../dev/preview/PreviewHandle';
import type { SampleIds } from '../../dev/sampleData/SampleWriter';
import type { Entitlement } from '../../src/models/limits';

const STARTUP_TIMEOUT_MS = 60_000;

/** Controls the app in one page through the handle that the preview's entry point exposes. */
export class AppDriver {
  private constructor(
    readonly page: Page,
    private handle: JSHandle<PreviewHandle>,
  ) {}

  /** Starts the app. With empty storage it shows sign-in. */
  static async launchApp(page: Page, url = '/'): Promise<AppDriver> {
    await page.goto(url);
    return new AppDriver(page, await waitForHandle(page));
  }

  /** Starts a new installation and skips sign-in. */
  static async openApp(page: Page): Promise<AppDriver> {
    const app = await AppDriver.launchApp(page);
    await app.skipSignIn();
    return app;
  }

  /**
   * Runs a function in the page, with the `PreviewHandle` as its first parameter.
   * The function cannot close over variables; pass them as the second argument.
   */
  get evaluate(): JSHandle<PreviewHandle>['evaluate'] {
    return this.handle.evaluate.bind(this.handle);
  }

  /** Restarts the app and keeps its stored data. */
  async reload(): Promise<void> {
    await this.page.reload();
    this.handle = await waitForHandle(this.page);
  }

  async skipSignIn(): Promise<void> {
    await this.page.getByRole('button', { name: /^Continue without/ }).tap();
    await this.page.getByRole('tab', { name: 'Universes' }).waitFor();
  }

  async setEntitlement(entitlement: Entitlement): Promise<void> {
    await this.evaluate(
      (handle, value) => handle.setEntitlement(value),
      entitlement,
    );
  }

  loadSampleData(): Promise<SampleIds> {
    return this.evaluate(handle => handle.loadSampleData());
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).tap();
  }
}

async function waitForHandle(page: Page): Promise<JSHandle<PreviewHandle>> {
  const handle = await page.waitForFunction(() => window.previewHandle, null, {
    timeout: STARTUP_TIMEOUT_MS,
  });
  return handle as JSHandle<PreviewHandle>;
}
