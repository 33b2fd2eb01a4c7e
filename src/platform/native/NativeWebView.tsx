import {
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../WebView';

/** The URL of a page that is loaded from a string. */
const PAGE_URL = 'about:blank';

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});

export function NativeWebView({
  ref,
  html,
  label,
  onMessage,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const [restartCount, setRestartCount] = useState(0);
  const source = useMemo(() => ({ html }), [html]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: message => webViewRef.current?.postMessage(message),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );

  // Android cannot reuse a view whose process has ended, so a new key replaces it.
  function restartView(): void {
    setRestartCount(count => count + 1);
  }

  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      aria-label={label}
      source={source}
      // The library opens any URL outside this list in another app, without asking.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={restartView}
      onRenderProcessGone={restartView}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      // Pages scroll their own elements, and apply the font scale themselves.
      automaticallyAdjustContentInsets={false}
      overScrollMode="never"
      scrollEnabled={false}
      textZoom={100}
      style={styles.webView}
    />
  );
}
