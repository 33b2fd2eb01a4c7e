import type { ComponentType } from 'react';
import {
  isBuiltInTypeId,
  type BUILT_IN_TYPES,
  type BuiltInTypeId,
} from '../../models/objectTypes';
import { BoardPreview } from './BoardPreview';
import { CalendarPreview } from './CalendarPreview';
import { ChecklistPreview } from './ChecklistPreview';
import { DiagramPreview } from './DiagramPreview';
import { DrawingPreview } from './DrawingPreview';
import { EventPreview } from './EventPreview';
import { FieldsPreview } from './FieldsPreview';
import { GridPreview } from './GridPreview';
import { HierarchyPreview } from './HierarchyPreview';
import { ImagePreview } from './ImagePreview';
import { KeyValuePreview } from './KeyValuePreview';
import { LayoutPreview } from './LayoutPreview';
import { ListPreview } from './ListPreview';
import { LocationPreview } from './LocationPreview';
import { MapPreview } from './MapPreview';
import { NotePreview } from './NotePreview';
import type { PreviewProps } from './PreviewProps';
import { ScorePreview } from './ScorePreview';
import { TablePreview } from './TablePreview';
import { TaskPreview } from './TaskPreview';
import { TextPreview } from './TextPreview';
import { TimelinePreview } from './TimelinePreview';
import { TimelogPreview } from './TimelogPreview';

type PreviewRegistry = {
  [Id in BuiltInTypeId]: ComponentType<
    PreviewProps<ReturnType<(typeof BUILT_IN_TYPES)[Id]['createBody']>>
  >;
};

const PREVIEWS: PreviewRegistry = {
  board: BoardPreview,
  calendar: CalendarPreview,
  checklist: ChecklistPreview,
  diagram: DiagramPreview,
  drawing: DrawingPreview,
  event: EventPreview,
  grid: GridPreview,
  hierarchy: HierarchyPreview,
  image: ImagePreview,
  keyvalue: KeyValuePreview,
  layout: LayoutPreview,
  list: ListPreview,
  location: LocationPreview,
  map: MapPreview,
  markdown: NotePreview,
  note: NotePreview,
  record: FieldsPreview,
  score: ScorePreview,
  table: TablePreview,
  task: TaskPreview,
  text: TextPreview,
  timeline: TimelinePreview,
  timelog: TimelogPreview,
};

/** The write path guarantees that an object's body matches its `typeId`. */
export function getPreview(typeId: string): ComponentType<PreviewProps> {
  return isBuiltInTypeId(typeId)
    ? (PREVIEWS[typeId] as ComponentType<PreviewProps>)
    : FieldsPreview;
}
