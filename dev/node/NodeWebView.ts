import {
  createElement,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import type { WebViewProps } from '../../src/platform/WebView';

/** Runs no page. A test takes the page's role: it fires `message` and reads `postedMessages`. */
export function NodeWebView({
  ref,
  label,
  onMessage,
}: WebViewProps): ReactElement {
  const [postedMessages] = useState<string[]>([]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: message => postedMessages.push(message),
      requestFocus: () => {},
    }),
    [postedMessages],
  );

  return createElement('WebView', {
    testID: 'web-view',
    label,
    onMessage,
    postedMessages,
  });
}
