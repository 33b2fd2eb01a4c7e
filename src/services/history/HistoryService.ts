import { RecordNotFoundError } from '../../models/errors';
import { getBodyDefinition } from '../../models/objectTypes';
import { getTitlesById } from '../../models/records';
import type { Conflict } from '../../models/sync';
import type {
  ObjectContent,
  VersionKey,
  VersionReason,
} from '../../models/versions';
import { ConflictRepository } from '../../repositories/ConflictRepository';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import {
  VersionRepository,
  type VersionHeader,
} from '../../repositories/VersionRepository';
import type { DataStore } from '../objects/DataStore';
import {
  compareVersions,
  listChangedFieldKeys,
  type ContentExcerpt,
  type VersionComparison,
} from './compareVersions';
import { getVersionContent } from './versions';

/** How a version came from the one before it. */
export interface VersionChange {
  reason: VersionReason;
  isTitleChanged: boolean;
  fieldKeys: string[];
  isBodyChanged: boolean;
}

export interface HistoryEntry {
  updatedAt: number;
  isCurrent: boolean;
  /** Null for the earliest version, and for a conflict. */
  change: VersionChange | null;
  conflict?: Conflict;
}

export interface ObjectHistory {
  /** Newest first, starting with the current version. */
  entries: HistoryEntry[];
  hasMoreEntries: boolean;
}

function describeChange(
  previous: VersionHeader,
  next: Omit<ObjectContent, 'body'>,
): VersionChange {
  return {
    reason: previous.reason === 'conflict' ? 'sync' : previous.reason,
    isTitleChanged: previous.title !== next.title,
    fieldKeys: listChangedFieldKeys(previous.fields, next.fields),
    isBodyChanged: previous.isBodyReplaced,
  };
}

function mergeConflicts(
  entries: readonly HistoryEntry[],
  conflicts: readonly Conflict[],
): HistoryEntry[] {
  const conflictEntries = conflicts.map(conflict => ({
    updatedAt: conflict.updatedAt,
    isCurrent: false,
    change: null,
    conflict,
  }));
  return [...entries, ...conflictEntries].sort(
    (left, right) =>
      Number(right.isCurrent) - Number(left.isCurrent) ||
      right.updatedAt - left.updatedAt,
  );
}

export class HistoryService {
  private readonly dataStore: DataStore;

  constructor(dataStore: DataStore) {
    this.dataStore = dataStore;
  }

  /** An object that is not stored has no entries. Conflicts do not count towards `limit`. */
  getHistory(objectId: string, limit: number): Promise<ObjectHistory> {
    return this.dataStore.runRead(async sql => {
      const currentHeaders = await new ObjectRepository(sql).findHeadersByIds([
        objectId,
      ]);
      const versions = await new VersionRepository(sql).listHeaders(
        objectId,
        limit,
      );
      const entries = [...currentHeaders, ...versions]
        .slice(0, limit)
        .map((header, index) => ({
          updatedAt: header.updatedAt,
          isCurrent: index === 0,
          change:
            index < versions.length
              ? describeChange(versions[index], header)
              : null,
        }));
      const conflicts = await new ConflictRepository(sql).listBySourceId(
        objectId,
      );
      const loserTimes = versions
        .filter(version => version.reason === 'conflict')
        .map(version => version.updatedAt);
      return {
        entries: mergeConflicts(
          entries.filter(entry => !loserTimes.includes(entry.updatedAt)),
          conflicts,
        ),
        hasMoreEntries: versions.length === limit,
      };
    });
  }

  compareWithCurrent(key: VersionKey): Promise<VersionComparison> {
    return this.readComparison(key.objectId, key);
  }

  /** The object's whole content, in the form that History shows. */
  async getCurrentExcerpt(objectId: string): Promise<ContentExcerpt> {
    return (await this.readComparison(objectId, null)).wholeVersion;
  }

  /** A null `key` selects the current version. */
  private readComparison(
    objectId: string,
    key: VersionKey | null,
  ): Promise<VersionComparison> {
    return this.dataStore.runRead(async sql => {
      const current = await new ObjectRepository(sql).findById(objectId);
      if (current === null) {
        throw new RecordNotFoundError('object', objectId);
      }
      const version = key ? await getVersionContent(sql, key) : current;
      const definition = getBodyDefinition(current.typeId);
      const headersById = await new ObjectRepository(sql).readLiveHeadersById(
        [version, current].flatMap(
          ({ body }) => definition.getReferencedIds?.(body) ?? [],
        ),
      );
      return compareVersions(version, current, getTitlesById(headersById));
    });
  }
}
