import type { SqlExecutor } from '../../database/SqlExecutor';
import type { UniverseSummary } from '../../models/universes';
import { TypeCountRepository } from '../../repositories/TypeCountRepository';
import { UniverseRepository } from '../../repositories/UniverseRepository';

export async function listUniverseSummaries(
  sql: SqlExecutor,
): Promise<UniverseSummary[]> {
  const repository = new UniverseRepository(sql);
  const universes = await repository.listVisibleUniverses();
  const updateTimes = await repository.getLastUpdateTimes();
  const allCounts = await new TypeCountRepository(sql).listCounts();

  return universes.map(universe => {
    const counts = allCounts.filter(count => count.universeId === universe.id);
    return {
      ...universe,
      objectCount: counts.reduce((sum, count) => sum + count.objectCount, 0),
      typeCounts: Object.fromEntries(
        counts.map(count => [count.typeId, count.objectCount]),
      ),
      lastUpdatedAt: updateTimes[universe.id],
    };
  });
}
