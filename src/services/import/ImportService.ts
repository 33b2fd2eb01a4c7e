import { NIL as EMPTY_UNIVERSE_ID } from 'uuid';
import type { SqlExecutor } from '../../database/SqlExecutor';
import { RecordNotFoundError } from '../../models/errors';
import type { ImageValue, LinkValue } from '../../models/fields';
import type { OperationOptions } from '../../models/operations';
import type { DataObject, Universe } from '../../models/records';
import type { Clock } from '../../platform/Clock';
import type { PickedDocument } from '../../platform/DocumentPicker';
import { ObjectTitleRepository } from '../../repositories/ObjectTitleRepository';
import { UniverseRepository } from '../../repositories/UniverseRepository';
import type { AssetService } from '../assets/AssetService';
import type { DataStore } from '../objects/DataStore';
import {
  assertObjectCapacity,
  assertUniverseCapacity,
} from '../objects/freeLimits';
import { buildObject } from '../objects/recordFactory';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { createUniverse } from '../universes/universeRecords';
import { createImportPlan } from './createImportPlan';
import type { ImportPlan, PlannedObject } from './ImportPlan';
import { LinkTargetIndex } from './LinkTargetIndex';
import { ProgressTracker } from './ProgressTracker';

/** In characters of JSON. It bounds the memory of a batch and the time that it blocks the screen. */
const BATCH_LENGTH = 100_000;

export type ImportDestination =
  | { universeId: string }
  | { newUniverseName: string };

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

async function resolveDestination(
  transaction: WriteTransaction,
  destination: ImportDestination,
): Promise<Universe> {
  if ('newUniverseName' in destination) {
    return createUniverse(transaction, destination.newUniverseName);
  }
  const universes = await new UniverseRepository(
    transaction.sql,
  ).listVisibleUniverses();
  const universe = universes.find(({ id }) => id === destination.universeId);
  if (universe === undefined) {
    throw new RecordNotFoundError('universe', destination.universeId);
  }
  return universe;
}

async function savePlannedObjects(
  transaction: WriteTransaction,
  universeId: string,
  objects: readonly PlannedObject[],
  targets: TargetIndex,
  tracker: ProgressTracker,
): Promise<void> {
  const baseRecords = objects.map(() => transaction.createBaseRecord());
  objects.forEach(({ path, aliases }, index) => {
    const value = { objectId: baseRecords[index].id };
    targets.addPath(path, value);
    aliases.forEach(alias => targets.addAlias(alias, value));
  });
  // A name that none of the files has may be a note from an earlier import.
  const storedNotes = await new ObjectTitleRepository(
    transaction.sql,
  ).listTitles(universeId, 'markdown');
  storedNotes.forEach(note =>
    targets.addAlias(note.title, { objectId: note.id }),
  );

  let batch: DataObject[] = [];
  let batchLength = 0;
  for (const [index, { path, readContent }] of objects.entries()) {
    const content = await readContent(link => targets.findTarget(link, path));
    const object = buildObject(baseRecords[index], { ...content, universeId });
    batch.push(object);
    batchLength += JSON.stringify(object).length;
    if (batchLength >= BATCH_LENGTH || index === objects.length - 1) {
      await transaction.saveObjects(batch);
      batch = [];
      batchLength = 0;
    }
    await tracker.completeStep();
  }
}

export class ImportService {
  private readonly dataStore: DataStore;
  private readonly assetService: AssetService;
  private readonly clock: Clock;

  constructor(dataStore: DataStore, assetService: AssetService, clock: Clock) {
    this.dataStore = dataStore;
    this.assetService = assetService;
    this.clock = clock;
  }

  /** `documents` must stay readable until the plan has run. */
  planImport(
    documents: readonly PickedDocument[],
    options: OperationOptions = {},
  ): Promise<ImportPlan> {
    return createImportPlan(
      documents,
      new ProgressTracker(this.clock, options),
    );
  }

  /** Stores all of the plan's objects and images, or none. Resolves to the universe that holds them. */
  async runImport(
    plan: ImportPlan,
    destination: ImportDestination,
    options: OperationOptions = {},
  ): Promise<Universe> {
    // The commit checks the limits too, but only after all the work.
    await this.dataStore.runRead(sql =>
      assertCapacity(sql, destination, plan.objects.length),
    );
    const tracker = new ProgressTracker(this.clock, options);
    tracker.setTotalCount(plan.images.length + plan.objects.length);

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
          plan.objects,
          targets,
          tracker,
        );
        return universe;
      });
    });
  }
}
