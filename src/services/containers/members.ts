import type { FieldValues } from '../../models/fields';
import type { DataObject } from '../../models/records';
import { buildObject } from '../objects/recordFactory';
import type { WriteTransaction } from '../objects/WriteTransaction';

export type MemberSource =
  | { kind: 'new'; typeId: string; title: string; fields?: FieldValues }
  | { kind: 'existing'; objectIds: readonly string[] };

export type InsertMembers<Body> = (body: Body, memberIds: string[]) => Body;

/** Creates a new member in the container's universe. A container is never its own member. */
export async function resolveMemberIds(
  transaction: WriteTransaction,
  container: DataObject,
  source: MemberSource,
): Promise<string[]> {
  if (source.kind === 'existing') {
    return source.objectIds.filter(id => id !== container.id);
  }
  const [member] = await transaction.saveObjects([
    buildObject(transaction.createBaseRecord(), {
      ...source,
      universeId: container.universeId,
    }),
  ]);
  return [member.id];
}

/** Returns the ids of the added members. */
export async function addMembers<Body>(
  transaction: WriteTransaction,
  container: DataObject<Body>,
  source: MemberSource,
  insertMembers: InsertMembers<Body>,
): Promise<string[]> {
  const memberIds = await resolveMemberIds(transaction, container, source);
  await transaction.saveObjects([
    { ...container, body: insertMembers(container.body, memberIds) },
  ]);
  return memberIds;
}
