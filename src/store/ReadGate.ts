/** The part of the result of RTK Query's `initiate` that identifies a subscription. */
export interface ReadSubscription {
  queryCacheKey: string;
}

interface Subscriber extends ReadSubscription {
  /** Null outside a screen. */
  screenKey: string | null;
}

/** Pauses the reads that only covered screens use. */
export class ReadGate {
  private readonly subscribersById = new Map<string, Subscriber>();
  private readonly coveredScreenKeys = new Set<string>();
  private readonly resolversByCacheKey = new Map<string, (() => void)[]>();

  setSubscriber(subscriberId: string, subscriber: Subscriber): void {
    this.subscribersById.set(subscriberId, subscriber);
    this.resumeRead(subscriber.queryCacheKey);
  }

  deleteSubscriber(subscriberId: string): void {
    const subscriber = this.subscribersById.get(subscriberId);
    if (subscriber !== undefined) {
      this.subscribersById.delete(subscriberId);
      this.resumeRead(subscriber.queryCacheKey);
    }
  }

  setScreenCovered(screenKey: string, isCovered: boolean): void {
    if (isCovered) {
      this.coveredScreenKeys.add(screenKey);
    } else {
      this.coveredScreenKeys.delete(screenKey);
      [...this.resolversByCacheKey.keys()].forEach(key => this.resumeRead(key));
    }
  }

  /** Whether the read has subscribers, and all of them are on covered screens. */
  isReadCovered(cacheKey: string): boolean {
    const subscribers = [...this.subscribersById.values()].filter(
      ({ queryCacheKey }) => queryCacheKey === cacheKey,
    );
    return (
      subscribers.length > 0 &&
      subscribers.every(
        ({ screenKey }) =>
          screenKey !== null && this.coveredScreenKeys.has(screenKey),
      )
    );
  }

  /** Call it only while `isReadCovered(cacheKey)` is true. */
  waitUntilUncovered(cacheKey: string): Promise<void> {
    return new Promise(resolve => {
      const resolvers = this.resolversByCacheKey.get(cacheKey) ?? [];
      this.resolversByCacheKey.set(cacheKey, [...resolvers, resolve]);
    });
  }

  private resumeRead(cacheKey: string): void {
    const resolvers = this.resolversByCacheKey.get(cacheKey);
    if (resolvers !== undefined && !this.isReadCovered(cacheKey)) {
      this.resolversByCacheKey.delete(cacheKey);
      resolvers.forEach(resolve => resolve());
    }
  }
}
