/** The parts of `asterism://<action>?<parameters>`. */
export interface DeepLink {
  /** Lower case. */
  action: string;
  parameters: ReadonlyMap<string, string>;
}

const LINK_PATTERN = /^asterism:\/\/([a-z-]+)\/?(?:\?([^#]*))?(?:#.*)?$/i;

function decodeParameter(pair: string): [string, string] {
  const [name, ...valueParts] = pair.replaceAll('+', ' ').split('=');
  return [decodeURIComponent(name), decodeURIComponent(valueParts.join('='))];
}

/**
 * Returns null for another scheme or a malformed `url`. React Native's `URL` does
 * not parse custom schemes, and its `URLSearchParams` cuts a value at "=".
 */
export function parseDeepLink(url: string): DeepLink | null {
  const match = LINK_PATTERN.exec(url);
  if (match === null) {
    return null;
  }
  const [, action, query = ''] = match;
  try {
    const pairs = query.split('&').filter(Boolean).map(decodeParameter);
    return { action: action.toLowerCase(), parameters: new Map(pairs) };
  } catch {
    // `decodeURIComponent` throws on an invalid percent-encoding.
    return null;
  }
}
