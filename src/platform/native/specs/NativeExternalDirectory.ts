import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * `handle` is a tree URI on Android and a base64 bookmark on iOS. `path` is relative
 * to that directory, and `localPath` is an absolute path in the app's storage.
 * A rejection has the code `ACCESS_LOST` or `IO_ERROR`.
 */
export interface Spec extends TurboModule {
  getDisplayName(handle: string): Promise<string>;
  /** An empty `path` is the root. A missing subdirectory is empty. */
  listNames(handle: string, path: string): Promise<string[]>;
  /** Copies `path` to `localPath`. Resolves to false when `path` is missing. */
  readFile(handle: string, path: string, localPath: string): Promise<boolean>;
  /** Replaces `path` with a copy of `localPath`, and creates its directories. */
  writeFile(handle: string, path: string, localPath: string): Promise<void>;
  deleteFile(handle: string, path: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ExternalDirectory');
