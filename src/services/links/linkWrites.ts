import { RecordNotFoundError } from '../../models/errors';
import {
  createLinkId,
  DEPENDENCY_KIND,
  MAX_LINK_KIND_LENGTH,
  normalizeLinkKind,
  type LinkSource,
} from '../../models/links';
import type { Link } from '../../models/records';
import { countCharacters } from '../../models/text';
import { LinkRepository } from '../../repositories/LinkRepository';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import { createBaseRecord } from '../objects/recordFactory';
import type { WriteTransaction } from '../objects/WriteTransaction';
import {
  DependencyCycleError,
  DuplicateLinkError,
  LinkKindLengthError,
  SelfLinkError,
} from './linkErrors';

export function validateLinkKind(input: string): string {
  const kind = normalizeLinkKind(input);
  const length = countCharacters(kind);
  if (length === 0 || length > MAX_LINK_KIND_LENGTH) {
    throw new LinkKindLengthError(length);
  }
  return kind;
}

async function assertObjectsAreLive(
  transaction: WriteTransaction,
  objectIds: readonly string[],
): Promise<void> {
  const repository = new ObjectRepository(transaction.sql);
  const headersById = await repository.readLiveHeadersById(objectIds);
  for (const objectId of objectIds) {
    if (!headersById.has(objectId)) {
      throw new RecordNotFoundError('object', objectId);
    }
  }
}

/** Throws `SelfLinkError`, `DuplicateLinkError` or `DependencyCycleError` when the link breaks a rule. */
export async function createLink(
  transaction: WriteTransaction,
  fromId: string,
  toId: string,
  kindInput: string,
): Promise<Link> {
  if (fromId === toId) {
    throw new SelfLinkError(fromId);
  }
  const kind = validateLinkKind(kindInput);
  await assertObjectsAreLive(transaction, [fromId, toId]);

  const repository = new LinkRepository(transaction.sql);
  const linkId = createLinkId(fromId, toId, kind);
  const storedLink = await repository.findById(linkId);
  if (storedLink?.deletedAt === null) {
    throw new DuplicateLinkError(linkId);
  }
  if (
    kind === DEPENDENCY_KIND &&
    (await repository.hasDependencyPath(toId, fromId))
  ) {
    throw new DependencyCycleError(fromId, toId);
  }

  const baseRecord = createBaseRecord(linkId, transaction.currentTime);
  const [link] = await transaction.saveLinks([
    { ...baseRecord, fromId, toId, kind },
  ]);
  return link;
}

/** Sync can delete the source while its new target is being typed, which must still be stored. */
export async function createLinkIfSourceIsLive(
  transaction: WriteTransaction,
  { fromId, kind }: LinkSource,
  toId: string,
): Promise<void> {
  const repository = new ObjectRepository(transaction.sql);
  const [source] = await repository.findHeadersByIds([fromId]);
  if (source?.deletedAt === null) {
    await createLink(transaction, fromId, toId, kind);
  }
}

/** Returns the deleted link. Throws `RecordNotFoundError` when it is missing or already deleted. */
export async function deleteLink(
  transaction: WriteTransaction,
  linkId: string,
): Promise<Link> {
  const link = await new LinkRepository(transaction.sql).findById(linkId);
  if (link === null || link.deletedAt !== null) {
    throw new RecordNotFoundError('link', linkId);
  }
  const [deletedLink] = await transaction.saveLinks([
    { ...link, deletedAt: transaction.currentTime },
  ]);
  return deletedLink;
}

/** The kind is part of a link's id, so the returned link replaces the one with `linkId`. */
export async function changeLinkKind(
  transaction: WriteTransaction,
  linkId: string,
  kind: string,
): Promise<Link> {
  const { fromId, toId } = await deleteLink(transaction, linkId);
  return createLink(transaction, fromId, toId, kind);
}
