import type { ChangeSet } from '../../models/ChangeSet';
import { RecordNotFoundError } from '../../models/errors';
import type { LinkSource } from '../../models/links';
import type { DataObject } from '../../models/records';
import { hasSameContent, type ObjectContent } from '../../models/versions';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { snapshotVersions } from '../history/versions';
import { createLinkIfSourceIsLive } from '../links/linkWrites';
import type { DataStore } from '../objects/DataStore';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { mergeObjects } from './mergeObjects';

export type WriteOperation = (
  transaction: WriteTransaction,
) => Promise<unknown>;

export interface Draft {
  /** The stored version that `object` descends from. Null until a new object is stored. */
  base: DataObject | null;
  object: DataObject;
  isDirty: boolean;
}

/** The database access of one editing session. */
export class DraftWriter {
  private readonly dataStore: DataStore;
  private readonly objectId: string;
  /** Links to a new object in the transaction that first stores it. */
  private readonly linkSource: LinkSource | undefined;
  private ownChanges: ChangeSet | null = null;
  /** The last content that this session wrote. Replacing it needs no snapshot. */
  private ownContent: ObjectContent | null = null;

  constructor(dataStore: DataStore, objectId: string, linkSource?: LinkSource) {
    this.dataStore = dataStore;
    this.objectId = objectId;
    this.linkSource = linkSource;
  }

  readObject(): Promise<DataObject | null> {
    return this.dataStore.runRead(sql =>
      new ObjectRepository(sql).findById(this.objectId),
    );
  }

  subscribeToExternalWrites(listener: () => void): () => void {
    return this.dataStore.subscribeToChanges(changes => {
      if (changes !== this.ownChanges && changes.objectIds.has(this.objectId)) {
        listener();
      }
    });
  }

  /** Stores `draft` and runs `operation` in one transaction. Returns the object as stored. */
  async commitDraft(
    draft: Draft,
    operation?: WriteOperation,
  ): Promise<DataObject> {
    const result = await this.dataStore.runWrite(async transaction => {
      this.ownChanges = transaction.changes;
      const previous = draft.base && (await this.getStoredObject(transaction));
      let stored = await storeDraft(transaction, draft, previous);
      if (previous === null && this.linkSource !== undefined) {
        await createLinkIfSourceIsLive(transaction, this.linkSource, stored.id);
      }
      if (operation !== undefined) {
        await operation(transaction);
        stored = await this.getStoredObject(transaction);
      }
      const isContentChanged =
        previous === null || !hasSameContent(previous, stored);
      if (
        isContentChanged &&
        previous !== null &&
        !this.isOwnContent(previous)
      ) {
        await snapshotVersions(transaction, [previous], 'edit');
      }
      return { stored, isContentChanged };
    });
    if (result.isContentChanged) {
      this.ownContent = result.stored;
    }
    return result.stored;
  }

  private isOwnContent(content: ObjectContent): boolean {
    return this.ownContent !== null && hasSameContent(this.ownContent, content);
  }

  /** Includes an object in Trash, so that text typed just before its deletion is restored with it. */
  private async getStoredObject(
    transaction: WriteTransaction,
  ): Promise<DataObject> {
    const object = await new ObjectRepository(transaction.sql).findById(
      this.objectId,
    );
    if (object === null) {
      throw new RecordNotFoundError('object', this.objectId);
    }
    return object;
  }
}

async function storeDraft(
  transaction: WriteTransaction,
  { base, object, isDirty }: Draft,
  previous: DataObject | null,
): Promise<DataObject> {
  if (previous !== null && !isDirty) {
    return previous;
  }
  const [stored] = await transaction.saveObjects([
    base && previous ? mergeObjects(base, object, previous) : object,
  ]);
  return stored;
}
