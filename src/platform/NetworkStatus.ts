/** The operating system's view of connectivity. Reading it makes no request. */
export interface NetworkStatus {
  isOnline(): boolean;
  /** Calls `listener` when `isOnline` changes. Returns the function that unsubscribes it. */
  subscribeToChanges(listener: () => void): () => void;
}
