import type { SqlExecutor } from '../../database/SqlExecutor';
import type { OperationOptions } from '../../models/operations';
import { LinkRepository } from '../../repositories/LinkRepository';
import { UniverseContentRepository } from '../../repositories/UniverseContentRepository';
import { readUniverseContent } from './universeContent';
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
  const { forEachObjectPage, ...content } = await readUniverseContent(
    sql,
    { universeId, deletedAt: null },
    options,
  );

  return {
    ...content,
    universe,
    // With the deleted objects' ids replaced too, restoring one does not attach it to a copy.
    objectIds: await repository.listAllObjectIds(universeId),
    forEachPage: visitPage =>
      forEachObjectPage(async objects => {
        const linkIds = await repository.listOutgoingLinkIds(
          objects.map(object => object.id),
        );
        const links = await new LinkRepository(sql).findByIds(linkIds);
        await visitPage({ objects, links });
      }),
  };
}
