import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { NotificationEmitter } from '../NotificationEmitter';
import type {
  LocalNotification,
  Notifications,
  PressListener,
} from '../Notifications';
import type { PermissionStatus } from '../PermissionControl';

function convertSettings(settings: NotificationSettings): PermissionStatus {
  switch (settings.authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    default:
      return 'granted';
  }
}

/** On Android, Notifee renders the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

function parsePayload(notification?: Notification): LocalNotification | null {
  const payload = notification?.data?.payload;
  return typeof payload === 'string' ? JSON.parse(payload) : null;
}

/** Create it while the bundle loads, because Android's headless task requires the background handler. */
export class NotifeeNotifications
  extends NotificationEmitter
  implements Notifications
{
  private lastPress: LocalNotification | null = null;

  constructor() {
    super();
    notifee.onForegroundEvent(event => this.handleEvent(event));
    notifee.onBackgroundEvent(event => this.handleEvent(event));
  }

  async getPermission(): Promise<PermissionStatus> {
    return convertSettings(await notifee.getNotificationSettings());
  }

  async requestPermission(): Promise<PermissionStatus> {
    return convertSettings(await notifee.requestPermission());
  }

  openSettings(): Promise<void> {
    return Linking.openSettings();
  }

  async listScheduled(category: string): Promise<LocalNotification[]> {
    const triggers = await notifee.getTriggerNotifications();
    return triggers
      .flatMap(({ notification }) => parsePayload(notification) ?? [])
      .filter(notification => notification.category === category);
  }

  async scheduleNotification(
    notification: LocalNotification,
    categoryName: string,
  ): Promise<void> {
    await notifee.createChannel({
      id: notification.category,
      name: categoryName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.createTriggerNotification(
      {
        id: notification.id,
        title: escapeText(notification.title),
        body: escapeText(notification.body),
        data: { payload: JSON.stringify(notification) },
        android: {
          channelId: notification.category,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.time,
        // Without a further permission, Android drops an exact alarm silently.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  }

  cancelNotification(id: string): Promise<void> {
    return notifee.cancelTriggerNotification(id);
  }

  subscribeToPresses(category: string, listener: PressListener): () => void {
    notifee.getInitialNotification().then(
      initial => this.handlePress(parsePayload(initial?.notification)),
      error => console.warn('Reading the initial notification failed', error),
    );
    return super.subscribeToPresses(category, listener);
  }

  private async handleEvent({ type, detail }: Event): Promise<void> {
    const notification = parsePayload(detail.notification);
    if (type === EventType.PRESS) {
      this.handlePress(notification);
    } else if (type === EventType.DELIVERED && notification !== null) {
      await this.emitDelivery(notification);
    }
  }

  /** The press that starts the app can arrive both as an event and as the initial notification. */
  private handlePress(notification: LocalNotification | null): void {
    const isDuplicate =
      notification?.id === this.lastPress?.id &&
      notification?.time === this.lastPress?.time;
    if (notification !== null && !isDuplicate) {
      this.lastPress = notification;
      this.emitPress(notification);
    }
  }
}
