import { NIL as EMPTY_UNIVERSE_ID } from 'uuid';
import type { SqlExecutor } from '../../database/SqlExecutor';
import { splitIntoChunks } from '../../models/arrays';
import type { OperationOptions } from '../../models/operations';
import type { DataObject, Link, Universe } from '../../models/records';
import { fileRecordSchemas } from '../../models/universeFile';
import type { Clock } from '../../platform/Clock';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { UniverseContentRepository } from '../../repositories/UniverseContentRepository';
import type { AssetService } from '../assets/AssetService';
import { assertImageSize, assertValidImage } from '../assets/imageValidation';
import { ProgressTracker } from '../import/ProgressTracker';
import type { Archive } from '../import/zip/ArchiveError';
import { dropCyclicDependencies } from '../links/dependencyCycles';
import type { DataStore } from '../objects/DataStore';
import {
  assertObjectCapacity,
  assertUniverseCapacity,
} from '../objects/freeLimits';
import { copyUniverse, type SourcePage } from '../universes/universeCopy';
import { BackupError } from './BackupError';
import {
  openBackupFile,
  type BackupFile,
  type BackupImage,
} from './backupFile';
import { FileValidator, type FileContents } from './FileValidator';

/** In characters of JSON. It bounds the memory of a page and the time that it blocks the screen. */
const OBJECT_PAGE_LENGTH = 200_000;
const LINK_PAGE_SIZE = 500;
/** The number of records is unknown until the JSON has been read, so that progress is a percentage. */
const PERCENT_TOTAL = 100;

export interface RestorePlan {
  file: BackupFile;
  contents: FileContents;
  /** The images in the file that its objects use. */
  images: BackupImage[];
  /** The used images that are neither in the file nor on this device. */
  missingImageCount: number;
  /** The links to objects of other universes that this device lacks. */
  unresolvedLinkCount: number;
}

export interface RestoreOutcome {
  universe: Universe;
  droppedDependencyCount: number;
}

/** Returns the links whose target is in the file, or is live in another universe on this device. */
async function listResolvedLinks(
  sql: SqlExecutor,
  { links, objectIds, universe }: FileContents,
): Promise<Link[]> {
  const externalIds = links
    .map(link => link.toId)
    .filter(id => !objectIds.has(id));
  const targets = await new ObjectRepository(sql).findHeadersByIds([
    ...new Set(externalIds),
  ]);
  const liveIds = new Set(
    targets
      .filter(
        target =>
          target.deletedAt === null && target.universeId !== universe.id,
      )
      .map(target => target.id),
  );
  return links.filter(({ toId }) => objectIds.has(toId) || liveIds.has(toId));
}

async function validateImage(image: BackupImage): Promise<void> {
  assertImageSize(image.size);
  const bytes = await image.readBytes();
  try {
    assertValidImage(bytes);
  } catch {
    throw new BackupError('invalidImage');
  }
}

async function visitPages(
  file: BackupFile,
  links: readonly Link[],
  tracker: ProgressTracker,
  visitPage: (page: SourcePage) => Promise<void>,
): Promise<void> {
  const objects: DataObject[] = [];
  let pageLength = 0;
  await file.readJson(async ({ listName, value }) => {
    if (listName !== 'objects') {
      return;
    }
    objects.push(fileRecordSchemas.objects.parse(value));
    pageLength += JSON.stringify(value).length;
    if (pageLength >= OBJECT_PAGE_LENGTH) {
      await visitPage({ objects: objects.splice(0), links: [] });
      pageLength = 0;
    }
    await tracker.completeStep();
  });
  await visitPage({ objects, links: [] });
  for (const page of splitIntoChunks(links, LINK_PAGE_SIZE)) {
    await visitPage({ objects: [], links: page });
    await tracker.completeStep(page.length);
  }
}

export class RestoreService {
  private readonly dataStore: DataStore;
  private readonly assetService: AssetService;
  private readonly clock: Clock;

  constructor(dataStore: DataStore, assetService: AssetService, clock: Clock) {
    this.dataStore = dataStore;
    this.assetService = assetService;
    this.clock = clock;
  }

  /** Checks the whole file and writes nothing. `document` must stay readable until the plan has run. */
  async planRestore(
    document: Archive,
    options: OperationOptions = {},
  ): Promise<RestorePlan> {
    return this.createPlan(await openBackupFile(document), options);
  }

  /** Stores all of the plan as a new universe, or nothing. */
  async runRestore(
    { file, contents, images }: RestorePlan,
    name: string,
    options: OperationOptions = {},
  ): Promise<RestoreOutcome> {
    const objectCount = contents.objectIds.size;
    // `copyUniverse` checks the limits too, but only after the images are stored.
    await this.dataStore.runRead(async sql => {
      await assertUniverseCapacity(sql, 1);
      await assertObjectCapacity(sql, EMPTY_UNIVERSE_ID, objectCount);
    });
    const tracker = new ProgressTracker(this.clock, options);
    tracker.setTotalCount(images.length + objectCount + contents.links.length);

    return this.assetService.runWithRestoredAssets(
      contents.assetKeys,
      async restoreImage => {
        for (const image of images) {
          await restoreImage(image.assetKey, image.readBytes);
          await tracker.completeStep();
        }
        return this.dataStore.runWrite(async transaction => {
          const repository = new UniverseContentRepository(transaction.sql);
          const links = await listResolvedLinks(transaction.sql, contents);
          // Ids that the file only mentions are replaced too, so the copy shares nothing with its original.
          const objectIds = new Set([
            ...contents.objectIds,
            ...contents.containerIds,
            ...(await repository.listAllObjectIds(contents.universe.id)),
          ]);
          const universe = await copyUniverse(
            transaction,
            {
              ...contents,
              objectCount,
              objectIds: [...objectIds],
              forEachPage: visitPage =>
                visitPages(file, links, tracker, visitPage),
            },
            name,
          );
          const droppedDependencyCount = contents.hasDependencyCycle
            ? await dropCyclicDependencies(
                transaction,
                await repository.listAllObjectIds(universe.id),
              )
            : 0;
          return { universe, droppedDependencyCount };
        });
      },
    );
  }

  private async createPlan(
    file: BackupFile,
    options: OperationOptions,
  ): Promise<RestorePlan> {
    const contents = await this.readContents(file, options);
    const images = file.images.filter(image =>
      contents.assetKeys.has(image.assetKey),
    );
    const availableKeys = new Set(await this.assetService.listStoredKeys());
    const tracker = new ProgressTracker(this.clock, options);
    tracker.setTotalCount(images.length);
    for (const image of images) {
      await validateImage(image);
      availableKeys.add(image.assetKey);
      await tracker.completeStep();
    }
    const links = await this.dataStore.runRead(sql =>
      listResolvedLinks(sql, contents),
    );
    return {
      file,
      contents,
      images,
      missingImageCount: [...contents.assetKeys].filter(
        key => !availableKeys.has(key),
      ).length,
      unresolvedLinkCount: contents.links.length - links.length,
    };
  }

  private async readContents(
    file: BackupFile,
    options: OperationOptions,
  ): Promise<FileContents> {
    const validator = new FileValidator();
    const tracker = new ProgressTracker(this.clock, options);
    tracker.setTotalCount(PERCENT_TOTAL);
    let previousPercent = 0;
    const root = await file.readJson(async (element, fraction) => {
      validator.addElement(element);
      const percent = Math.floor(fraction * PERCENT_TOTAL);
      await tracker.completeStep(percent - previousPercent);
      previousPercent = percent;
    });
    return validator.finishFile(root);
  }
}
