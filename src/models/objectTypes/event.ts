import { getLocalDay } from '../dates';
import {
  assertValidRange,
  createDefaultRange,
  getDateText,
  getStoredRange,
} from '../eventRange';
import { reminderField } from '../reminders';
import type { ObjectTypeDefinition } from './ObjectTypeDefinition';
import { textBodyDefinition, type TextBody } from './textBody';

export const eventType: ObjectTypeDefinition<TextBody> = {
  ...textBodyDefinition,
  group: 'time',
  icon: 'calendar-clock-outline',
  fields: [
    { key: 'start', label: 'Start', kind: 'date', options: [] },
    { key: 'end', label: 'End', kind: 'date', options: [] },
    { key: 'location', label: 'Location', kind: 'text', options: [] },
    reminderField,
  ],
  canLeaveContainer: true,
  completeNewFields: (fields, currentTime) =>
    'start' in fields || 'end' in fields
      ? fields
      : {
          ...createDefaultRange(getLocalDay(currentTime), currentTime),
          ...fields,
        },
  assertValidFields: assertValidRange,
  getDateRange: getStoredRange,
  getReminderDate: fields => getDateText(fields.start),
};
