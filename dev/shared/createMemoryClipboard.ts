import type { Clipboard } from '../../src/platform/Clipboard';

export function createMemoryClipboard(): Clipboard {
  let storedText = '';
  return {
    readText: async () => storedText,
    writeText: async text => {
      storedText = text;
    },
  };
}
