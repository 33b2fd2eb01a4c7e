import type { SqlExecutor } from '../../database/SqlExecutor';
import { FreeLimitError, type FreeLimitViolation } from '../../models/errors';
import { FREE_OBJECT_LIMIT, FREE_UNIVERSE_LIMIT } from '../../models/limits';
import { entitlementPreference } from '../../models/preferences';
import { PreferenceRepository } from '../../repositories/PreferenceRepository';
import { TypeCountRepository } from '../../repositories/TypeCountRepository';
import { UniverseRepository } from '../../repositories/UniverseRepository';

async function assertWithinLimit(
  sql: SqlExecutor,
  usage: FreeLimitViolation,
): Promise<void> {
  if (usage.requiredCount <= usage.limit) {
    return;
  }
  const entitlement = await new PreferenceRepository(sql).getValue(
    entitlementPreference,
  );
  if (entitlement === 'free') {
    throw new FreeLimitError(usage);
  }
}

/** Throws `FreeLimitError` unless `additionalCount` more universes are allowed. */
export async function assertUniverseCapacity(
  sql: SqlExecutor,
  additionalCount: number,
): Promise<void> {
  const universes = await new UniverseRepository(sql).listVisibleUniverses();
  await assertWithinLimit(sql, {
    resource: 'universes',
    requiredCount: universes.length + additionalCount,
    limit: FREE_UNIVERSE_LIMIT,
  });
}

/** Throws `FreeLimitError` unless `additionalCount` more objects are allowed in the universe. */
export async function assertObjectCapacity(
  sql: SqlExecutor,
  universeId: string,
  additionalCount: number,
): Promise<void> {
  const objectCount = await new TypeCountRepository(sql).countObjects(
    universeId,
  );
  await assertWithinLimit(sql, {
    resource: 'objects',
    requiredCount: objectCount + additionalCount,
    limit: FREE_OBJECT_LIMIT,
  });
}
