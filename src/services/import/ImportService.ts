import { NIL as EMPTY_UNIVERSE_ID } from 'uuid';
import type { SqlExecutor } from '../../database/SqlExecutor';
import type { DirectoryReference } from '../../models/directories';
import type { ImageValue, LinkValue } from '../../models/fields';
import type { OperationOptions } from '../../models/operations';
import type { Universe } from '../../models/records';
import type { PickedDocument } from '../../platform/DocumentPicker';
import type { Platform } from '../../platform/Platform';
import { ObjectTitleRepository } from '../../repositories/ObjectTitleRepository';
import type { AssetService } from '../assets/AssetService';
import type { DataStore } from '../objects/DataStore';
import {
  assertObjectCapacity,
  assertUniverseCapacity,
} from '../objects/freeLimits';
import type { WriteTransaction } from '../objects/WriteTransaction';
import {
  createUniverse,
  getVisibleUniverse,
} from '../universes/universeRecords';
import { createImportPlan } from './createImportPlan';
import type {
  ImportFile,
  ImportPlan,
  LinkResolver,
  PlannedTable,
  TablePreview,
} from './ImportPlan';
import { ImportWriter } from './ImportWriter';
import { LinkTargetIndex } from './LinkTargetIndex';
import { listDirectoryFiles } from './listDirectoryFiles';
import { listDocumentFiles } from './listDocumentFiles';
import { assertQuestionsAnswered, countObjects } from './planSummary';
import { ProgressTracker } from './ProgressTracker';
import { readTablePreview } from './tables/planTable';
import { saveTable } from './tables/saveTable';

export type ImportDestination =
  | { universeId: string }
  | { newUniverseName: string };

type ImportPlatform = Pick<
  Platform,
  'clock' | 'deviceLocale' | 'externalStorage'
>;

type TargetIndex = LinkTargetIndex<LinkValue | ImageValue>;

async function assertCapacity(
  sql: SqlExecutor,
  destination: ImportDestination,
  objectCount: number,
): Promise<void> {
  if ('universeId' in destination) {
    await assertObjectCapacity(sql, destination.universeId, objectCount);
  } else {
    await assertObjectCapacity(sql, EMPTY_UNIVERSE_ID, objectCount);
    await assertUniverseCapacity(sql, 1);
  }
}

function resolveDestination(
  transaction: WriteTransaction,
  destination: ImportDestination,
): Promise<Universe> {
  return 'universeId' in destination
    ? getVisibleUniverse(transaction.sql, destination.universeId)
    : createUniverse(transaction, destination.newUniverseName);
}

async function savePlannedObjects(
  transaction: WriteTransaction,
  universeId: string,
  { objects, tables }: ImportPlan,
  targets: TargetIndex,
  tracker: ProgressTracker,
): Promise<void> {
  const writer = new ImportWriter(transaction, universeId);
  const rowPages = tables
    .flatMap(table => table.rowPages)
    .filter(page => page !== null);
  for (const object of objects.concat(rowPages)) {
    const value = { objectId: writer.getObjectId(object) };
    targets.addPath(object.path, value);
    object.aliases.forEach(alias => targets.addAlias(alias, value));
  }
  for (const table of tables) {
    for (const path of [table.file.path, ...table.viewPaths]) {
      targets.addPath(path, { objectId: writer.getObjectId(table) });
    }
  }
  // A name that none of the files has may be a note from an earlier import.
  const storedNotes = await new ObjectTitleRepository(
    transaction.sql,
  ).listTitles(universeId, 'markdown');
  storedNotes.forEach(note =>
    targets.addAlias(note.title, { objectId: note.id }),
  );

  function createResolver(sourcePath: string): LinkResolver {
    return link => targets.findTarget(link, sourcePath);
  }

  for (const object of objects) {
    const content = await object.readContent(createResolver(object.path));
    await writer.addObject(writer.getObjectId(object), content);
    await tracker.completeStep();
  }
  for (const table of tables) {
    await saveTable(writer, table, createResolver, tracker);
  }
  await writer.saveRemainingRecords();
}

export class ImportService {
  private readonly dataStore: DataStore;
  private readonly assetService: AssetService;
  private readonly platform: ImportPlatform;

  constructor(
    dataStore: DataStore,
    assetService: AssetService,
    platform: ImportPlatform,
  ) {
    this.dataStore = dataStore;
    this.assetService = assetService;
    this.platform = platform;
  }

  /** `documents` must stay readable until the plan has run. */
  async planImport(
    documents: readonly PickedDocument[],
    options: OperationOptions = {},
  ): Promise<ImportPlan> {
    return this.planFiles(await listDocumentFiles(documents), options);
  }

  async planDirectoryImport(
    reference: DirectoryReference,
    options: OperationOptions = {},
  ): Promise<ImportPlan> {
    const files = await listDirectoryFiles(
      reference.name,
      this.platform.externalStorage.openDirectory(reference),
      this.createTracker(options),
    );
    return this.planFiles(files, options);
  }

  /** Reads the table's file again, with its current `choices`. */
  previewTable(
    table: PlannedTable,
    options: OperationOptions = {},
  ): Promise<TablePreview> {
    return readTablePreview(table, this.createTracker(options));
  }

  /** Stores all of the plan's objects and images, or none. Resolves to the universe that holds them. */
  async runImport(
    plan: ImportPlan,
    destination: ImportDestination,
    options: OperationOptions = {},
  ): Promise<Universe> {
    assertQuestionsAnswered(plan);
    const objectCount = countObjects(plan);
    // The commit checks the limits too, but only after all the work.
    await this.dataStore.runRead(sql =>
      assertCapacity(sql, destination, objectCount),
    );
    const tracker = this.createTracker(options);
    tracker.setTotalCount(plan.images.length + objectCount);

    return this.assetService.runWithNewAssets(async storeImage => {
      const targets: TargetIndex = new LinkTargetIndex();
      for (const image of plan.images) {
        const assetKey = await storeImage(await image.readBytes());
        targets.addPath(image.path, { assetKey });
        await tracker.completeStep();
      }
      return this.dataStore.runWrite(async transaction => {
        const universe = await resolveDestination(transaction, destination);
        await savePlannedObjects(
          transaction,
          universe.id,
          plan,
          targets,
          tracker,
        );
        return universe;
      });
    });
  }

  private planFiles(
    files: readonly ImportFile[],
    options: OperationOptions,
  ): Promise<ImportPlan> {
    return createImportPlan(
      files,
      this.platform.deviceLocale.getLanguageTag(),
      this.createTracker(options),
    );
  }

  private createTracker(options: OperationOptions): ProgressTracker {
    return new ProgressTracker(this.platform.clock, options);
  }
}
