import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const APP_SOURCE_PATTERN = /^(?!.*\/node_modules\/).*\.tsx?$/;
const LIBRARY_SOURCE_PATTERN =
  /\/node_modules\/(@shopify\/)?react-native-(reanimated|worklets|gesture-handler|skia)\/.*\.js$/;
const WORKLET_CODE_PATTERN =
  /worklet|react-native-reanimated|react-native-gesture-handler/;

const workletsVersion: string = createRequire(import.meta.url)(
  'react-native-worklets/package.json',
).version;

/**
 * Applies the worklets Babel plugin, as Metro does for the phone. Babel dominates
 * the build time, so its output is cached in `cacheDirectory` by content hash.
 */
export function createWorkletsPlugin(cacheDirectory: string): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: [APP_SOURCE_PATTERN, LIBRARY_SOURCE_PATTERN],
        code: WORKLET_CODE_PATTERN,
      },
      async handler(code, filename) {
        const cachePath = path.join(
          cacheDirectory,
          createCacheKey(code, filename),
        );
        if (!existsSync(cachePath)) {
          await writeFileAtomically(
            cachePath,
            await transformWorklets(code, filename),
          );
        }
        return { code: await readFile(cachePath, 'utf8'), map: null };
      },
    },
  };
}

function createCacheKey(code: string, filename: string): string {
  const inputs = [workletsVersion, process.env.NODE_ENV, filename, code];
  return createHash('sha256').update(JSON.stringify(inputs)).digest('hex');
}

async function transformWorklets(
  code: string,
  filename: string,
): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['typescript', 'jsx'],
    },
    plugins: ['react-native-worklets/plugin'],
  });
  if (typeof result?.code !== 'string') {
    throw new Error(`Babel returned no code: filename=${filename}`);
  }
  return result.code;
}

/** A concurrent or interrupted build must not leave a partial cache entry. */
async function writeFileAtomically(
  filePath: string,
  content: string,
): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, filePath);
}
