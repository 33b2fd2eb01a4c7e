import type { Clipboard } from '../../src/platform/Clipboard';
import { createMemoryClipboard } from '../shared/createMemoryClipboard';

/** When the browser denies access to the system clipboard, copy and paste still work within the page. */
export function createBrowserClipboard(): Clipboard {
  const pageClipboard = createMemoryClipboard();
  return {
    readText: () =>
      navigator.clipboard.readText().catch(pageClipboard.readText),
    async writeText(text) {
      await pageClipboard.writeText(text);
      await navigator.clipboard.writeText(text).catch(() => undefined);
    },
  };
}
