import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];

const HOST_RESOLVER_RULES = [
  'MAP * ~NOTFOUND',
  ...LOOPBACK_HOSTNAMES.map(hostname => `EXCLUDE ${hostname}`),
];

/** These keep both Chromium and the page from contacting another host. */
export const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
  `--host-resolver-rules=${HOST_RESOLVER_RULES.join(', ')}`,
];

export function findChromiumPath(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = EXECUTABLE_NAMES.flatMap(name =>
    PATH.split(path.delimiter).map(directory => path.join(directory, name)),
  );
  const chromiumPath = CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!chromiumPath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromiumPath;
}
