import type { ComponentType } from 'react';
import {
  isBuiltInTypeId,
  type BUILT_IN_TYPES,
  type BuiltInTypeId,
} from '../models/objectTypes';
import type { TextBody } from '../models/objectTypes/textBody';
import { BoardEditor } from './Board/BoardEditor';
import { CalendarEditor } from './Calendar/CalendarEditor';
import { ChecklistEditor } from './Checklist/ChecklistEditor';
import { DiagramEditor } from './Diagram/DiagramEditor';
import { DrawingEditor } from './Drawing/DrawingEditor';
import type { EditorProps } from './EditorProps';
import { EventEditor } from './Event/EventEditor';
import { GridEditor } from './Grid/GridEditor';
import { HierarchyEditor } from './Hierarchy/HierarchyEditor';
import { ImageEditor } from './Image/ImageEditor';
import { KeyValueEditor } from './KeyValue/KeyValueEditor';
import { LayoutEditor } from './Layout/LayoutEditor';
import { ListEditor } from './List/ListEditor';
import { LocationEditor } from './Location/LocationEditor';
import { MapEditor } from './Map/MapEditor';
import { MarkdownEditor, NoteEditor } from './Markdown/MarkdownEditor';
import { RecordEditor } from './Record/RecordEditor';
import { ScoreEditor } from './Score/ScoreEditor';
import { TableEditor } from './Table/TableEditor';
import { TaskEditor } from './Task/TaskEditor';
import { TextEditor } from './Text/TextEditor';
import { TimelineEditor } from './Timeline/TimelineEditor';
import { TimelogEditor } from './Timelog/TimelogEditor';

/** Metro inlines imports, so an editor's modules load on the first call. */
type EditorLoader<Body> = () => ComponentType<EditorProps<Body>>;

type BodyOf<Id extends BuiltInTypeId> = ReturnType<
  (typeof BUILT_IN_TYPES)[Id]['createBody']
>;

type EditorRegistry = { [Id in BuiltInTypeId]: EditorLoader<BodyOf<Id>> } & {
  custom: EditorLoader<TextBody>;
};

const EDITORS: EditorRegistry = {
  note: () => NoteEditor,
  markdown: () => MarkdownEditor,
  text: () => TextEditor,
  task: () => TaskEditor,
  checklist: () => ChecklistEditor,
  list: () => ListEditor,
  board: () => BoardEditor,
  table: () => TableEditor,
  record: () => RecordEditor,
  keyvalue: () => KeyValueEditor,
  hierarchy: () => HierarchyEditor,
  calendar: () => CalendarEditor,
  event: () => EventEditor,
  timeline: () => TimelineEditor,
  timelog: () => TimelogEditor,
  diagram: () => DiagramEditor,
  layout: () => LayoutEditor,
  grid: () => GridEditor,
  drawing: () => DrawingEditor,
  image: () => ImageEditor,
  score: () => ScoreEditor,
  map: () => MapEditor,
  location: () => LocationEditor,
  custom: () => RecordEditor,
};

/** The write path guarantees that an object's body matches its `typeId`. */
export function getEditor(typeId: string): ComponentType<EditorProps> {
  const loadEditor = EDITORS[isBuiltInTypeId(typeId) ? typeId : 'custom'];
  return loadEditor() as ComponentType<EditorProps>;
}
