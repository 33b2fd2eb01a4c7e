import { remapLinkIds } from '../../models/links';
import { remapObjectIds } from '../../models/objectReferences';
import type { DataObject } from '../../models/records';
import { ContainerRepository } from '../../repositories/ContainerRepository';
import { LinkRepository } from '../../repositories/LinkRepository';
import type { WriteTransaction } from '../objects/WriteTransaction';

/** Copies the object, the objects that it contains and their outgoing links. Backlinks stay with the originals. */
export async function duplicateObject(
  transaction: WriteTransaction,
  objectId: string,
  title: string,
): Promise<DataObject> {
  const { sql, currentTime: createdAt } = transaction;
  const sources = [
    { ...(await transaction.getLiveObject(objectId)), title },
    ...(await new ContainerRepository(sql).listContainedObjects(objectId)),
  ];
  const newIds = new Map(sources.map(({ id }) => [id, transaction.createId()]));
  const mapId = (id: string): string => newIds.get(id) ?? id;
  const links = await new LinkRepository(sql).listOutgoingLinks([
    ...newIds.keys(),
  ]);

  const [copy] = await transaction.saveObjects(
    sources.map(source => ({
      ...remapObjectIds(source, mapId),
      createdAt,
      isPinned: false,
    })),
  );
  await transaction.saveLinks(
    links.map(link => ({ ...remapLinkIds(link, mapId), createdAt })),
  );
  return copy;
}
