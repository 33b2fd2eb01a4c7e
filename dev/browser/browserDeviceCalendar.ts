import { createDeviceCalendars } from '../sampleData/deviceCalendars';
import { MemoryDeviceCalendar } from '../shared/MemoryDeviceCalendar';
import { BrowserPermission } from './BrowserPermission';

export const browserDeviceCalendar = new MemoryDeviceCalendar(
  new BrowserPermission('calendarPermission'),
);

browserDeviceCalendar.calendars = createDeviceCalendars({ isEdited: false });
