import { currentUniversePreference } from '../../src/models/preferences';
import type { Services } from '../../src/services/createServices';
import type { WriteTransaction } from '../../src/services/objects/WriteTransaction';
import { addAutomations } from './automations';
import { addCalendars } from './calendars';
import { addChecklists } from './checklists';
import { addClients } from './clients';
import { addContainers } from './containers';
import { addDiagrams } from './diagrams';
import { addDrawings } from './drawings';
import { addHierarchies } from './hierarchies';
import { addImages } from './images';
import { addKeyValues } from './keyValues';
import { addLayouts } from './layouts';
import { addLinks } from './links';
import { addNotes } from './notes';
import { addPlaces } from './places';
import { addRecords } from './records';
import { SampleWriter, type SampleIds } from './SampleWriter';
import { addSavedQueries } from './savedQueries';
import { addScores } from './scores';
import { addTables } from './tables';
import { addTasks } from './tasks';
import { addTimelines } from './timelines';
import { addTimelogs } from './timelogs';

/** An area may refer to the objects of the areas before it. */
const AREA_LOADERS = [
  addClients,
  addTasks,
  addChecklists,
  addRecords,
  addTables,
  addNotes,
  addContainers,
  addImages,
  addPlaces,
  addCalendars,
  addTimelogs,
  addTimelines,
  addScores,
  addKeyValues,
  addHierarchies,
  addDiagrams,
  addDrawings,
  addLayouts,
  addAutomations,
  addLinks,
  addSavedQueries,
];

async function addUniverses(
  transaction: WriteTransaction,
): Promise<SampleIds['universeIds']> {
  const names = ['Studio', 'Japan trip', 'Piano practice'];
  const [studio, japanTrip, pianoPractice] = await transaction.saveUniverses(
    names.map((name, index) => ({
      ...transaction.createBaseRecord(),
      // Universes are listed by `createdAt`, so equal values would give a random order.
      createdAt: transaction.currentTime - names.length + index,
      name,
      hideUnusedTypes: false,
    })),
  );
  await transaction.savePreference(currentUniversePreference, studio.id);
  return {
    Studio: studio.id,
    'Japan trip': japanTrip.id,
    'Piano practice': pianoPractice.id,
  };
}

/** Adds three universes, all or nothing. They fit the free limits of an empty database. */
export function loadSampleData({
  assetService,
  dataStore,
}: Services): Promise<SampleIds> {
  return assetService.runWithNewAssets(storeImage =>
    dataStore.runWrite(async transaction => {
      const writer = new SampleWriter(
        transaction,
        await addUniverses(transaction),
        storeImage,
      );
      for (const loadArea of AREA_LOADERS) {
        await loadArea(writer);
      }
      return writer.ids;
    }),
  );
}
