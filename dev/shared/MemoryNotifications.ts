import { NotificationEmitter } from '../../src/platform/NotificationEmitter';
import type {
  LocalNotification,
  Notifications,
} from '../../src/platform/Notifications';
import type { PermissionStatus } from '../../src/platform/PermissionControl';
import { SimulatedPermission } from './SimulatedPermission';

export class MemoryNotifications
  extends NotificationEmitter
  implements Notifications
{
  readonly permission: SimulatedPermission;
  private readonly scheduledById = new Map<string, LocalNotification>();

  constructor(permission = new SimulatedPermission()) {
    super();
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

  async listScheduled(category: string): Promise<LocalNotification[]> {
    return this.listByTime().filter(
      notification => notification.category === category,
    );
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    this.scheduledById.set(notification.id, notification);
  }

  async cancelNotification(id: string): Promise<void> {
    this.scheduledById.delete(id);
  }

  /** Delivers and returns the nearest notification, unless it is scheduled after `maxTime`. */
  async deliverNext(maxTime = Infinity): Promise<LocalNotification | null> {
    const notification = this.listByTime().find(({ time }) => time <= maxTime);
    if (notification === undefined) {
      return null;
    }
    this.scheduledById.delete(notification.id);
    await this.emitDelivery(notification);
    return notification;
  }

  pressNotification(notification: LocalNotification): void {
    this.emitPress(notification);
  }

  private listByTime(): LocalNotification[] {
    return [...this.scheduledById.values()].sort(
      (left, right) => left.time - right.time,
    );
  }
}
