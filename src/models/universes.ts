import type { ObjectHeader, Universe } from './records';

/** A universe with the figures of its live objects. */
export interface UniverseSummary extends Universe {
  objectCount: number;
  /** Object counts by type id. A type without objects has no entry. */
  typeCounts: Record<string, number>;
  /** The latest `updatedAt` of the universe and its objects. */
  lastUpdatedAt: number;
}

export interface UniverseOverview {
  universe: UniverseSummary;
  /** In title order. */
  pinnedObjects: ObjectHeader[];
  /** The most recently updated first. */
  recentObjects: ObjectHeader[];
}
