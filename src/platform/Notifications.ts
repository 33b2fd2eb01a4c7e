import type { PermissionControl } from './PermissionControl';

export interface LocalNotification {
  id: string;
  /** Names the feature that owns the notification. It is also the id of its Android channel. */
  category: string;
  /** The record that the notification is about. */
  targetId: string;
  /** Plain text. */
  title: string;
  body: string;
  /** Milliseconds since the epoch. */
  time: number;
}

export type PressListener = (notification: LocalNotification) => void;
export type DeliveryListener = (
  notification: LocalNotification,
) => Promise<void>;

/** iOS retains at most 64 scheduled notifications, so each category must limit its own. */
export interface Notifications extends PermissionControl {
  listScheduled(category: string): Promise<LocalNotification[]>;
  /** Replaces a scheduled notification with the same id. Android's settings show `categoryName`. */
  scheduleNotification(
    notification: LocalNotification,
    categoryName: string,
  ): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** The first listener also receives a press that preceded it, such as the one that started the app. */
  subscribeToPresses(category: string, listener: PressListener): () => void;
  /**
   * Android also reports a delivery to a closed app, in a headless task that
   * awaits `listener`. iOS reports it only in the foreground.
   */
  subscribeToDeliveries(
    category: string,
    listener: DeliveryListener,
  ): () => void;
}
