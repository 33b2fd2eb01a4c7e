import moment from 'moment';
import { i18n } from '../../i18n';
import { getLocalDay } from '../../models/dates';
import { RecordNotFoundError, UserFacingError } from '../../models/errors';
import {
  EXPORT_MIME_TYPES,
  exportDirectoryPreference,
  type ExportDescription,
  type ExportedFile,
  type ExportFormat,
  type ExportSubject,
} from '../../models/exports';
import type { OperationOptions } from '../../models/operations';
import type { FilePath } from '../../platform/FileStorage';
import type { Platform } from '../../platform/Platform';
import type { SharedFile } from '../../platform/ShareSheet';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { PreferenceRepository } from '../../repositories/PreferenceRepository';
import type { AssetService } from '../assets/AssetService';
import { writeBackup } from '../backup/writeBackup';
import { writeUniverseJson } from '../backup/writeUniverseJson';
import type { EditingService } from '../editing/EditingService';
import { ProgressTracker } from '../import/ProgressTracker';
import type { DataStore } from '../objects/DataStore';
import { listQueryMatches } from '../query/execution';
import { readUniverseSource } from '../universes/universeSource';
import type { ExportContext } from './ExportContext';
import { FileNameRegistry } from './FileNameRegistry';
import { FileWriter } from './FileWriter';
import {
  writeObjectMarkdown,
  writeUniverseMarkdown,
} from './markdown/writeMarkdown';
import { writeObjectCsv, writeResultsCsv } from './writeCsv';

/** It sorts by time and has no colon, which file systems reserve. */
const TIMESTAMP_FORMAT = 'YYYY-MM-DD HH.mm';

interface ExportDependencies {
  assetService: AssetService;
  dataStore: DataStore;
  editingService: EditingService;
  platform: Pick<
    Platform,
    | 'clock'
    | 'documentPicker'
    | 'externalStorage'
    | 'fileStorage'
    | 'idGenerator'
    | 'shareSheet'
  >;
}

export interface ExportRequest {
  subject: ExportSubject;
  /** One of the subject's `EXPORT_FORMATS`. */
  format: ExportFormat;
}

export interface ExportOutcome {
  fileName: string;
  missingImageCount: number;
}

async function writeUniverse(
  context: ExportContext,
  universeId: string,
  format: ExportFormat,
): Promise<ExportDescription> {
  const { sql, output, tracker } = context;
  const source = await readUniverseSource(sql, universeId, {});
  if (format === 'json') {
    await writeUniverseJson(source, text => output.writeText(text), tracker);
    return {
      title: source.universe.name,
      extension: 'json',
      missingImageCount: 0,
    };
  }
  return format === 'backup'
    ? writeBackup(context, source)
    : writeUniverseMarkdown(context, source);
}

async function writeObject(
  context: ExportContext,
  objectId: string,
  format: ExportFormat,
): Promise<ExportDescription> {
  const object = await new ObjectRepository(context.sql).findById(objectId);
  if (object === null || object.deletedAt !== null) {
    throw new RecordNotFoundError('object', objectId);
  }
  return format === 'csv'
    ? writeObjectCsv(context, object)
    : writeObjectMarkdown(context, object);
}

export class ExportService {
  private readonly dependencies: ExportDependencies;

  constructor(dependencies: ExportDependencies) {
    this.dependencies = dependencies;
  }

  /** Writes a temporary file, and deletes it when `deliverFile` has settled. */
  async runExport<Result>(
    request: ExportRequest,
    options: OperationOptions,
    deliverFile: (file: ExportedFile) => Promise<Result>,
  ): Promise<Result> {
    const { assetService, dataStore, editingService, platform } =
      this.dependencies;
    const { clock, fileStorage, idGenerator } = platform;
    const path: FilePath = `cache/exports/${idGenerator.createId()}`;
    const output = new FileWriter(fileStorage, path);
    const tracker = new ProgressTracker(clock, options);
    const today = getLocalDay(clock.getTime());
    await editingService.flushPendingWrites();
    try {
      const description = await dataStore.runRead(sql =>
        this.writeSubject(
          { sql, assetService, today, output, tracker },
          request,
        ),
      );
      await output.flushBuffer();
      // A cancelled export must not reach its destination.
      await tracker.yieldToEventLoop();
      return await deliverFile({ ...description, path });
    } finally {
      await fileStorage.deleteFile(path);
    }
  }

