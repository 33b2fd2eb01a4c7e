import { boardType } from './board';
import { calendarType } from './calendar';
import { checklistType } from './checklist';
import { diagramType } from './diagram';
import { drawingType } from './drawing';
import { eventType } from './event';
import { gridType } from './grid';
import { hierarchyType } from './hierarchy';
import { imageType } from './image';
import { keyValueType } from './keyValue';
import { layoutType } from './layout';
import { listType } from './list';
import { locationType } from './location';
import { mapType } from './map';
import { markdownType } from './markdown';
import { noteType } from './note';
import type {
  BodyDefinition,
  FieldRules,
  ObjectTypeDefinition,
} from './ObjectTypeDefinition';
import { recordType } from './record';
import { scoreType } from './score';
import { tableType } from './table';
import { taskType } from './task';
import { textType } from './text';
import { textBodyDefinition } from './textBody';
import { timelineType } from './timeline';
import { timelogType } from './timelog';

/** The built-in types by id, in the order that screens list them. */
export const BUILT_IN_TYPES = {
  note: noteType,
  markdown: markdownType,
  text: textType,
  task: taskType,
  checklist: checklistType,
  list: listType,
  board: boardType,
  table: tableType,
  record: recordType,
  keyvalue: keyValueType,
  hierarchy: hierarchyType,
  calendar: calendarType,
  event: eventType,
  timeline: timelineType,
  timelog: timelogType,
  diagram: diagramType,
  layout: layoutType,
  grid: gridType,
  drawing: drawingType,
  image: imageType,
  score: scoreType,
  map: mapType,
  location: locationType,
} satisfies Record<string, ObjectTypeDefinition>;

export type BuiltInTypeId = keyof typeof BUILT_IN_TYPES;

export const BUILT_IN_TYPE_IDS = Object.keys(BUILT_IN_TYPES) as BuiltInTypeId[];

export function isBuiltInTypeId(typeId: string): typeId is BuiltInTypeId {
  return Object.hasOwn(BUILT_IN_TYPES, typeId);
}

/** An object of a custom type has plain-text notes as its body. */
export function getBodyDefinition(typeId: string): BodyDefinition {
  return isBuiltInTypeId(typeId) ? BUILT_IN_TYPES[typeId] : textBodyDefinition;
}

export function getFieldRules(typeId: string): FieldRules {
  return isBuiltInTypeId(typeId) ? BUILT_IN_TYPES[typeId] : {};
}
