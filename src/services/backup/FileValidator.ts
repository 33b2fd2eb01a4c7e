import type { Automation } from '../../models/automations/automation';
import { isJsonObject } from '../../models/json';
import { DEPENDENCY_KIND } from '../../models/links';
import { listAssetKeys } from '../../models/objectAssets';
import type { Dependency } from '../../models/objectTypes/ObjectTypeDefinition';
import type {
  CustomType,
  DataObject,
  Link,
  SavedQuery,
  Universe,
} from '../../models/records';
import {
  fileRecordSchemas,
  fileUniverseSchema,
  UNIVERSE_FORMAT,
  UNIVERSE_FORMAT_VERSION,
} from '../../models/universeFile';
import { listBodyDependencies } from '../links/bodyDependencies';
import { findCyclicEdges } from '../links/findCyclicEdges';
import { SelfLinkError } from '../links/linkErrors';
import {
  validateCustomType,
  validateLink,
  validateSavedQuery,
  validateSyncedObject,
} from '../objects/validation';
import { BackupError } from './BackupError';
import type { ListElement } from './JsonSplitter';

/** A valid universe file without its objects, which are read again to restore them. */
export interface FileContents {
  universe: Universe;
  customTypes: CustomType[];
  savedQueries: SavedQuery[];
  automations: Automation[];
  links: Link[];
  objectIds: Set<string>;
  containerIds: Set<string>;
  assetKeys: Set<string>;
  /** Object counts by type id. */
  typeCounts: Map<string, number>;
  lastUpdatedAt: number;
  hasDependencyCycle: boolean;
}

function parseRoot(root: unknown): Universe {
  if (!isJsonObject(root) || root.format !== UNIVERSE_FORMAT) {
    throw new BackupError('wrongKind');
  }
  if (Number(root.formatVersion) > UNIVERSE_FORMAT_VERSION) {
    throw new BackupError('newer');
  }
  if (root.formatVersion !== UNIVERSE_FORMAT_VERSION) {
    throw new BackupError('invalidMember', { name: 'formatVersion' });
  }
  for (const name of Object.keys(fileRecordSchemas)) {
    if (!Array.isArray(root[name])) {
      throw new BackupError('invalidMember', { name });
    }
  }
  const result = fileUniverseSchema.safeParse(root.universe);
  if (!result.success) {
    const name = ['universe', ...result.error.issues[0].path].join('.');
    throw new BackupError('invalidMember', { name });
  }
  return result.data;
}

/** Checks the records of a universe file one at a time, in any order. */
export class FileValidator {
  private readonly contents: Omit<
    FileContents,
    'universe' | 'hasDependencyCycle'
  > = {
    customTypes: [],
    savedQueries: [],
    automations: [],
    links: [],
    objectIds: new Set(),
    containerIds: new Set(),
    assetKeys: new Set(),
    typeCounts: new Map(),
    lastUpdatedAt: 0,
  };
  private readonly recordIds = new Set<string>();
  private readonly universeIds = new Set<string>();
  private readonly dependencies: Dependency[] = [];
  private readonly elementCounts = new Map<string, number>();
  /** It is thrown last, because a newer version or another kind of file would explain it. */
  private recordError: BackupError | null = null;

  addElement(element: ListElement): void {
    const { listName } = element;
    const position = (this.elementCounts.get(listName) ?? 0) + 1;
    this.elementCounts.set(listName, position);
    try {
      this.addRecord(element);
    } catch (error) {
      this.recordError ??= new BackupError('invalidRecord', {
        listName,
        position,
        cause: String(error),
      });
    }
  }

  /** Throws `BackupError` unless `root` and all the added elements form a valid file. */
  finishFile(root: unknown): FileContents {
    const universe = parseRoot(root);
    if (this.recordError !== null) {
      throw this.recordError;
    }
    const { links, objectIds, lastUpdatedAt } = this.contents;
    if (
      this.recordIds.has(universe.id) ||
      [...this.universeIds].some(id => id !== universe.id) ||
      links.some(link => !objectIds.has(link.fromId))
    ) {
      throw new BackupError('damaged');
    }
    return {
      ...this.contents,
      universe,
      lastUpdatedAt: Math.max(lastUpdatedAt, universe.updatedAt),
      hasDependencyCycle: findCyclicEdges(this.dependencies).length > 0,
    };
  }

  private addRecord({ listName, value }: ListElement): void {
    const { customTypes, savedQueries, automations } = this.contents;
    switch (listName) {
      case 'objectTypes':
        customTypes.push(
          this.registerIds(
            validateCustomType(fileRecordSchemas.objectTypes.parse(value)),
          ),
        );
        break;
      case 'savedQueries':
        savedQueries.push(
          this.registerIds(
            validateSavedQuery(fileRecordSchemas.savedQueries.parse(value)),
          ),
        );
        break;
      case 'automations':
        automations.push(
          this.registerIds(fileRecordSchemas.automations.parse(value)),
        );
        break;
      case 'objects':
        this.addObject(
          validateSyncedObject(fileRecordSchemas.objects.parse(value)),
        );
        break;
      case 'links':
        this.addLink(validateLink(fileRecordSchemas.links.parse(value)));
        break;
    }
  }

  private registerIds<Model extends { id: string; universeId: string }>(
    record: Model,
  ): Model {
    if (this.recordIds.has(record.id)) {
      throw new Error(`Record id is not unique: id=${record.id}`);
    }
    this.recordIds.add(record.id);
    this.universeIds.add(record.universeId);
    return record;
  }

  private addObject(object: DataObject): void {
    const { contents } = this;
    const { id, typeId, containerId, updatedAt } = this.registerIds(object);
    contents.objectIds.add(id);
    contents.typeCounts.set(typeId, (contents.typeCounts.get(typeId) ?? 0) + 1);
    contents.lastUpdatedAt = Math.max(contents.lastUpdatedAt, updatedAt);
    if (containerId !== null) {
      contents.containerIds.add(containerId);
    }
    listAssetKeys(object).forEach(key => contents.assetKeys.add(key));
    this.dependencies.push(...listBodyDependencies(object));
  }

  private addLink(link: Link): void {
    if (link.fromId === link.toId) {
      throw new SelfLinkError(link.fromId);
    }
    this.contents.links.push(link);
    if (link.kind === DEPENDENCY_KIND) {
      this.dependencies.push(link);
    }
  }
}
