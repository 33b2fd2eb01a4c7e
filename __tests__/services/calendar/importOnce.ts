import type { DeviceEntry } from '../../../src/platform/DeviceCalendar';
import {
  createCalendarContext,
  createEntry,
} from '../../support/createCalendarContext';

/** A calendar context after the first import of `entries`. `event` is the first by title. */
export async function importOnce(
  entries: DeviceEntry[] = [createEntry('Dentist')],
) {
  const context = await createCalendarContext(entries);
  const runImport = () => context.calendarImportService.runImport();
  await context.configureImport();
  await runImport();
  const [event] = await context.listAllEvents();
  return { ...context, event, runImport };
}
