import { indexById, splitIntoChunks } from '../../../models/arrays';
import {
  calendarReportPreference,
  hasChangedEvents,
  type CalendarImportReport,
} from '../../../models/calendarImport';
import { UserFacingError } from '../../../models/errors';
import {
  reportProgress,
  type OperationOptions,
} from '../../../models/operations';
import type { DataObject } from '../../../models/records';
import { hasSameContent } from '../../../models/versions';
import { ImportedEventRepository } from '../../../repositories/ImportedEventRepository';
import { ObjectRepository } from '../../../repositories/ObjectRepository';
import { snapshotVersions } from '../../history/versions';
import { assertObjectCapacity } from '../../objects/freeLimits';
import type { WriteTransaction } from '../../objects/WriteTransaction';
import type { DeviceSnapshot } from './deviceSnapshot';
import { listDifferences } from './listDifferences';
import { planDuplicateRemovals } from './planDuplicateRemovals';
import {
  planEventWrite,
  type EventChange,
  type EventWrite,
  type PlanContext,
} from './planEventWrite';
import { UnmappedEvents } from './UnmappedEvents';

const WRITES_PER_PROGRESS_STEP = 500;

async function planWrites(
  transaction: WriteTransaction,
  snapshot: DeviceSnapshot,
  target: DataObject,
): Promise<EventWrite[]> {
  const { sql, currentTime } = transaction;
  const repository = new ImportedEventRepository(sql);
  const mappings = await repository.listMappings();
  const differences = listDifferences(snapshot, mappings, target.id);
  const objectIds = differences.flatMap(difference =>
    difference.kind === 'new'
      ? []
      : [difference.mapping.objectId, difference.mapping.targetCalendarId],
  );
  const objects = await new ObjectRepository(sql).findByIds([
    ...new Set(objectIds),
  ]);
  const context: PlanContext = {
    target,
    objectsById: indexById(objects),
    unmappedEvents: new UnmappedEvents(
      await repository.listUnmappedEvents(target.id),
    ),
    currentTime,
    createBaseRecord: () => transaction.createBaseRecord(),
  };
  const writes = differences.flatMap(
    difference => planEventWrite(difference, context) ?? [],
  );
  const changedIds = new Set(objectIds);
  const unchangedMappings = mappings.filter(
    ({ objectId }) => !changedIds.has(objectId),
  );
  return writes.concat(
    await planDuplicateRemovals(sql, unchangedMappings, context),
  );
}

function listChanges(writes: readonly EventWrite[]): EventChange[] {
  return writes.flatMap(write => write.change ?? []);
}

/** The commit checks this too, but only after thousands of events were written. */
async function assertCapacity(
  { sql }: WriteTransaction,
  changes: readonly EventChange[],
  universeId: string,
): Promise<void> {
  const isCounted = (object: DataObject | null): boolean =>
    object?.universeId === universeId && object.deletedAt === null;
  const additionalCount =
    changes.filter(({ event }) => isCounted(event)).length -
    changes.filter(({ previous }) => isCounted(previous)).length;
  if (additionalCount > 0) {
    await assertObjectCapacity(sql, universeId, additionalCount);
  }
}

async function storeWrites(
  transaction: WriteTransaction,
  writes: readonly EventWrite[],
): Promise<void> {
  const changes = listChanges(writes);
  const replacedVersions = changes.flatMap(({ event, previous }) =>
    previous && !hasSameContent(previous, event) ? previous : [],
  );
  await snapshotVersions(transaction, replacedVersions, 'calendarImport');
  await transaction.saveObjects(changes.map(change => change.event));
  await new ImportedEventRepository(transaction.sql).storeMappings(
    writes.map(write => write.mapping),
  );
}

/** Writes no row when the device's entries are unchanged. */
export async function importSnapshot(
  transaction: WriteTransaction,
  snapshot: DeviceSnapshot,
  targetCalendarId: string,
  options: OperationOptions,
): Promise<CalendarImportReport> {
  const target = await new ObjectRepository(transaction.sql).findById(
    targetCalendarId,
  );
  if (target?.typeId !== 'calendar' || target.deletedAt !== null) {
    throw new UserFacingError(
      `Import target is not a live calendar: objectId=${targetCalendarId}`,
      'calendarImport.errors.targetDeleted',
    );
  }
  const writes = await planWrites(transaction, snapshot, target);
  const changes = listChanges(writes);
  await assertCapacity(transaction, changes, target.universeId);

  let completedCount = 0;
  for (const chunk of splitIntoChunks(writes, WRITES_PER_PROGRESS_STEP)) {
    await storeWrites(transaction, chunk);
    completedCount += chunk.length;
    reportProgress(options, { completedCount, totalCount: writes.length });
  }

  const countChanges = (kind: EventChange['kind']): number =>
    changes.filter(change => change.kind === kind).length;
  const report = {
    lastRunAt: transaction.currentTime,
    addedCount: countChanges('added'),
    changedCount: countChanges('changed'),
    removedCount: countChanges('removed'),
  };
  if (hasChangedEvents(report)) {
    await transaction.savePreference(calendarReportPreference, report);
  }
  return report;
}
