import { UNIVERSE_FORMAT } from '../../models/universeFile';
import { ArchiveError, type Archive } from '../import/zip/ArchiveError';
import { readCentralDirectory } from '../import/zip/centralDirectory';
import { createBufferedArchive } from '../import/zip/createBufferedArchive';
import {
  readEntry,
  readEntryChunks,
  type ChunkVisitor,
} from '../import/zip/readEntry';
import { getFileName } from '../import/paths';
import { BackupError } from './BackupError';
import { JsonSplitter, type ListElement } from './JsonSplitter';

export const UNIVERSE_ENTRY_NAME = 'universe.json';
/** Identifies a recovery copy, which holds backups but is not one. */
export const RECOVERY_ENTRY_NAME = 'How to restore.txt';

const IMAGE_PATH_PATTERN = /(?:^|\/)images\/([\w-]+)\.\w+$/;
const ZIP_SIGNATURE = 'PK';
const CHUNK_LENGTH = 256 * 1024;

export interface BackupImage {
  assetKey: string;
  size: number;
  readBytes(): Promise<Uint8Array>;
}

/** `fraction` is the part of the JSON that has been read, from 0 to 1. */
type ElementVisitor = (element: ListElement, fraction: number) => Promise<void>;

/** A universe file and its images. It can be read any number of times. */
export interface BackupFile {
  images: BackupImage[];
  /** Visits the elements of all lists, then resolves to the root value, whose lists may be empty. */
  readJson(visitElement: ElementVisitor): Promise<unknown>;
}

export function getImageEntryPath(assetKey: string, format: string): string {
  return `images/${assetKey}.${format}`;
}

/** The zip reader's own messages advise zipping the files again. */
function rethrowAsBackupError(error: unknown): never {
  throw error instanceof ArchiveError ? new BackupError('damaged') : error;
}

function createJsonReader(
  size: number,
  readChunks: (visitChunk: ChunkVisitor) => Promise<void>,
): BackupFile['readJson'] {
  return async visitElement => {
    const splitter = new JsonSplitter();
    let byteCount = 0;
    try {
      await readChunks(async bytes => {
        // One piece of a zip entry can expand to many megabytes.
        for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
          const chunk = bytes.subarray(offset, offset + CHUNK_LENGTH);
          byteCount += chunk.length;
          for (const element of splitter.pushChunk(chunk)) {
            await visitElement(element, byteCount / size);
          }
        }
      });
      return splitter.finishDocument();
    } catch (error) {
      if (
        error instanceof BackupError &&
        !splitter.getOutline().includes(UNIVERSE_FORMAT)
      ) {
        throw new BackupError('wrongKind');
      }
      return rethrowAsBackupError(error);
    }
  };
}

/** The limits of an imported zip do not apply, because no entry is expanded whole except an image. */
async function openZip(document: Archive): Promise<BackupFile> {
  const entries = await readCentralDirectory(document, Infinity).catch(
    error => {
      // The directory is the last part of a zip.
      throw error instanceof ArchiveError
        ? new BackupError('truncated')
        : error;
    },
  );
  // Unzipping a backup and zipping it again adds a directory.
  const jsonEntry = entries.find(
    ({ path }) => getFileName(path) === UNIVERSE_ENTRY_NAME,
  );
  if (jsonEntry === undefined) {
    const isRecoveryCopy = entries.some(
      ({ path }) => path === RECOVERY_ENTRY_NAME,
    );
    throw new BackupError(isRecoveryCopy ? 'recoveryCopy' : 'wrongKind');
  }
  if (jsonEntry.isEncrypted) {
    throw new BackupError('encrypted');
  }
  const archive = createBufferedArchive(document);
  return {
    images: entries.flatMap(entry => {
      const assetKey = IMAGE_PATH_PATTERN.exec(entry.path)?.[1];
      return assetKey === undefined
        ? []
        : {
            assetKey,
            size: entry.size,
            readBytes: () =>
              readEntry(archive, entry).catch(rethrowAsBackupError),
          };
    }),
    readJson: createJsonReader(jsonEntry.size, visitChunk =>
      readEntryChunks(archive, jsonEntry, visitChunk),
    ),
  };
}

/** Takes a backup's zip or a JSON export. The file's name does not matter. */
export async function openBackupFile(document: Archive): Promise<BackupFile> {
  const signature = await document.readRange(0, ZIP_SIGNATURE.length);
  if (String.fromCharCode(...signature) === ZIP_SIGNATURE) {
    return openZip(document);
  }
  return {
    images: [],
    readJson: createJsonReader(document.size, async visitChunk => {
      for (let offset = 0; offset < document.size; offset += CHUNK_LENGTH) {
        await visitChunk(await document.readRange(offset, CHUNK_LENGTH));
      }
    }),
  };
}
