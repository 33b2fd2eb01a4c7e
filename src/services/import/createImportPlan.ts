import {
  DirectoryAccessError,
  DirectoryIoError,
} from '../../models/directories';
import { UserFacingError } from '../../models/errors';
import type { InlineLink } from '../../models/inlineLinks';
import { MAX_UNIVERSE_NAME_LENGTH } from '../../models/limits';
import { OperationCancelledError } from '../../models/operations';
import { truncateText } from '../../models/text';
import { assertImageSize, assertValidImage } from '../assets/imageValidation';
import { CsvError } from '../csv/CsvError';
import { createFileListing } from './createFileListing';
import type { FileDiagnostic, ImportFile, ImportPlan } from './ImportPlan';
import { LinkTargetIndex } from './LinkTargetIndex';
import { planMarkdownFile } from './markdown/planMarkdownFile';
import { mergeLinkedViews } from './notion/linkedViews';
import {
  ALL_ROWS_SUFFIX,
  findNotionId,
  isNotionExportName,
  removeNotionId,
} from './notion/notionNames';
import { RowPageIndex } from './notion/RowPageIndex';
import {
  isImagePath,
  isMarkdownPath,
  isPlainTextPath,
  isSpreadsheetPath,
  isTablePath,
  isZipPath,
  removeExtension,
} from './paths';
import type { ProgressTracker } from './ProgressTracker';
import { planTableFile } from './tables/planTable';
import { ArchiveError } from './zip/ArchiveError';

/** Rethrows an error that does not concern the one file alone. */
function describeFileError(
  { path }: ImportFile,
  error: unknown,
): FileDiagnostic {
  if (
    !(error instanceof UserFacingError) ||
    error instanceof ArchiveError ||
    error instanceof DirectoryAccessError ||
    error instanceof DirectoryIoError ||
    error instanceof OperationCancelledError
  ) {
    throw error;
  }
  return {
    path,
    messageKey: error.messageKey,
    messageValues: error.messageValues,
    location: error instanceof CsvError ? error.location : undefined,
  };
}

function describeUnsupportedFile({ path }: ImportFile): FileDiagnostic {
  if (isSpreadsheetPath(path)) {
    return { path, messageKey: 'fileImport.reasons.spreadsheet' };
  }
  if (isPlainTextPath(path)) {
    return { path, messageKey: 'fileImport.reasons.plainText' };
  }
  const reason = isZipPath(path) ? 'nestedZip' : 'unsupportedType';
  return { path, messageKey: `fileImport.reasons.${reason}` };
}

/** Omits the view of a Notion database when the file with all of its rows is there too. */
function listTableFiles(files: readonly ImportFile[]): ImportFile[] {
  const paths = new Set(files.map(file => file.path));
  return files.filter(
    ({ path }) =>
      isTablePath(path) &&
      (findNotionId(path) === null ||
        !paths.has(removeExtension(path) + ALL_ROWS_SUFFIX)),
  );
}

function suggestUniverseName(rootName: string, { tables }: ImportPlan): string {
  const name = isNotionExportName(rootName)
    ? 'Notion'
    : removeNotionId(rootName) || (tables[0]?.title ?? '');
  return truncateText(name.trim(), MAX_UNIVERSE_NAME_LENGTH);
}

/** Reads and checks every file once, and writes nothing. */
export async function createImportPlan(
  pickedFiles: readonly ImportFile[],
  languageTag: string,
  tracker: ProgressTracker,
): Promise<ImportPlan> {
  const { rootName, files, skippedFiles } = createFileListing(pickedFiles);
  const markdownFiles = files.filter(file => isMarkdownPath(file.path));
  const tableFiles = listTableFiles(files);
  const imageFiles = files.filter(file => isImagePath(file.path));
  const otherFiles = files.filter(
    ({ path }) =>
      !isMarkdownPath(path) && !isTablePath(path) && !isImagePath(path),
  );
  const plan: ImportPlan = {
    suggestedUniverseName: '',
    objects: [],
    tables: [],
    images: [],
    skippedFiles: skippedFiles.concat(otherFiles.map(describeUnsupportedFile)),
    warnings: [],
  };

  const rowPageIndex = new RowPageIndex();
  const imageIndex = new LinkTargetIndex<ImportFile>();
  imageFiles.forEach(file => imageIndex.addPath(file.path, file));
  const usedImages = new Set<ImportFile>();

  function markUsedImages(
    links: readonly InlineLink[],
    sourcePath: string,
  ): void {
    for (const link of links) {
      const image = imageIndex.findTarget(link, sourcePath);
      if (image !== null) {
        usedImages.add(image);
      }
    }
  }

  async function addMarkdownFile(file: ImportFile): Promise<void> {
    const { object, links, warnings, notionPage } = await planMarkdownFile(
      file,
    );
    plan.objects.push(object);
    plan.warnings.push(...warnings);
    markUsedImages(links, file.path);
    if (notionPage !== null) {
      rowPageIndex.addPage(object, notionPage);
    }
  }

  async function addTableFile(file: ImportFile): Promise<void> {
    const { table, imageLinks } = await planTableFile(
      file,
      rowPageIndex,
      languageTag,
      tracker,
    );
    plan.tables.push(table);
    markUsedImages(imageLinks, file.path);
  }

  async function addImageFile(file: ImportFile): Promise<void> {
    if (!usedImages.has(file)) {
      plan.skippedFiles.push({
        path: file.path,
        messageKey: 'fileImport.reasons.unusedImage',
      });
      return;
    }
    assertImageSize(file.size);
    assertValidImage(await file.readBytes());
    plan.images.push(file);
  }

  async function addFiles(
    batch: readonly ImportFile[],
    addFile: (file: ImportFile) => Promise<void>,
  ): Promise<void> {
    for (const file of batch) {
      try {
        await addFile(file);
      } catch (error) {
        plan.skippedFiles.push(describeFileError(file, error));
      }
      await tracker.completeStep();
    }
  }

  tracker.setTotalCount(
    markdownFiles.length + tableFiles.length + imageFiles.length,
  );
  await addFiles(markdownFiles, addMarkdownFile);
  await addFiles(tableFiles, addTableFile);
  plan.tables = await mergeLinkedViews(plan.tables, tracker);
  for (const path of plan.tables.flatMap(table => table.viewPaths)) {
    plan.skippedFiles.push({
      path,
      messageKey: 'fileImport.reasons.linkedView',
    });
  }
  await addFiles(imageFiles, addImageFile);
  return {
    ...plan,
    suggestedUniverseName: suggestUniverseName(rootName, plan),
    objects: plan.objects.filter(object => !rowPageIndex.isJoined(object)),
  };
}
