import { isBuiltInTypeId, type BuiltInTypeId } from '../../models/objectTypes';
import type { ObjectHeader } from '../../models/records';
import { checklistRow } from './checklistRow';
import { diagramRow } from './diagramRow';
import { eventRow } from './eventRow';
import { excerptRow } from './excerptRow';
import { fieldValuesRow } from './fieldValuesRow';
import { hierarchyRow } from './hierarchyRow';
import { imageRow } from './imageRow';
import { keyValueRow } from './keyValueRow';
import { locationRow } from './locationRow';
import type { RowDefinition } from './RowDefinition';
import { scoreRow } from './scoreRow';
import { tableRow } from './tableRow';
import { taskRow } from './taskRow';
import { timelineRow } from './timelineRow';
import { timelogRow } from './timelogRow';

const ROW_DEFINITIONS: Record<BuiltInTypeId, RowDefinition> = {
  board: excerptRow,
  calendar: excerptRow,
  checklist: checklistRow,
  diagram: diagramRow,
  event: eventRow,
  grid: excerptRow,
  hierarchy: hierarchyRow,
  image: imageRow,
  keyvalue: keyValueRow,
  list: excerptRow,
  location: locationRow,
  map: excerptRow,
  markdown: excerptRow,
  note: excerptRow,
  record: fieldValuesRow,
  score: scoreRow,
  table: tableRow,
  task: taskRow,
  text: excerptRow,
  timeline: timelineRow,
  timelog: timelogRow,
};

export function getRowDefinition(typeId: string): RowDefinition {
  return isBuiltInTypeId(typeId) ? ROW_DEFINITIONS[typeId] : fieldValuesRow;
}

export function isObjectDone(object: ObjectHeader): boolean {
  return getRowDefinition(object.typeId).completion?.isDone(object) ?? false;
}
