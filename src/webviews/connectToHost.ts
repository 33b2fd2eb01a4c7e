import './base.css';
import {
  createHostEnvelopeParser,
  type PageEnvelope,
  type PageProtocol,
  type PageTheme,
} from './channel';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

function postEnvelope(envelope: PageEnvelope<unknown>): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(envelope));
}

function applyTheme({ colorScheme, fontScale, variables }: PageTheme): void {
  const { style } = document.documentElement;
  style.colorScheme = colorScheme;
  style.fontSize = `${fontScale * 100}%`;
  for (const [name, value] of Object.entries(variables)) {
    style.setProperty(name, value);
  }
}

/** Reports that the page is ready, and returns the function that sends a message to the app. */
export function connectToHost<HostMessage, PageMessage>(
  protocol: PageProtocol<HostMessage, PageMessage>,
  onMessage: (message: HostMessage) => void,
): (message: PageMessage) => void {
  const parseEnvelope = createHostEnvelopeParser(protocol.hostMessageSchema);

  function handleEvent(event: MessageEvent<string>): void {
    const envelope = parseEnvelope(event.data);
    if (envelope?.kind === 'theme') {
      applyTheme(envelope.theme);
    } else if (envelope?.kind === 'message') {
      onMessage(envelope.message);
    }
  }

  // Android dispatches on `document` without bubbling, and iOS on `window`. Capturing receives both.
  window.addEventListener('message', handleEvent, { capture: true });
  postEnvelope({ kind: 'ready' });
  return message => postEnvelope({ kind: 'message', message });
}
