import { isBuiltInTypeId, type BuiltInTypeId } from '../../models/objectTypes';
import type { ObjectHeader } from '../../models/records';
import { checklistRow } from './checklistRow';
import { createCountRow } from './createCountRow';
import { eventRow } from './eventRow';
import { excerptRow } from './excerptRow';
import { fieldValuesRow } from './fieldValuesRow';
import { imageRow } from './imageRow';
import { locationRow } from './locationRow';
import type { RowDefinition } from './RowDefinition';
import { taskRow } from './taskRow';
import { timelogRow } from './timelogRow';

const ROW_DEFINITIONS: Record<BuiltInTypeId, RowDefinition> = {
  board: createCountRow('board.cardCount'),
  calendar: excerptRow,
  checklist: checklistRow,
  diagram: createCountRow('diagram.shapeCount'),
  drawing: createCountRow('drawing.strokeCount'),
  event: eventRow,
  grid: createCountRow('board.cardCount'),
  hierarchy: createCountRow('hierarchy.nodeCount'),
  image: imageRow,
  keyvalue: createCountRow('keyValue.pairCount'),
  layout: excerptRow,
  list: createCountRow('list.itemCount'),
  location: locationRow,
  map: excerptRow,
  markdown: excerptRow,
  note: excerptRow,
  record: fieldValuesRow,
  score: createCountRow('score.barCount'),
  table: createCountRow('table.columnCount'),
  task: taskRow,
  text: excerptRow,
  timeline: excerptRow,
  timelog: timelogRow,
};

export function getRowDefinition(typeId: string): RowDefinition {
  return isBuiltInTypeId(typeId) ? ROW_DEFINITIONS[typeId] : fieldValuesRow;
}

export function isObjectDone(object: ObjectHeader): boolean {
  return getRowDefinition(object.typeId).completion?.isDone(object) ?? false;
}
