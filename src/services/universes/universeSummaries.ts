import type { SqlExecutor } from '../../database/SqlExecutor';
import type { UniverseOverview, UniverseSummary } from '../../models/universes';
import { TypeCountRepository } from '../../repositories/TypeCountRepository';
import { UniverseContentRepository } from '../../repositories/UniverseContentRepository';
import { UniverseRepository } from '../../repositories/UniverseRepository';

const RECENT_OBJECT_COUNT = 3;

export async function listUniverseSummaries(
  sql: SqlExecutor,
): Promise<UniverseSummary[]> {
  const universes = await new UniverseRepository(sql).listWithUpdateTimes();
  const allCounts = await new TypeCountRepository(sql).listCounts();

  return universes.map(({ universe, lastUpdatedAt }) => {
    const counts = allCounts.filter(count => count.universeId === universe.id);
    return {
      ...universe,
      objectCount: counts.reduce((sum, count) => sum + count.objectCount, 0),
      typeCounts: Object.fromEntries(
        counts.map(count => [count.typeId, count.objectCount]),
      ),
      lastUpdatedAt,
    };
  });
}

export async function findUniverseOverview(
  sql: SqlExecutor,
  universeId: string,
): Promise<UniverseOverview | null> {
  const universes = await listUniverseSummaries(sql);
  const universe = universes.find(({ id }) => id === universeId);
  if (universe === undefined) {
    return null;
  }
  const repository = new UniverseContentRepository(sql);
  return {
    universe,
    pinnedObjects: await repository.listPinnedHeaders(universeId),
    recentObjects: await repository.listRecentHeaders(
      universeId,
      RECENT_OBJECT_COUNT,
    ),
  };
}
