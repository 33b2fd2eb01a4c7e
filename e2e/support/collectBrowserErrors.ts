import type { BrowserContext } from '@playwright/test';
import { LOOPBACK_HOSTNAMES } from './chromium';

/** Errors that libraries log in any browser, whatever the app does. */
const LIBRARY_ERROR_PREFIXES = [
  'BackHandler is not supported on web',
  // From react-native-modal, in development builds only.
  'Accessing element.ref was removed in React 19',
];

/** Returns an array that receives each uncaught error, console error and external request. */
export function collectBrowserErrors(context: BrowserContext): string[] {
  const errors: string[] = [];
  context.on('weberror', webError => {
    const { stack, message } = webError.error();
    errors.push(`Uncaught error: ${stack || message}`);
  });
  context.on('console', message => {
    if (message.type() === 'error' && !isLibraryError(message.text())) {
      errors.push(`Console error: ${message.text()}`);
    }
  });
  context.on('request', request => checkUrl(request.url()));
  context.on('page', page =>
    page.on('websocket', webSocket => checkUrl(webSocket.url())),
  );

  function checkUrl(url: string): void {
    // `data:` and `blob:` URLs have an empty hostname.
    const { hostname } = new URL(url);
    if (hostname !== '' && !LOOPBACK_HOSTNAMES.includes(hostname)) {
      errors.push(`External request: ${url}`);
    }
  }
  return errors;
}

function isLibraryError(text: string): boolean {
  return LIBRARY_ERROR_PREFIXES.some(prefix => text.startsWith(prefix));
}
