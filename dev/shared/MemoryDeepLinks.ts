import type { DeepLinks } from '../../src/platform/DeepLinks';

export class MemoryDeepLinks implements DeepLinks {
  private readonly initialUrl: string | null;
  private readonly listeners = new Set<(url: string) => void>();

  constructor(initialUrl: string | null = null) {
    this.initialUrl = initialUrl;
  }

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  subscribeToUrls(listener: (url: string) => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Delivers `url` to the running app. */
  openUrl(url: string): void {
    this.listeners.forEach(listener => listener(url));
  }
}
