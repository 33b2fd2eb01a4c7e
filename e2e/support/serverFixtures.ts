import { randomUUID } from 'node:crypto';
import type { BrowserContext } from '@playwright/test';
import { startRealServer } from '../../__tests__/api/support/startRealServer';
import { MemoryServer } from '../../dev/memoryServer/MemoryServer';
import { startHttpServer } from '../../dev/memoryServer/startHttpServer';
import { AppDriver } from './AppDriver';
import { collectBrowserErrors } from './collectBrowserErrors';
import { DeviceDriver, setServerUrl } from './DeviceDriver';
import { expect, test as baseTest } from './fixtures';

interface Server {
  url: string;
}

interface TestFixtures {
  /** An empty in-memory server. Its switches affect only this test. */
  memoryServer: MemoryServer & Server;
  /** An address that no other test uses, for the shared `realServer`. */
  uniqueEmail: string;
  /** `app`, restarted with `memoryServer` as its server, on the sign-in screen. */
  device: DeviceDriver;
  /** Installs the app in a new browser context. It starts on the sign-in screen. */
  openDevice(server: Server): Promise<DeviceDriver>;
}

interface WorkerFixtures {
  /** The Python server on a temporary database. It starts only in workers whose tests use it. */
  realServer: Server;
}

// Chromium logs every refused or failed request, even one that the app handles.
const NETWORK_ERROR_PATTERN =
  /^Console error: (Failed to load resource|WebSocket connection to)/;

function omitNetworkErrors(errors: string[]) {
  return errors.filter(error => !NETWORK_ERROR_PATTERN.test(error));
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  realServer: [
    async ({}, provideFixture, { parallelIndex }) => {
      const { E2E_API_PORT } = process.env;
      const server = await startRealServer(
        E2E_API_PORT && String(Number(E2E_API_PORT) + parallelIndex),
      );
      await provideFixture(server);
      await server.stopServer();
    },
    { scope: 'worker' },
  ],
  memoryServer: async ({}, provideFixture) => {
    const server = new MemoryServer();
    const { url, stopServer } = await startHttpServer(server);
    await provideFixture(Object.assign(server, { url }));
    await stopServer();
  },
  uniqueEmail: async ({}, provideFixture) => {
    await provideFixture(`${randomUUID()}@example.com`);
  },
  device: async ({ app, memoryServer, browserErrors }, provideFixture) => {
    const device = new DeviceDriver(app, memoryServer.url);
    await setServerUrl(app.page, memoryServer.url);
    await app.reload();
    await app.openTab('Settings');
    await device.getButton('Sign in').tap();
    await provideFixture(device);
    // An open page would log further failures when the server stops.
    await app.page.close();
    browserErrors.push(...omitNetworkErrors(browserErrors.splice(0)));
  },
  openDevice: async ({ browser, browserErrors }, provideFixture) => {
    const errorsByContext = new Map<BrowserContext, string[]>();
    await provideFixture(async ({ url }) => {
      const context = await browser.newContext();
      errorsByContext.set(context, collectBrowserErrors(context));
      const page = await context.newPage();
      await setServerUrl(page, url);
      return new DeviceDriver(await AppDriver.launchApp(page), url);
    });
    for (const [context, errors] of errorsByContext) {
      await context.close();
      browserErrors.push(...omitNetworkErrors(errors));
    }
  },
});

export { expect };
