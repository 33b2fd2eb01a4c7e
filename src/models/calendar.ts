import type { DayRange, EventRange } from './eventRange';
import type { ObjectHeader } from './records';

export interface EventFilter extends DayRange {
  calendarId: string;
}

export interface EventHeader extends ObjectHeader {
  /** The title of the device calendar that this device imported the event from. */
  sourceTitle: string | null;
  /** The target of the event's first link. */
  linkedObject: Pick<ObjectHeader, 'title' | 'typeId'> | null;
}

export interface CalendarEvent extends EventHeader {
  range: EventRange;
}
