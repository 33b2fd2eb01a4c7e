import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeDirectoryEntry = {
  name: string;
  isDirectory: boolean;
  /** In bytes, or 0 when the provider reports none. */
  size: number;
};

/**
 * `handle` is a tree URI on Android and a base64 bookmark on iOS. `path` is relative
 * to that directory, and `localPath` is an absolute path in the app's storage.
 * A rejection has the code `ACCESS_LOST` or `IO_ERROR`.
 */
export interface Spec extends TurboModule {
  getDisplayName(handle: string): Promise<string>;
  /** An empty `path` is the root. A missing subdirectory is empty. */
  listEntries(handle: string, path: string): Promise<NativeDirectoryEntry[]>;
  /** Copies `path` to `localPath`. Resolves to false when `path` is missing. */
  readFile(handle: string, path: string, localPath: string): Promise<boolean>;
  /** Replaces `path` with a copy of `localPath`, and creates its directories. */
  writeFile(handle: string, path: string, localPath: string): Promise<void>;
  deleteFile(handle: string, path: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ExternalDirectory');