  /** The file stays in the cache, because the receiving app may read it after the sheet closes. */
  shareExport(
    request: ExportRequest,
    options: OperationOptions = {},
  ): Promise<ExportOutcome> {
    return this.runExport(request, options, async file => {
      const sharedFile = await this.renameFile(
        file,
        request.format,
        'cache/shared',
      );
      await this.dependencies.platform.shareSheet.shareFile(sharedFile);
      return {
        fileName: sharedFile.fileName,
        missingImageCount: file.missingImageCount,
      };
    });
  }

  /** Opens the system's dialog to save the file. Resolves to null when the user cancels it. */
  saveExport(
    request: ExportRequest,
    options: OperationOptions = {},
  ): Promise<ExportOutcome | null> {
    const { documentPicker, fileStorage } = this.dependencies.platform;
    return this.runExport(request, options, async file => {
      const namedFile = await this.renameFile(
        file,
        request.format,
        'cache/exports',
      );
      try {
        const fileName = await documentPicker.saveDocument(namedFile);
        return fileName === null
          ? null
          : { fileName, missingImageCount: file.missingImageCount };
      } finally {
        await fileStorage.deleteFile(`cache/exports/${namedFile.fileName}`);
      }
    });
  }

  /** Writes to the directory of `exportDirectoryPreference` without any dialog. It replaces no file. */
  async storeExport(
    request: ExportRequest,
    options: OperationOptions = {},
  ): Promise<ExportOutcome> {
    const { dataStore, platform } = this.dependencies;
    const reference = await dataStore.runRead(sql =>
      new PreferenceRepository(sql).getValue(exportDirectoryPreference),
    );
    if (reference === null) {
      throw new UserFacingError(
        'Export directory is not set',
        'fileExport.directory.missing',
      );
    }
    const directory = platform.externalStorage.openDirectory(reference);
    return this.runExport(
      request,
      options,
      async ({ path, title, extension, missingImageCount }) => {
        const names = new FileNameRegistry(await directory.listNames());
        const fileName = names.reserveName(
          title,
          extension,
          this.formatSuffix(request.format),
        );
        try {
          await directory.copyFile(path, fileName);
        } catch (error) {
          // A partial file would look like the latest backup. The copy's error is the one to report.
          await directory.deleteFile(fileName).catch(() => undefined);
          throw error;
        }
        return { fileName, missingImageCount };
      },
    );
  }

  private async writeSubject(
    context: ExportContext,
    { subject, format }: ExportRequest,
  ): Promise<ExportDescription> {
    switch (subject.kind) {
      case 'universe':
        return writeUniverse(context, subject.universeId, format);
      case 'object':
        return writeObject(context, subject.objectId, format);
      case 'query':
        return writeResultsCsv(
          context,
          await listQueryMatches(
            context.sql,
            subject,
            this.dependencies.platform.clock.getTime(),
          ),
        );
    }
  }

  private formatSuffix(format: ExportFormat): string {
    const timestamp = moment(this.dependencies.platform.clock.getTime()).format(
      TIMESTAMP_FORMAT,
    );
    return format === 'backup'
      ? ` ${i18n.t('fileExport.backupSuffix')} ${timestamp}`
      : ` ${timestamp}`;
  }

  /** The share sheet and iOS's save dialog take the name from the file itself. */
  private async renameFile(
    { path, title, extension }: ExportedFile,
    format: ExportFormat,
    directoryPath: FilePath,
  ): Promise<SharedFile> {
    const { fileStorage } = this.dependencies.platform;
    const fileName = new FileNameRegistry().reserveName(
      title,
      extension,
      format === 'backup' ? this.formatSuffix(format) : '',
    );
    const targetPath: FilePath = `${directoryPath}/${fileName}`;
    await fileStorage.moveFile(path, targetPath);
    return {
      uri: await fileStorage.getFileUri(targetPath),
      fileName,
      mimeType: EXPORT_MIME_TYPES[extension],
    };
  }
}
