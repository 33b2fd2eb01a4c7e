import type { DatabaseFiles } from '../../src/platform/DatabaseFiles';
import { createMemoryDocument } from '../node/MemoryDocumentPicker';
import { readSnapshot, type BrowserStorage } from './browserStorage';

export function createBrowserDatabaseFiles(
  storage: BrowserStorage,
): DatabaseFiles {
  return {
    async listFiles() {
      const journal = await storage.getAll('sqlJournal');
      return [
        createMemoryDocument('asterism.db', await readSnapshot(storage)),
        createMemoryDocument('journal.json', JSON.stringify(journal)),
      ];
    },
  };
}
