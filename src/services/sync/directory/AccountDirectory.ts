import { buf as computeCrc32 } from 'crc-32';
import { v5 as createUuidV5, validate as isUuid } from 'uuid';
import type { SyncRecord } from '../../../api/types';
import { DirectoryIoError } from '../../../models/directories';
import type { ExternalDirectory } from '../../../platform/ExternalStorage';
import { getImageFormat } from '../../assets/imageValidation';
import {
  decodeChangeFile,
  encodeChangeFile,
  type ChangeFile,
} from './changeFiles';

const FILE_NUMBER_LENGTH = 9;

// Other names, such as a sync tool's temporary files and conflict copies, are ignored.
const CHANGE_FILE_PATTERN = /^\d{9}\.json$/;
const IMAGE_FILE_PATTERN = /^[\da-f-]{36}\.[\da-f]{8}\.[a-z]+$/i;

function computeChecksum(bytes: Uint8Array): string {
  const [unsignedCrc] = Uint32Array.of(computeCrc32(bytes));
  return unsignedCrc.toString(16).padStart(8, '0');
}

/**
 * One account's files in the directory that the user picked:
 *
 *     Asterism/<account key>/<device id>/<file number>.json
 *     Asterism/<account key>/images/<asset key>.<CRC-32>.<format>
 */
export class AccountDirectory {
  private readonly rootPath: string;
  private readonly imagesPath: string;

  /** The key derives from `email`, because an account that is deleted and created again has a new id. */
  constructor(private readonly directory: ExternalDirectory, email: string) {
    const accountUrl = `mailto:${email.toLowerCase()}`;
    this.rootPath = `Asterism/${createUuidV5(accountUrl, createUuidV5.URL)}`;
    this.imagesPath = `${this.rootPath}/images`;
  }

  /** Each device's newest file comes first, so that a new device does not store every earlier version. */
  async listChangeFiles(): Promise<ChangeFile[]> {
    const files: ChangeFile[] = [];
    const rootNames = await this.directory.listNames(this.rootPath);
    for (const deviceId of rootNames.filter(isUuid)) {
      const devicePath = `${this.rootPath}/${deviceId}`;
      for (const name of await this.directory.listNames(devicePath)) {
        if (CHANGE_FILE_PATTERN.test(name)) {
          files.push({ deviceId, fileNumber: parseInt(name, 10) });
        }
      }
    }
    return files.reverse();
  }

  /** Resolves to null while the file is missing or partly copied. */
  async readChangeFile(file: ChangeFile): Promise<SyncRecord[] | null> {
    const bytes = await this.directory.readFile(this.getChangeFilePath(file));
    return bytes && decodeChangeFile(bytes);
  }

  writeChangeFile(
    file: ChangeFile,
    records: readonly SyncRecord[],
  ): Promise<void> {
    const path = this.getChangeFilePath(file);
    return this.writeVerifiedFile(path, encodeChangeFile(records));
  }

  /** Returns the file names by asset key. */
  async listImages(): Promise<Map<string, string>> {
    const names = await this.directory.listNames(this.imagesPath);
    return new Map(
      names
        .filter(name => IMAGE_FILE_PATTERN.test(name))
        .map(name => [name.split('.')[0], name]),
    );
  }

  /** Resolves to null while the file is missing or partly copied. */
  async readImage(fileName: string): Promise<Uint8Array | null> {
    const path = `${this.imagesPath}/${fileName}`;
    return this.readIntactFile(path, fileName.split('.')[1]);
  }

  /** Leaves an intact copy untouched. */
  async writeImage(assetKey: string, bytes: Uint8Array): Promise<void> {
    const checksum = computeChecksum(bytes);
    const fileName = `${assetKey}.${checksum}.${getImageFormat(bytes)}`;
    if ((await this.readImage(fileName)) === null) {
      await this.writeVerifiedFile(`${this.imagesPath}/${fileName}`, bytes);
    }
  }

  private getChangeFilePath({ deviceId, fileNumber }: ChangeFile): string {
    const baseName = String(fileNumber).padStart(FILE_NUMBER_LENGTH, '0');
    return `${this.rootPath}/${deviceId}/${baseName}.json`;
  }

  private async readIntactFile(
    path: string,
    checksum: string,
  ): Promise<Uint8Array | null> {
    const bytes = await this.directory.readFile(path);
    return bytes !== null && computeChecksum(bytes) === checksum ? bytes : null;
  }

  /** A provider can accept a write and store only part of it. */
  private async writeVerifiedFile(
    path: string,
    bytes: Uint8Array,
  ): Promise<void> {
    try {
      await this.directory.writeFile(path, bytes);
      if ((await this.readIntactFile(path, computeChecksum(bytes))) === null) {
        throw new DirectoryIoError(`${path} differs from the written bytes`);
      }
    } catch (error) {
      // Readers skip a partial file, so a failed deletion is harmless.
      await this.directory.deleteFile(path).catch(() => undefined);
      throw error;
    }
  }
}
