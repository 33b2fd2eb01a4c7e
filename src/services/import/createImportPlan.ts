import { UserFacingError } from '../../models/errors';
import { MAX_UNIVERSE_NAME_LENGTH } from '../../models/limits';
import type { PickedDocument } from '../../platform/DocumentPicker';
import { assertImageSize, assertValidImage } from '../assets/imageValidation';
import type { FileDiagnostic, ImportFile, ImportPlan } from './ImportPlan';
import { LinkTargetIndex } from './LinkTargetIndex';
import { listImportFiles } from './listImportFiles';
import { planMarkdownFile } from './markdown/planMarkdownFile';
import { isImagePath, isMarkdownPath, isZipPath } from './paths';
import type { ProgressTracker } from './ProgressTracker';
import { ArchiveError } from './zip/ArchiveError';

/** Rethrows an error that does not concern the one file alone. */
function describeFileError(
  { path }: ImportFile,
  error: unknown,
): FileDiagnostic {
  if (!(error instanceof UserFacingError) || error instanceof ArchiveError) {
    throw error;
  }
  return {
    path,
    messageKey: error.messageKey,
    messageValues: error.messageValues,
  };
}

function describeUnsupportedFile({ path }: ImportFile): FileDiagnostic {
  const reason = isZipPath(path) ? 'nestedZip' : 'unsupportedType';
  return { path, messageKey: `fileImport.reasons.${reason}` };
}

/** Reads and checks every file once, and writes nothing. */
export async function createImportPlan(
  documents: readonly PickedDocument[],
  tracker: ProgressTracker,
): Promise<ImportPlan> {
  const { rootName, files, skippedFiles } = await listImportFiles(documents);
  const markdownFiles = files.filter(file => isMarkdownPath(file.path));
  const imageFiles = files.filter(file => isImagePath(file.path));
  const otherFiles = files.filter(
    file => !isMarkdownPath(file.path) && !isImagePath(file.path),
  );
  const plan: ImportPlan = {
    suggestedUniverseName: Array.from(rootName.trim())
      .slice(0, MAX_UNIVERSE_NAME_LENGTH)
      .join(''),
    objects: [],
    images: [],
    skippedFiles: skippedFiles.concat(otherFiles.map(describeUnsupportedFile)),
    warnings: [],
  };

  const imageIndex = new LinkTargetIndex<ImportFile>();
  imageFiles.forEach(file => imageIndex.addPath(file.path, file));
  const usedImages = new Set<ImportFile>();

  async function addMarkdownFile(file: ImportFile): Promise<void> {
    const { object, links, warnings } = await planMarkdownFile(file);
    plan.objects.push(object);
    plan.warnings.push(...warnings);
    for (const link of links) {
      const image = imageIndex.findTarget(link, file.path);
      if (image !== null) {
        usedImages.add(image);
      }
    }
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

  tracker.setTotalCount(markdownFiles.length + imageFiles.length);
  await addFiles(markdownFiles, addMarkdownFile);
  await addFiles(imageFiles, addImageFile);
  return plan;
}
