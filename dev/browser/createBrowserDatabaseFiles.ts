import type { DatabaseFiles } from '../../src/platform/DatabaseFiles';
import { createMemoryDocument } from '../node/MemoryDocumentPicker';
import type { BrowserStorage } from './browserStorage';

export function createBrowserDatabaseFiles(
  storage: BrowserStorage,
): DatabaseFiles {
  return {
    async listFiles() {
      const snapshot = await storage.get('sqlSnapshot', 'latest');
      const journal = await storage.getAll('sqlJournal');
      return [
        createMemoryDocument('asterism.db', snapshot ?? ''),
        createMemoryDocument('journal.json', JSON.stringify(journal)),
      ];
    },
  };
}
