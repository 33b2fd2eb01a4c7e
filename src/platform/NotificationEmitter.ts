import type {
  DeliveryListener,
  LocalNotification,
  PressListener,
} from './Notifications';

interface Subscription<Listener> {
  category: string;
  listener: Listener;
}

function addSubscription<Listener>(
  subscriptions: Set<Subscription<Listener>>,
  subscription: Subscription<Listener>,
): () => void {
  subscriptions.add(subscription);
  return () => {
    subscriptions.delete(subscription);
  };
}

function listListeners<Listener>(
  subscriptions: Set<Subscription<Listener>>,
  category: string,
): Listener[] {
  return [...subscriptions]
    .filter(subscription => subscription.category === category)
    .map(subscription => subscription.listener);
}

/** Implements the subscriptions of `Notifications`. */
export abstract class NotificationEmitter {
  private readonly presses = new Set<Subscription<PressListener>>();
  private readonly deliveries = new Set<Subscription<DeliveryListener>>();
  private unhandledPress: LocalNotification | null = null;

  subscribeToPresses(category: string, listener: PressListener): () => void {
    const unsubscribe = addSubscription(this.presses, { category, listener });
    if (this.unhandledPress !== null) {
      this.emitPress(this.unhandledPress);
    }
    return unsubscribe;
  }

  subscribeToDeliveries(
    category: string,
    listener: DeliveryListener,
  ): () => void {
    return addSubscription(this.deliveries, { category, listener });
  }

  protected emitPress(notification: LocalNotification): void {
    const listeners = listListeners(this.presses, notification.category);
    this.unhandledPress = listeners.length === 0 ? notification : null;
    listeners.forEach(listener => listener(notification));
  }

  protected async emitDelivery(notification: LocalNotification): Promise<void> {
    const listeners = listListeners(this.deliveries, notification.category);
    await Promise.all(listeners.map(listener => listener(notification)));
  }
}
