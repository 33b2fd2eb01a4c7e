import interItalicUrl from '@fontsource-variable/inter/files/inter-latin-wght-italic.woff2?inline';
import interUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2?inline';
import {
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type { WebViewProps } from '../../src/platform/WebView';

// Inter replaces the phone's system font, as in the rest of the preview.
const SYSTEM_FONT_STYLE = `<style>
@font-face { font-family: Roboto; font-weight: 100 900; src: url(${interUrl}) }
@font-face { font-family: Roboto; font-weight: 100 900; font-style: italic; src: url(${interItalicUrl}) }
</style>`;

// react-native-webview defines this object before the page's script runs.
const BRIDGE_SCRIPT = `<script>
window.ReactNativeWebView = { postMessage: message => window.parent.postMessage(message, '*') };
</script>`;

// A frame is transparent only while its colour scheme matches that of its page.
const FRAME_STYLE: CSSProperties = {
  flex: 1,
  minHeight: 0,
  width: '100%',
  border: 0,
  colorScheme: 'light',
};

export function BrowserWebView({
  ref,
  html,
  label,
  onMessage,
}: WebViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const source = useMemo(
    () =>
      html.replace('<script>', `${BRIDGE_SCRIPT}<script>`) + SYSTEM_FONT_STYLE,
    [html],
  );

  // A sandboxed page has no origin to post to, or to check its messages against.
  useImperativeHandle(
    ref,
    () => ({
      postMessage: message =>
        frameRef.current?.contentWindow?.postMessage(message, '*'),
      requestFocus: () => frameRef.current?.focus(),
    }),
    [],
  );

  useLayoutEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title={label}
      sandbox="allow-scripts"
      srcDoc={source}
      style={FRAME_STYLE}
    />
  );
}
