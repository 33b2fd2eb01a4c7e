import type { FieldValues } from '../../../models/fields';
import { isJsonEqual } from '../../../models/json';
import type { BaseRecord, DataObject } from '../../../models/records';
import type {
  EntryContent,
  EventMapping,
} from '../../../repositories/ImportedEventRepository';
import { buildObject } from '../../objects/recordFactory';
import type { SourceEntry } from './deviceSnapshot';
import type { Difference } from './listDifferences';
import type { UnmappedEvents } from './UnmappedEvents';

export interface PlanContext {
  target: DataObject;
  /** The mapped events and their previous target calendars, including those in Trash. */
  objectsById: ReadonlyMap<string, DataObject>;
  unmappedEvents: UnmappedEvents;
  currentTime: number;
  createBaseRecord: () => BaseRecord;
}

export interface EventChange {
  kind: 'added' | 'changed' | 'removed';
  event: DataObject;
  previous: DataObject | null;
}

export interface EventWrite {
  mapping: EventMapping;
  /** Absent when only the mapping changes. */
  change?: EventChange;
}

function createMapping(
  entry: SourceEntry,
  { objectId, isAdopted }: Pick<EventMapping, 'objectId' | 'isAdopted'>,
  { target }: PlanContext,
): EventMapping {
  return {
    ...entry,
    objectId,
    isAdopted,
    targetCalendarId: target.id,
    removedAt: null,
  };
}

/** Copies only what changed on the device, so the user's edits to the rest are kept. */
function applyContent(
  event: DataObject,
  previous: EntryContent,
  { title, start, end, location, notes }: EntryContent,
): DataObject {
  const fields: FieldValues = { ...event.fields };
  if (start !== previous.start || end !== previous.end) {
    Object.assign(fields, { start, end });
  }
  if (location !== previous.location) {
    fields.location = location;
  }
  return {
    ...event,
    fields,
    title: title === previous.title ? event.title : title,
    body: notes === previous.notes ? event.body : { text: notes },
  };
}

function planCreation(entry: SourceEntry, context: PlanContext): EventWrite {
  const { title, notes, ...fields } = entry.content;
  const event = buildObject(context.createBaseRecord(), {
    universeId: context.target.universeId,
    typeId: 'event',
    containerId: context.target.id,
    title,
    fields,
    body: { text: notes },
  });
  return {
    mapping: createMapping(
      entry,
      { objectId: event.id, isAdopted: false },
      context,
    ),
    change: { kind: 'added', event, previous: null },
  };
}

/** Adopts an event with the same title and dates, so that two devices can import one calendar. */
function planAddition(entry: SourceEntry, context: PlanContext): EventWrite {
  const objectId = context.unmappedEvents.takeMatchingId(entry.content);
  return objectId === undefined
    ? planCreation(entry, context)
    : { mapping: createMapping(entry, { objectId, isAdopted: true }, context) };
}

function planUpdate(
  entry: SourceEntry,
  mapping: EventMapping,
  previous: DataObject,
  context: PlanContext,
): EventWrite {
  const { target } = context;
  const event = applyContent(previous, mapping.content, entry.content);
  event.deletedAt = null;
  // An event that the user moved to another calendar stays there.
  if (previous.containerId === mapping.targetCalendarId) {
    event.containerId = target.id;
    event.universeId = target.universeId;
  }
  const kind = previous.deletedAt === null ? 'changed' : 'added';
  return {
    mapping: createMapping(entry, mapping, context),
    change: isJsonEqual(event, previous)
      ? undefined
      : { kind, event, previous },
  };
}

function planChange(
  entry: SourceEntry,
  mapping: EventMapping,
  context: PlanContext,
): EventWrite | null {
  const { objectsById } = context;
  const event = objectsById.get(mapping.objectId);
  const isLive = event?.deletedAt === null;
  const isRemovedByImport =
    mapping.removedAt !== null &&
    (event === undefined || event.deletedAt === mapping.removedAt);
  if (event !== undefined && (isLive || isRemovedByImport)) {
    return planUpdate(entry, mapping, event, context);
  }
  const isPreviousTargetDeleted =
    objectsById.get(mapping.targetCalendarId)?.deletedAt !== null;
  if (isRemovedByImport || isPreviousTargetDeleted) {
    return planAddition(entry, context);
  }
  // The user deleted the event. `content` is kept, so that a restored event receives later changes.
  const nextMapping = {
    ...createMapping(entry, mapping, context),
    content: mapping.content,
  };
  return isJsonEqual(nextMapping, mapping) ? null : { mapping: nextMapping };
}

export function createRemoval(
  previous: DataObject,
  deletedAt: number,
): EventChange {
  return { kind: 'removed', event: { ...previous, deletedAt }, previous };
}

function planRemoval(
  mapping: EventMapping,
  { objectsById, currentTime }: PlanContext,
): EventWrite | null {
  const previous = objectsById.get(mapping.objectId);
  if (
    mapping.isAdopted ||
    previous === undefined ||
    previous.deletedAt !== null
  ) {
    return null;
  }
  return {
    mapping: { ...mapping, removedAt: currentTime },
    change: createRemoval(previous, currentTime),
  };
}

/** Returns null when `difference` requires no write. */
export function planEventWrite(
  difference: Difference,
  context: PlanContext,
): EventWrite | null {
  switch (difference.kind) {
    case 'new':
      return planAddition(difference.entry, context);
    case 'changed':
      return planChange(difference.entry, difference.mapping, context);
    case 'missing':
      return planRemoval(difference.mapping, context);
  }
}
