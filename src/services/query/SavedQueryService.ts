import { RecordNotFoundError, UserFacingError } from '../../models/errors';
import type { SavedQuery } from '../../models/records';
import { SavedQueryRepository } from '../../repositories/SavedQueryRepository';
import type { DataStore } from '../objects/DataStore';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { parseQuery } from './parser';
import type { QueryRequest } from './resolver';

export type SavedQueryInput = Pick<
  SavedQuery,
  'universeId' | 'name' | 'text' | 'scope'
>;

export function createQueryRequest({
  text,
  scope,
  universeId,
}: SavedQuery): QueryRequest {
  return { text, universeId: scope === 'all' ? null : universeId };
}

/** Checks the syntax but not the names, since types and fields change after a query is saved. */
function validateInput(savedQuery: SavedQuery): SavedQuery {
  const name = savedQuery.name.trim();
  if (name === '') {
    throw new UserFacingError(
      `Saved query name is empty: id=${savedQuery.id}`,
      'query.nameRequired',
    );
  }
  parseQuery(savedQuery.text);
  return { ...savedQuery, name };
}

async function saveRecord(
  transaction: WriteTransaction,
  savedQuery: SavedQuery,
): Promise<SavedQuery> {
  const [storedQuery] = await transaction.saveSavedQueries([savedQuery]);
  return storedQuery;
}

export class SavedQueryService {
  private readonly dataStore: DataStore;

  constructor(dataStore: DataStore) {
    this.dataStore = dataStore;
  }

  /** Returns the saved queries of every universe, oldest first. */
  listSavedQueries(): Promise<SavedQuery[]> {
    return this.dataStore.runRead(sql =>
      new SavedQueryRepository(sql).listLiveQueries(),
    );
  }

  createSavedQuery(input: SavedQueryInput): Promise<SavedQuery> {
    return this.dataStore.runWrite(transaction =>
      saveRecord(
        transaction,
        validateInput({ ...input, ...transaction.createBaseRecord() }),
      ),
    );
  }

  updateSavedQuery(
    id: string,
    changes: Partial<SavedQueryInput>,
  ): Promise<SavedQuery> {
    return this.updateRecord(id, savedQuery => {
      if (savedQuery.deletedAt !== null) {
        throw new RecordNotFoundError('savedQuery', id);
      }
      return validateInput({ ...savedQuery, ...changes });
    });
  }

  renameSavedQuery(id: string, name: string): Promise<SavedQuery> {
    return this.updateSavedQuery(id, { name });
  }

  deleteSavedQuery(id: string): Promise<SavedQuery> {
    return this.updateRecord(id, (savedQuery, currentTime) => ({
      ...savedQuery,
      deletedAt: currentTime,
    }));
  }

  restoreSavedQuery(id: string): Promise<SavedQuery> {
    return this.updateRecord(id, savedQuery => ({
      ...savedQuery,
      deletedAt: null,
    }));
  }

  private updateRecord(
    id: string,
    applyUpdate: (savedQuery: SavedQuery, currentTime: number) => SavedQuery,
  ): Promise<SavedQuery> {
    return this.dataStore.runWrite(async transaction => {
      const savedQuery = await new SavedQueryRepository(
        transaction.sql,
      ).findById(id);
      if (savedQuery === null) {
        throw new RecordNotFoundError('savedQuery', id);
      }
      return saveRecord(
        transaction,
        applyUpdate(savedQuery, transaction.currentTime),
      );
    });
  }
}
