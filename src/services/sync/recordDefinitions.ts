import type { SqlExecutor } from '../../database/SqlExecutor';
import { listAssetKeys } from '../../models/objectAssets';
import type { BaseRecord, RecordKind } from '../../models/records';
import { AutomationRepository } from '../../repositories/AutomationRepository';
import { CustomTypeRepository } from '../../repositories/CustomTypeRepository';
import { LinkRepository } from '../../repositories/LinkRepository';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { SavedQueryRepository } from '../../repositories/SavedQueryRepository';
import { UniverseRepository } from '../../repositories/UniverseRepository';
import type { RecordWriter } from '../objects/RecordWriter';
import {
  validateAutomation,
  validateCustomType,
  validateLink,
  validateSavedQuery,
  validateSyncedObject,
  validateUniverse,
} from '../objects/validation';
import type { WriteTransaction } from '../objects/WriteTransaction';

/** Everything that sync knows about one kind of record. */
export interface RecordDefinition<Model extends BaseRecord = BaseRecord> {
  /** Raise it when the model gains an attribute that an older app would drop on its next write. */
  formatVersion: number;
  validateRecord(input: Model): Model;
  findRecords(sql: SqlExecutor, ids: readonly string[]): Promise<Model[]>;
  /** Stores pulled records, without new revisions or free limits. */
  storeRecords(writer: RecordWriter, records: Model[]): Promise<unknown>;
  /** Saves records as a local edit. */
  saveRecords(
    transaction: WriteTransaction,
    records: Model[],
  ): Promise<unknown>;
  getTitle(record: Model): string;
  listAssetKeys?(record: Model): string[];
}

function defineRecord<Model extends BaseRecord>(
  definition: RecordDefinition<Model>,
): RecordDefinition {
  return definition;
}

export const RECORD_DEFINITIONS: Record<RecordKind, RecordDefinition> = {
  universe: defineRecord({
    formatVersion: 1,
    validateRecord: validateUniverse,
    findRecords: (sql, ids) => new UniverseRepository(sql).findByIds(ids),
    storeRecords: (writer, records) => writer.storeUniverses(records),
    saveRecords: (transaction, records) => transaction.saveUniverses(records),
    getTitle: universe => universe.name,
  }),
  objectType: defineRecord({
    formatVersion: 1,
    validateRecord: validateCustomType,
    findRecords: (sql, ids) => new CustomTypeRepository(sql).findByIds(ids),
    storeRecords: (writer, records) => writer.storeCustomTypes(records),
    saveRecords: (transaction, records) => transaction.saveCustomTypes(records),
    getTitle: customType => customType.name,
  }),
  object: defineRecord({
    formatVersion: 1,
    validateRecord: validateSyncedObject,
    findRecords: (sql, ids) => new ObjectRepository(sql).findByIds(ids),
    storeRecords: (writer, records) => writer.storeObjects(records),
    saveRecords: (transaction, records) => transaction.saveObjects(records),
    getTitle: object => object.title,
    listAssetKeys,
  }),
  link: defineRecord({
    formatVersion: 1,
    validateRecord: validateLink,
    findRecords: (sql, ids) => new LinkRepository(sql).findByIds(ids),
    storeRecords: (writer, records) => writer.storeLinks(records),
    saveRecords: (transaction, records) => transaction.saveLinks(records),
    getTitle: () => '',
  }),
  automation: defineRecord({
    formatVersion: 1,
    validateRecord: validateAutomation,
    findRecords: (sql, ids) => new AutomationRepository(sql).findByIds(ids),
    storeRecords: (writer, records) => writer.storeAutomations(records),
    saveRecords: (transaction, records) => transaction.saveAutomations(records),
    getTitle: automation => automation.name,
  }),
  savedQuery: defineRecord({
    formatVersion: 1,
    validateRecord: validateSavedQuery,
    findRecords: (sql, ids) => new SavedQueryRepository(sql).findByIds(ids),
    storeRecords: (writer, records) => writer.storeSavedQueries(records),
    saveRecords: (transaction, records) =>
      transaction.saveSavedQueries(records),
    getTitle: savedQuery => savedQuery.name,
  }),
};

export const RECORD_KINDS = Object.keys(RECORD_DEFINITIONS) as RecordKind[];

export function listIdsOfKind(
  records: readonly { kind: string; id: string }[],
  kind: RecordKind | 'conflict',
): string[] {
  return records.filter(record => record.kind === kind).map(({ id }) => id);
}
