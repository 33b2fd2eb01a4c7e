import type {
  DeviceCalendar,
  DeviceCalendarInfo,
  DeviceEntry,
} from '../../src/platform/DeviceCalendar';
import type { PermissionStatus } from '../../src/platform/PermissionControl';
import { SimulatedPermission } from './SimulatedPermission';

export interface MemoryCalendar extends DeviceCalendarInfo {
  entries: DeviceEntry[];
  isHidden?: boolean;
}

export class MemoryDeviceCalendar implements DeviceCalendar {
  calendars: MemoryCalendar[] = [];
  readonly permission: SimulatedPermission;

  constructor(permission = new SimulatedPermission()) {
    this.permission = permission;
  }

  getPermission(): Promise<PermissionStatus> {
    return this.permission.getPermission();
  }

  requestPermission(): Promise<PermissionStatus> {
    return this.permission.requestPermission();
  }

  openSettings(): Promise<void> {
    return this.permission.openSettings();
  }

  async listCalendars(): Promise<MemoryCalendar[]> {
    const status = await this.getPermission();
    if (status !== 'granted') {
      throw new Error(`Calendar read without permission: status=${status}`);
    }
    return [...this.calendars];
  }

  async listEntries(
    calendarId: string,
    startTime: number,
    endTime: number,
  ): Promise<DeviceEntry[] | null> {
    const calendars = await this.listCalendars();
    const calendar = calendars.find(({ id }) => id === calendarId);
    if (calendar === undefined || calendar.isHidden) {
      return null;
    }
    return calendar.entries.filter(
      ({ start, end }) =>
        Date.parse(start) < endTime && Date.parse(end) >= startTime,
    );
  }
}
