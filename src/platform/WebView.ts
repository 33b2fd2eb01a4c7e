import type { ComponentType, Ref } from 'react';

export interface WebViewHandle {
  postMessage(message: string): void;
  /** Gives the view the input focus, which a page needs before it focuses an element. */
  requestFocus(): void;
}

export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  html: string;
  /** Read by screen readers only. */
  label: string;
  onMessage(message: string): void;
}

/**
 * Fills its parent with one local page, and is transparent until the page paints.
 * The page can load again at any time, because the operating system may end its process.
 */
export type WebView = ComponentType<WebViewProps>;
