import { z } from 'zod';
import type { Preference } from './preferences';

const sourceCalendarSchema = z.object({ id: z.string(), title: z.string() });

const importSettingsSchema = z.object({
  sourceCalendars: z.array(sourceCalendarSchema),
  targetCalendarId: z.string().nullable(),
});

const importReportSchema = z.object({
  lastRunAt: z.int(),
  addedCount: z.int(),
  changedCount: z.int(),
  removedCount: z.int(),
});

export type SourceCalendar = z.infer<typeof sourceCalendarSchema>;
export type CalendarImportSettings = z.infer<typeof importSettingsSchema>;
export type CalendarImportReport = z.infer<typeof importReportSchema>;

export const calendarImportPreference: Preference<CalendarImportSettings> = {
  key: 'calendarImport',
  schema: importSettingsSchema,
  defaultValue: { sourceCalendars: [], targetCalendarId: null },
};

/** The report of the last run that changed an event. Any other run stores no report. */
export const calendarReportPreference: Preference<CalendarImportReport | null> =
  {
    key: 'calendarImportReport',
    schema: importReportSchema.nullable(),
    defaultValue: null,
  };

export function hasChangedEvents(report: CalendarImportReport): boolean {
  return report.addedCount + report.changedCount + report.removedCount > 0;
}
