import { getTableId } from '../../models/objectTypes/table';
import { yieldToEventLoop } from '../../models/operations';
import type { ObjectHeader } from '../../models/records';
import {
  ObjectRepository,
  type StoredHeader,
} from '../../repositories/ObjectRepository';
import {
  ROW_PAGE_SIZE,
  TableRowRepository,
} from '../../repositories/TableRowRepository';
import type { DataStore } from '../objects/DataStore';

/** More rows than the tallest screen shows. */
const INITIAL_ROW_COUNT = 60;

export interface RowCacheState {
  /** Null until the first rows have loaded. A row keeps its identity until it is written. */
  rowsById: ReadonlyMap<string, ObjectHeader> | null;
  isComplete: boolean;
  error: unknown;
}

/**
 * The live rows of one open table. It loads the first screen of rows, then the
 * rest in the background, and afterwards reads only the rows that a commit wrote.
 */
export class RowCache {
  private readonly dataStore: DataStore;
  private readonly tableId: string;
  private readonly listeners = new Set<() => void>();
  private readonly rowsById = new Map<string, ObjectHeader>();
  private state: RowCacheState = {
    rowsById: null,
    isComplete: false,
    error: null,
  };
  private lastRefresh: Promise<void> = Promise.resolve();

  constructor(dataStore: DataStore, tableId: string) {
    this.dataStore = dataStore;
    this.tableId = tableId;
  }

  readonly getState = (): RowCacheState => this.state;

  readonly subscribeToState = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Starts loading, with the first of `rowIds`. Returns the function that closes the cache. */
  openCache(rowIds: readonly string[]): () => void {
    const controller = new AbortController();
    const reportError = (error: unknown): void => this.publishState({ error });
    const unsubscribe = this.dataStore.subscribeToChanges(changes => {
      if (changes.relatedObjectIds.has(this.tableId)) {
        this.lastRefresh = this.refreshRows([...changes.objectIds]).catch(
          reportError,
        );
      }
    });
    this.rowsById.clear();
    this.publishState({ rowsById: null, isComplete: false, error: null });
    this.refreshRows(rowIds.slice(0, INITIAL_ROW_COUNT))
      .then(() => this.loadAllRows(controller.signal))
      .catch(reportError);

    return () => {
      controller.abort();
      unsubscribe();
    };
  }

  /** Resolves once the state includes every commit so far. */
  waitUntilCurrent(): Promise<void> {
    return this.lastRefresh;
  }

  private async refreshRows(objectIds: readonly string[]): Promise<void> {
    const headers = await this.dataStore.runRead(sql =>
      new ObjectRepository(sql).findHeadersByIds(objectIds),
    );
    objectIds.forEach(id => this.rowsById.delete(id));
    for (const header of headers) {
      if (header.deletedAt === null && getTableId(header) === this.tableId) {
        this.rowsById.set(header.id, header);
      }
    }
    this.publishState({ rowsById: new Map(this.rowsById) });
  }

  private async loadAllRows(signal: AbortSignal): Promise<void> {
    let page: StoredHeader[] = [];
    do {
      await yieldToEventLoop();
      const lastRow = page.at(-1);
      page = await this.dataStore.runRead(async sql =>
        signal.aborted
          ? []
          : new TableRowRepository(sql).listLivePage(this.tableId, lastRow),
      );
      page.forEach(({ header }) => this.rowsById.set(header.id, header));
    } while (page.length === ROW_PAGE_SIZE);
    if (!signal.aborted) {
      this.publishState({ rowsById: new Map(this.rowsById), isComplete: true });
    }
  }

  private publishState(update: Partial<RowCacheState>): void {
    this.state = { ...this.state, ...update };
    this.listeners.forEach(listener => listener());
  }
}
