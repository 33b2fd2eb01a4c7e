import { App } from '../../App';
import {
  createServices,
  type Services,
} from '../../src/services/createServices';
import {
  acquireStorageLock,
  openBrowserStorage,
} from '../browser/browserStorage';
import { createBrowserPlatform } from '../browser/createBrowserPlatform';
import { emulateFontScale } from '../browser/emulateFontScale';
import { emulateNativeDragGestures } from '../browser/emulateNativeDragGestures';
import { emulateSubmitBehavior } from '../browser/emulateSubmitBehavior';
import { suppressClicksOnNewModals } from '../browser/suppressClicksOnNewModals';
import { createPageRoot } from './createPageRoot';
import { createPreviewHandle } from './createPreviewHandle';
import { preloadThumbnails } from './preloadThumbnails';

/** The browser's counterpart of `index.js`. */
export async function startApp(): Promise<void> {
  preloadThumbnails();
  const root = createPageRoot();
  root.render(
    <p className="lock-notice">
      The preview is open in another tab. Close that tab to continue here.
    </p>,
  );
  await acquireStorageLock();

  const platform = createBrowserPlatform(await openBrowserStorage());

  async function loadServices(): Promise<Services> {
    const services = await createServices(platform);
    window.previewHandle = createPreviewHandle(platform, services);
    window.parent.dispatchEvent(
      new CustomEvent('previewready', { detail: window.previewHandle }),
    );
    return services;
  }

  if (window.previewFontScale) {
    emulateFontScale(window.previewFontScale);
  }
  emulateNativeDragGestures();
  emulateSubmitBehavior();
  suppressClicksOnNewModals();
  root.render(<App platform={platform} loadServices={loadServices} />);
}
