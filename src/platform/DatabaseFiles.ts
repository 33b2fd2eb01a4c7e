import type { PickedDocument } from './DocumentPicker';

export type DatabaseFile = Omit<PickedDocument, 'deleteCopy'>;

/** Read access to SQLite's files, for a database that does not open. */
export interface DatabaseFiles {
  listFiles(): Promise<DatabaseFile[]>;
}
