import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../components/useTheme';
import type { WebViewHandle, WebViewProps } from '../platform/WebView';
import type { Theme } from '../theme';
import {
  createPageEnvelopeParser,
  type HostEnvelope,
  type PageProtocol,
  type PageTheme,
} from '../webviews/channel';
import { useLatestCallback } from './useLatestCallback';

interface WebPageHandlers<PageMessage> {
  /** Called after every load of the page, which then has no state. Send all of it here. */
  onReady: () => void;
  onMessage: (message: PageMessage) => void;
}

/** What `WebPage` needs to show the page. */
export interface WebPageConnection {
  isReady: boolean;
  viewRef: WebViewProps['ref'];
  receiveMessage: (json: string) => void;
}

export interface WebPageChannel<HostMessage> {
  connection: WebPageConnection;
  /** A message that is sent before `onReady` may be lost. */
  sendMessage: (message: HostMessage) => void;
  requestFocus: () => void;
}

function listVariables(
  prefix: string,
  tokens: Record<string, string | number>,
): [string, string][] {
  return Object.entries(tokens).map(([name, value]) => [
    `--${prefix}-${name}`,
    typeof value === 'number' ? `${value}px` : value,
  ]);
}

function createPageTheme(theme: Theme, fontScale: number): PageTheme {
  const variables = Object.fromEntries([
    ...listVariables('color', theme.colors),
    ...listVariables('spacing', theme.spacing),
    ...listVariables('radius', theme.radius),
    ...listVariables('size', theme.sizes),
  ]);
  return { colorScheme: theme.colorScheme, fontScale, variables };
}

/** The app's side of a page's message channel. It keeps the page's theme current. */
export function useWebPage<HostMessage, PageMessage>(
  protocol: PageProtocol<HostMessage, PageMessage>,
  { onReady, onMessage }: WebPageHandlers<PageMessage>,
): WebPageChannel<HostMessage> {
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const viewRef = useRef<WebViewHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const parseEnvelope = useMemo(
    () => createPageEnvelopeParser(protocol.pageMessageSchema),
    [protocol],
  );

  const postEnvelope = useCallback((envelope: HostEnvelope<HostMessage>) => {
    viewRef.current?.postMessage(JSON.stringify(envelope));
  }, []);

  const sendTheme = useCallback(() => {
    postEnvelope({ kind: 'theme', theme: createPageTheme(theme, fontScale) });
  }, [fontScale, postEnvelope, theme]);
  useEffect(sendTheme, [sendTheme]);

  const receiveMessage = useLatestCallback((json: string) => {
    const envelope = parseEnvelope(json);
    if (envelope?.kind === 'ready') {
      sendTheme();
      onReady();
      setIsReady(true);
    } else if (envelope?.kind === 'message') {
      onMessage(envelope.message);
    }
  });

  const sendMessage = useCallback(
    (message: HostMessage) => postEnvelope({ kind: 'message', message }),
    [postEnvelope],
  );
  const requestFocus = useCallback(() => viewRef.current?.requestFocus(), []);
  const connection = useMemo(
    () => ({ isReady, viewRef, receiveMessage }),
    [isReady, receiveMessage],
  );

  return { connection, sendMessage, requestFocus };
}
