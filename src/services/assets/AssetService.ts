import type { FilePath, FileStorage } from '../../platform/FileStorage';
import type { IdGenerator } from '../../platform/IdGenerator';
import { AssetUsageRepository } from '../../repositories/AssetUsageRepository';
import type { EditingService } from '../editing/EditingService';
import type { DataStore } from '../objects/DataStore';
import {
  assertValidImage,
  getImageFormat,
  SIGNATURE_LENGTH,
} from './imageValidation';

export const ASSET_DIRECTORY = 'documents/assets';

// On iOS, React Native appends ".png" to a file URI that has no extension.
const ASSET_EXTENSION = '.image';

/** Validates and stores an image, and resolves to its new asset key. */
export type StoreImage = (bytes: Uint8Array) => Promise<string>;

/** Stores an image under its existing key, unless this device already has it. */
type RestoreImage = (
  assetKey: string,
  readBytes: () => Promise<Uint8Array>,
) => Promise<void>;

function getAssetPath(assetKey: string): FilePath {
  return `${ASSET_DIRECTORY}/${assetKey}${ASSET_EXTENSION}`;
}

/** Stores images as files, by asset key. An asset never changes, so copies of an object share it. */
export class AssetService {
  private readonly dataStore: DataStore;
  private readonly fileStorage: FileStorage;
  private readonly idGenerator: IdGenerator;
  private readonly editingService: EditingService;
  /** The assets of running operations, whose objects are not committed yet. */
  private readonly pendingKeys = new Set<string>();

  constructor(
    dataStore: DataStore,
    fileStorage: FileStorage,
    idGenerator: IdGenerator,
    editingService: EditingService,
  ) {
    this.dataStore = dataStore;
    this.fileStorage = fileStorage;
    this.idGenerator = idGenerator;
    this.editingService = editingService;
  }

  readAsset(assetKey: string): Promise<Uint8Array> {
    return this.fileStorage.readFile(getAssetPath(assetKey));
  }

  async readImageFormat(assetKey: string): Promise<string> {
    return getImageFormat(
      await this.fileStorage.readRange(
        getAssetPath(assetKey),
        0,
        SIGNATURE_LENGTH,
      ),
    );
  }

  getAssetUri(assetKey: string): Promise<string> {
    return this.fileStorage.getFileUri(getAssetPath(assetKey));
  }

  async listStoredKeys(): Promise<string[]> {
    const fileNames = await this.fileStorage.listFileNames(ASSET_DIRECTORY);
    return fileNames
      .filter(fileName => fileName.endsWith(ASSET_EXTENSION))
      .map(fileName => fileName.slice(0, -ASSET_EXTENSION.length));
  }

  /** Lists the images that records use and this device lacks. */
  async listMissingKeys(): Promise<string[]> {
    const usedKeys = await this.listUsedKeys();
    const storedKeys = new Set(await this.listStoredKeys());
    return [...usedKeys].filter(key => !storedKeys.has(key));
  }

  /** Announces the image in a change set. */
  async storeDownloadedAsset(
    assetKey: string,
    bytes: Uint8Array,
  ): Promise<void> {
    await this.writeAsset(assetKey, bytes, `cache/sync/${assetKey}`);
    await this.dataStore.runWrite(async ({ changes }) => {
      changes.assetKeys.add(assetKey);
    });
  }

  /** `operation` stores images, then saves the objects that use them. If it throws, its images are deleted. */
  async runWithNewAssets<Result>(
    operation: (storeImage: StoreImage) => Promise<Result>,
  ): Promise<Result> {
    const assetKeys: string[] = [];
    try {
      return await operation(async bytes => {
        assertValidImage(bytes);
        const assetKey = this.idGenerator.createId();
        assetKeys.push(assetKey);
        this.pendingKeys.add(assetKey);
        await this.fileStorage.writeFile(getAssetPath(assetKey), bytes);
        return assetKey;
      });
    } catch (error) {
      await this.deleteAssets(assetKeys);
      throw error;
    } finally {
      assetKeys.forEach(assetKey => this.pendingKeys.delete(assetKey));
    }
  }

  /** Retains `usedKeys` until `operation` has saved its objects. If it throws, the images that it added are deleted. */
  async runWithRestoredAssets<Result>(
    usedKeys: ReadonlySet<string>,
    operation: (restoreImage: RestoreImage) => Promise<Result>,
  ): Promise<Result> {
    const addedKeys: string[] = [];
    usedKeys.forEach(assetKey => this.pendingKeys.add(assetKey));
    try {
      return await operation(async (assetKey, readBytes) => {
        if (!(await this.fileStorage.hasFile(getAssetPath(assetKey)))) {
          addedKeys.push(assetKey);
          await this.writeAsset(
            assetKey,
            await readBytes(),
            `cache/restore/${assetKey}`,
          );
        }
      });
    } catch (error) {
      await this.deleteAssets(addedKeys);
      throw error;
    } finally {
      usedKeys.forEach(assetKey => this.pendingKeys.delete(assetKey));
    }
  }

  /** Reads the database, so it must be called outside a transaction. */
  async deleteUnusedAssets(): Promise<void> {
    const storedKeys = await this.listStoredKeys();
    // Filtered before the read: an operation may commit between the read and the deletion.
    const committedKeys = storedKeys.filter(key => !this.pendingKeys.has(key));
    const usedKeys = await this.listUsedKeys();
    for (const assetKey of await this.editingService.listAssetKeys()) {
      usedKeys.add(assetKey);
    }
    await this.deleteAssets(committedKeys.filter(key => !usedKeys.has(key)));
  }

  /** An interrupted write leaves the image missing, not truncated. */
  private async writeAsset(
    assetKey: string,
    bytes: Uint8Array,
    temporaryPath: FilePath,
  ): Promise<void> {
    assertValidImage(bytes);
    try {
      await this.fileStorage.writeFile(temporaryPath, bytes);
      await this.fileStorage.moveFile(temporaryPath, getAssetPath(assetKey));
    } catch (error) {
      await this.fileStorage.deleteFile(temporaryPath);
      throw error;
    }
  }

  private listUsedKeys(): Promise<Set<string>> {
    return this.dataStore.runRead(sql =>
      new AssetUsageRepository(sql).listUsedAssetKeys(),
    );
  }

  private async deleteAssets(assetKeys: readonly string[]): Promise<void> {
    for (const assetKey of assetKeys) {
      await this.fileStorage.deleteFile(getAssetPath(assetKey));
    }
  }
}
