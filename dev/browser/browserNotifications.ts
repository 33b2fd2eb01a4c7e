import type { LocalNotification } from '../../src/platform/Notifications';
import { MemoryNotifications } from '../shared/MemoryNotifications';
import { BrowserPermission } from './BrowserPermission';
import { showSystemBanner } from './showSystemBanner';

const POLL_INTERVAL_MS = 1000;

/** Shows each notification as a banner when its time comes. */
class BrowserNotifications extends MemoryNotifications {
  constructor() {
    super(new BrowserPermission('notificationPermission'));
    setInterval(() => this.deliverNext(Date.now()), POLL_INTERVAL_MS);
  }

  async deliverNext(maxTime?: number): Promise<LocalNotification | null> {
    const notification = await super.deliverNext(maxTime);
    if (notification !== null && (await this.getPermission()) === 'granted') {
      showSystemBanner(notification, () =>
        this.pressNotification(notification),
      );
    }
    return notification;
  }
}

export const browserNotifications = new BrowserNotifications();
