/** The URLs with which other apps open this one. */
export interface DeepLinks {
  /** The URL that launched the app, or null after an ordinary launch. */
  getInitialUrl(): Promise<string | null>;
  /** Reports each URL that arrives while the app runs. Returns the unsubscribe function. */
  subscribeToUrls(listener: (url: string) => void): () => void;
}
