import type { SqlExecutor } from '../../database/SqlExecutor';
import { indexById } from '../../models/arrays';
import type { Automation } from '../../models/automations/automation';
import { createChangeSet, type ChangeSet } from '../../models/ChangeSet';
import { RecordNotFoundError } from '../../models/errors';
import type { Preference } from '../../models/preferences';
import type {
  BaseRecord,
  CustomType,
  DataObject,
  Link,
  RecordKind,
  SavedQuery,
  Universe,
} from '../../models/records';
import type { RecordRevision } from '../../models/revisions';
import {
  ObjectRepository,
  type StoredObject,
} from '../../repositories/ObjectRepository';
import { PreferenceRepository } from '../../repositories/PreferenceRepository';
import { RevisionRepository } from '../../repositories/RevisionRepository';
import type { TypeCount } from '../../repositories/TypeCountRepository';
import { UniverseRepository } from '../../repositories/UniverseRepository';
import {
  createRevision,
  type RevisedRecord,
  type RevisionContext,
} from './createRevision';
import { assertObjectCapacity, assertUniverseCapacity } from './freeLimits';
import { createBaseRecord } from './recordFactory';
import { RecordWriter } from './RecordWriter';
import {
  validateAutomation,
  validateCustomType,
  validateLink,
  validateObject,
  validateSavedQuery,
  validateUniverse,
} from './validation';

export interface WriteContext extends RevisionContext {
  sql: SqlExecutor;
}

type ObjectWriteObserver = (objects: readonly DataObject[]) => Promise<void>;

/**
 * The one write path for local changes. Each `save` method creates or replaces
 * whole records: it validates them, gives each a new dirty revision and returns
 * them as stored. To delete or restore a record, save it with another `deletedAt`.
 */
export class WriteTransaction {
  /** For repositories that read, or that write tables which do not sync. */
  readonly sql: SqlExecutor;
  readonly currentTime: number;
  readonly deviceId: string;
  readonly changes: ChangeSet = createChangeSet();

  private readonly context: WriteContext;
  private readonly recordWriter: RecordWriter;
  private readonly objectCountDeltas = new Map<string, number>();
  private readonly objectWriteObservers: ObjectWriteObserver[] = [];
  private initialUniverseCount: number | null = null;

  constructor(context: WriteContext) {
    this.context = context;
    this.sql = context.sql;
    this.currentTime = context.currentTime;
    this.deviceId = context.deviceId;
    this.recordWriter = new RecordWriter(context.sql, this.changes);
  }

  createId(): string {
    return this.context.idGenerator.createId();
  }

  createBaseRecord(): BaseRecord {
    return createBaseRecord(this.createId(), this.currentTime);
  }

  /** Throws `RecordNotFoundError` when the object is missing or deleted. */
  async getLiveObject<Body = unknown>(
    objectId: string,
  ): Promise<DataObject<Body>> {
    const object = await new ObjectRepository(this.sql).findById(objectId);
    if (object === null || object.deletedAt !== null) {
      throw new RecordNotFoundError('object', objectId);
    }
    return object as DataObject<Body>;
  }

  /** `observer` runs before each later write of objects, while their previous versions are still stored. */
  observeObjectWrites(observer: ObjectWriteObserver): void {
    this.objectWriteObservers.push(observer);
  }

  async saveUniverses(universes: readonly Universe[]): Promise<Universe[]> {
    this.initialUniverseCount ??= await this.countUniverses();
    const records = await this.reviseRecords(
      'universe',
      universes.map(validateUniverse),
    );
    await this.recordWriter.storeUniverses(records);
    return records;
  }

  async saveCustomTypes(
    customTypes: readonly CustomType[],
  ): Promise<CustomType[]> {
    const records = await this.reviseRecords(
      'objectType',
      customTypes.map(validateCustomType),
    );
    await this.recordWriter.storeCustomTypes(records);
    return records;
  }

  async saveObjects(
    objects: readonly DataObject[],
    validate = validateObject,
  ): Promise<DataObject[]> {
    const records = await this.reviseRecords('object', objects.map(validate));
    for (const observer of this.objectWriteObservers) {
      await observer(records);
    }
    this.addCountDeltas(await this.recordWriter.storeObjects(records));
    return records;
  }

