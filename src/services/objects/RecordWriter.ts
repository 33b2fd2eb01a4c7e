import type { SqlExecutor } from '../../database/SqlExecutor';
import type { Automation } from '../../models/automations/automation';
import type { ChangeSet } from '../../models/ChangeSet';
import type {
  CustomType,
  DataObject,
  Link,
  ObjectHeader,
  SavedQuery,
  Universe,
} from '../../models/records';
import { AutomationRepository } from '../../repositories/AutomationRepository';
import { CustomTypeRepository } from '../../repositories/CustomTypeRepository';
import { LinkRepository } from '../../repositories/LinkRepository';
import {
  ObjectRepository,
  type StoredObject,
} from '../../repositories/ObjectRepository';
import { SavedQueryRepository } from '../../repositories/SavedQueryRepository';
import type { TypeCount } from '../../repositories/TypeCountRepository';
import { UniverseRepository } from '../../repositories/UniverseRepository';
import {
  isContentEdit,
  updateDerivedTables,
  type ObjectWrite,
} from './derivedTables';

/**
 * The lower half of the write path. It stores valid records as they are,
 * updates the derived tables and adds what it wrote to the change set.
 */
export class RecordWriter {
  private readonly sql: SqlExecutor;
  private readonly changes: ChangeSet;

  constructor(sql: SqlExecutor, changes: ChangeSet) {
    this.sql = sql;
    this.changes = changes;
  }

  async storeUniverses(universes: readonly Universe[]): Promise<void> {
    await new UniverseRepository(this.sql).storeRecords(universes);
    for (const universe of universes) {
      this.changes.recordKinds.add('universe');
      this.changes.universeIds.add(universe.id);
    }
  }

  async storeCustomTypes(customTypes: readonly CustomType[]): Promise<void> {
    await new CustomTypeRepository(this.sql).storeRecords(customTypes);
    for (const customType of customTypes) {
      this.changes.recordKinds.add('objectType');
      this.changes.universeIds.add(customType.universeId);
    }
  }

  async storeSavedQueries(savedQueries: readonly SavedQuery[]): Promise<void> {
    await new SavedQueryRepository(this.sql).storeRecords(savedQueries);
    for (const savedQuery of savedQueries) {
      this.changes.recordKinds.add('savedQuery');
      this.changes.universeIds.add(savedQuery.universeId);
    }
  }

  async storeAutomations(automations: readonly Automation[]): Promise<void> {
    await new AutomationRepository(this.sql).storeRecords(automations);
    for (const automation of automations) {
      this.changes.recordKinds.add('automation');
      this.changes.universeIds.add(automation.universeId);
    }
  }

  async storeLinks(links: readonly Link[]): Promise<void> {
    await new LinkRepository(this.sql).storeRecords(links);
    for (const link of links) {
      this.changes.recordKinds.add('link');
      this.changes.relatedObjectIds.add(link.fromId).add(link.toId);
    }
  }

  /** Returns the changes to the type counts. `objects` must have distinct ids. */
  async storeObjects(objects: readonly DataObject[]): Promise<TypeCount[]> {
    const writes = await this.prepareObjectWrites(objects);
    const repository = new ObjectRepository(this.sql);
    if (writes.length === 1 && isContentEdit(writes[0])) {
      await repository.updateContent(writes[0]);
    } else if (writes.every(({ previous }) => previous === null)) {
      await repository.insertObjects(writes);
    } else {
      await repository.replaceObjects(writes);
    }
    return this.indexObjectWrites(writes);
  }

  /** Makes deleted objects live, as their stored revisions are. Returns the changes to the type counts. */
  async restoreObjects(
    storedObjects: readonly StoredObject[],
  ): Promise<TypeCount[]> {
    await new ObjectRepository(this.sql).copyRevisionTimes(
      storedObjects.map(({ rowId }) => rowId),
    );
    return this.indexObjectWrites(
      storedObjects.map(({ rowId, object }) => ({
        rowId,
        object,
        previous: null,
      })),
    );
  }

  private async indexObjectWrites(
    writes: readonly ObjectWrite[],
  ): Promise<TypeCount[]> {
    const { countDeltas, referencedIds } = await updateDerivedTables(
      this.sql,
      writes,
    );

    for (const { object, previous } of writes) {
      this.recordObjectChange(object);
      if (previous !== null) {
        this.recordObjectChange(previous);
      }
    }
    referencedIds.forEach(id => this.changes.relatedObjectIds.add(id));
    return countDeltas;
  }

  private async prepareObjectWrites(
    objects: readonly DataObject[],
  ): Promise<ObjectWrite[]> {
    const objectIds = objects.map(object => object.id);
    if (new Set(objectIds).size !== objectIds.length) {
      throw new Error(
        `Object ids in one write must be distinct: objectCount=${objectIds.length}`,
      );
    }
    const repository = new ObjectRepository(this.sql);
    const storedHeaders = await repository.findStoredHeadersByIds(objectIds);
    const storedHeadersById = new Map(
      storedHeaders.map(stored => [stored.header.id, stored]),
    );
    const hasNewObjects = storedHeaders.length < objects.length;
    let maxRowId = hasNewObjects ? await repository.getMaxRowId() : 0;

    return objects.map(object => {
      const stored = storedHeadersById.get(object.id);
      if (stored !== undefined) {
        return { rowId: stored.rowId, object, previous: stored.header };
      }
      maxRowId += 1;
      return { rowId: maxRowId, object, previous: null };
    });
  }

  private recordObjectChange(version: DataObject | ObjectHeader): void {
    this.changes.recordKinds.add('object');
    this.changes.objectIds.add(version.id);
    this.changes.typeIds.add(version.typeId);
    this.changes.universeIds.add(version.universeId);
    if (version.containerId !== null) {
      this.changes.relatedObjectIds.add(version.containerId);
    }
  }
}
