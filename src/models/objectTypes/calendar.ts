import { z } from 'zod';
import type { ObjectTypeDefinition } from './ObjectTypeDefinition';

/** The body is empty, because each event names its calendar by `containerId`. */
const calendarBodySchema = z.object({});

export type CalendarBody = z.infer<typeof calendarBodySchema>;

export const calendarType: ObjectTypeDefinition<CalendarBody> = {
  group: 'time',
  icon: 'calendar-month-outline',
  fields: [],
  bodySchema: calendarBodySchema,
  createBody: () => ({}),
  getSearchText: () => '',
  getSummary: () => ({}),
  convertToMarkdown: () => '',
  ownsContainedObjects: true,
};
