import type { SqlExecutor } from '../../database/SqlExecutor';
import type { OperationOptions } from '../../models/operations';
import { LinkRepository } from '../../repositories/LinkRepository';
import { UniverseContentRepository } from '../../repositories/UniverseContentRepository';
import { readObjectPages, readUniverseDefinitions } from './universeContent';
import type { UniverseSource } from './universeCopy';
import { getVisibleUniverse } from './universeRecords';

/** A link belongs to the universe of the object that it starts from. */
export async function readUniverseSource(
  sql: SqlExecutor,
  universeId: string,
  options: OperationOptions,
): Promise<UniverseSource> {
  const repository = new UniverseContentRepository(sql);
  const universe = await getVisibleUniverse(sql, universeId);
  const filter = { universeId, deletedAt: null };
  const { objectCount, forEachObjectPage } = await readObjectPages(
    sql,
    filter,
    options,
  );

  return {
    ...(await readUniverseDefinitions(sql, filter)),
    objectCount,
    universe,
    // With the deleted objects' ids replaced too, restoring one does not attach it to a copy.
    objectIds: await repository.listAllObjectIds(universeId),
    forEachPage: visitPage =>
      forEachObjectPage(async storedObjects => {
        const objects = storedObjects.map(({ object }) => object);
        const links = await new LinkRepository(sql).listOutgoingLinks(
          objects.map(object => object.id),
        );
        await visitPage({ objects, links });
      }),
  };
}
