import { listAssetKeys } from '../../models/objectAssets';
import type { BaseRecord, Link } from '../../models/records';
import {
  UNIVERSE_FORMAT,
  UNIVERSE_FORMAT_VERSION,
  type RecordListName,
} from '../../models/universeFile';
import type { ProgressTracker } from '../import/ProgressTracker';
import type { UniverseSource } from '../universes/universeCopy';

function formatTime(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}

function formatRecord(record: BaseRecord): string {
  return JSON.stringify({
    ...record,
    createdAt: formatTime(record.createdAt),
    updatedAt: formatTime(record.updatedAt),
  });
}

/** Writes one record a line. Resolves to the keys of the images that the objects use. */
export async function writeUniverseJson(
  source: UniverseSource,
  writeText: (text: string) => Promise<void>,
  tracker: ProgressTracker,
): Promise<Set<string>> {
  const assetKeys = new Set<string>();
  const linkPages: (readonly Link[])[] = [];
  let separator = '';

  async function writeRecords(
    records: readonly BaseRecord[],
    stepCount: number,
  ): Promise<void> {
    for (const record of records) {
      await writeText(`${separator}\n    ${formatRecord(record)}`);
      separator = ',';
      await tracker.completeStep(stepCount);
    }
  }

  async function writeList(
    name: RecordListName,
    writeElements: () => Promise<void>,
  ): Promise<void> {
    separator = '';
    await writeText(`,\n  "${name}": [`);
    await writeElements();
    await writeText('\n  ]');
  }

  /** Progress counts objects only. */
  function writeUncountedList(
    name: RecordListName,
    records: readonly BaseRecord[],
  ): Promise<void> {
    return writeList(name, () => writeRecords(records, 0));
  }

  tracker.setTotalCount(source.objectCount);
  await writeText(`{\n  "format": "${UNIVERSE_FORMAT}"`);
  await writeText(`,\n  "formatVersion": ${UNIVERSE_FORMAT_VERSION}`);
  await writeText(`,\n  "universe": ${formatRecord(source.universe)}`);
  await writeUncountedList(
    'objectTypes',
    source.customTypes.map(type => ({ ...type, builtIn: false })),
  );
  await writeList('objects', () =>
    source.forEachPage(({ objects, links }) => {
      objects.flatMap(listAssetKeys).forEach(key => assetKeys.add(key));
      linkPages.push(links);
      return writeRecords(objects, 1);
    }),
  );
  await writeUncountedList('links', linkPages.flat());
  await writeUncountedList(
    'automations',
    source.automations.map(automation => ({
      ...automation,
      snoozeUntil: formatTime(automation.snoozeUntil),
    })),
  );
  await writeUncountedList('savedQueries', source.savedQueries);
  await writeText('\n}\n');
  return assetKeys;
}
