import { splitIntoChunks } from '../../models/arrays';
import { createLinkId } from '../../models/links';
import type { DataObject, Link } from '../../models/records';
import { buildObject, createBaseRecord } from '../objects/recordFactory';
import type { WriteTransaction } from '../objects/WriteTransaction';
import type {
  ImportedContent,
  PlannedObject,
  PlannedTable,
} from './ImportPlan';

/** In characters of JSON. It bounds the memory of a batch and the time that it blocks the screen. */
const BATCH_LENGTH = 100_000;
const LINK_BATCH_SIZE = 500;

/** Saves the records of an import in batches. */
export class ImportWriter {
  readonly transaction: WriteTransaction;

  private readonly universeId: string;
  private readonly idsByItem = new Map<PlannedObject | PlannedTable, string>();
  private readonly linksById = new Map<string, Link>();
  private batch: DataObject[] = [];
  private batchLength = 0;

  constructor(transaction: WriteTransaction, universeId: string) {
    this.transaction = transaction;
    this.universeId = universeId;
  }

  /** Returns the same id for each call with `item`, so that links can precede their targets. */
  getObjectId(item: PlannedObject | PlannedTable): string {
    const id = this.idsByItem.get(item) ?? this.transaction.createId();
    this.idsByItem.set(item, id);
    return id;
  }

  async addObject(id: string, content: ImportedContent): Promise<void> {
    const object = buildObject(
      createBaseRecord(id, this.transaction.currentTime),
      {
        ...content,
        universeId: this.universeId,
      },
    );
    this.batch.push(object);
    this.batchLength += JSON.stringify(object).length;
    if (this.batchLength >= BATCH_LENGTH) {
      await this.saveBatch();
    }
  }

  addReference(fromId: string, toId: string): void {
    const kind = 'reference';
    const id = createLinkId(fromId, toId, kind);
    if (fromId !== toId) {
      this.linksById.set(id, {
        ...createBaseRecord(id, this.transaction.currentTime),
        fromId,
        toId,
        kind,
      });
    }
  }

  async saveRemainingRecords(): Promise<void> {
    await this.saveBatch();
    for (const links of splitIntoChunks(
      [...this.linksById.values()],
      LINK_BATCH_SIZE,
    )) {
      await this.transaction.saveLinks(links);
    }
  }

  private async saveBatch(): Promise<void> {
    await this.transaction.saveObjects(this.batch);
    this.batch = [];
    this.batchLength = 0;
  }
}
