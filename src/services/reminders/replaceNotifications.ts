import { indexById } from '../../models/arrays';
import { isJsonEqual } from '../../models/json';
import type {
  LocalNotification,
  Notifications,
} from '../../platform/Notifications';

/** Replaces one category's `scheduled` notifications with `expected`. Without permission it only cancels. */
export async function replaceNotifications(
  notifications: Notifications,
  scheduled: readonly LocalNotification[],
  expected: readonly LocalNotification[],
  categoryName: string,
): Promise<void> {
  const expectedById = indexById(expected);
  await Promise.all(
    scheduled
      .filter(({ id }) => !expectedById.has(id))
      .map(({ id }) => notifications.cancelNotification(id)),
  );

  const scheduledById = indexById(scheduled);
  const changed = expected.filter(
    notification =>
      !isJsonEqual(notification, scheduledById.get(notification.id)),
  );
  if (
    changed.length > 0 &&
    (await notifications.getPermission()) === 'granted'
  ) {
    await Promise.all(
      changed.map(notification =>
        notifications.scheduleNotification(notification, categoryName),
      ),
    );
  }
}