  /** Restores deleted objects that are unchanged since they were read. Their content is not written again. */
  async restoreStoredObjects(
    storedObjects: readonly StoredObject[],
  ): Promise<void> {
    const objects = await this.reviseRecords(
      'object',
      storedObjects.map(({ object }) => ({ ...object, deletedAt: null })),
    );
    const restoredObjects = storedObjects.map(({ rowId }, index) => ({
      rowId,
      object: objects[index],
    }));
    this.addCountDeltas(
      await this.recordWriter.restoreObjects(restoredObjects),
    );
  }

  async saveLinks(links: readonly Link[]): Promise<Link[]> {
    const records = await this.reviseRecords('link', links.map(validateLink));
    await this.recordWriter.storeLinks(records);
    return records;
  }

  async saveAutomations(
    automations: readonly Automation[],
  ): Promise<Automation[]> {
    const records = await this.reviseRecords(
      'automation',
      automations.map(validateAutomation),
    );
    await this.recordWriter.storeAutomations(records);
    return records;
  }

  async saveSavedQueries(
    savedQueries: readonly SavedQuery[],
  ): Promise<SavedQuery[]> {
    const records = await this.reviseRecords(
      'savedQuery',
      savedQueries.map(validateSavedQuery),
    );
    await this.recordWriter.storeSavedQueries(records);
    return records;
  }

  /** Gives each record a new dirty revision. The caller must also write the records' own rows. */
  async saveRevisions(
    kind: RecordKind,
    records: readonly RevisedRecord[],
  ): Promise<RecordRevision[]> {
    const repository = new RevisionRepository(this.sql);
    const previousRevisions = indexById(
      await repository.findByIds(records.map(record => record.id)),
    );
    const revisions = records.map(record =>
      createRevision(
        this.context,
        kind,
        record,
        previousRevisions.get(record.id),
      ),
    );
    await repository.storeRevisions(revisions);
    return revisions;
  }

  /**
   * Gives purged records new revisions, so that other devices purge them too. Each
   * barely outranks the deletion, and so loses to a restore that has not synced yet.
   */
  saveTombstones(revisions: readonly RecordRevision[]): Promise<void> {
    const { deviceId } = this;
    return new RevisionRepository(this.sql).storeRevisions(
      revisions.map(revision => {
        const updatedAt = revision.updatedAt + 1;
        return {
          ...revision,
          revisionId: this.createId(),
          deviceId,
          versionVector: { ...revision.versionVector, [deviceId]: updatedAt },
          updatedAt,
          isDirty: true,
        };
      }),
    );
  }

  async savePreference<Value>(
    preference: Preference<Value>,
    value: Value,
  ): Promise<void> {
    await new PreferenceRepository(this.sql).storeValue(preference, value);
    this.changes.preferenceKeys.add(preference.key);
  }

  /** Checks only the counts that this transaction raised, so data over a limit stays editable. */
  async assertFreeLimits(): Promise<void> {
    if (
      this.initialUniverseCount !== null &&
      (await this.countUniverses()) > this.initialUniverseCount
    ) {
      await assertUniverseCapacity(this.sql, 0);
    }
    for (const [universeId, delta] of this.objectCountDeltas) {
      if (delta > 0) {
        await assertObjectCapacity(this.sql, universeId, 0);
      }
    }
  }

  private async countUniverses(): Promise<number> {
    const universes = await new UniverseRepository(
      this.sql,
    ).listVisibleUniverses();
    return universes.length;
  }

  private addCountDeltas(countDeltas: readonly TypeCount[]): void {
    for (const { universeId, objectCount } of countDeltas) {
      const previousDelta = this.objectCountDeltas.get(universeId) ?? 0;
      this.objectCountDeltas.set(universeId, previousDelta + objectCount);
    }
  }

  /** Returns the records with the `updatedAt` of their new revisions. */
  private async reviseRecords<Model extends BaseRecord>(
    kind: RecordKind,
    records: readonly Model[],
  ): Promise<Model[]> {
    const revisions = await this.saveRevisions(kind, records);
    return records.map((record, index) => ({
      ...record,
      updatedAt: revisions[index].updatedAt,
    }));
  }
}
