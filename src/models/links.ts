import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';
import type { IdMapper } from './objectTypes/ObjectTypeDefinition';
import type { Link, ObjectHeader } from './records';
import { removeNulCharacters } from './text';

/** `parent` and `child` say what the target is to the source. Any other string is a custom kind. */
export const BUILT_IN_LINK_KINDS = [
  'reference',
  'parent',
  'child',
  'peer',
  'depends-on',
] as const;

export type BuiltInLinkKind = (typeof BUILT_IN_LINK_KINDS)[number];

export const DEPENDENCY_KIND: BuiltInLinkKind = 'depends-on';
export const MAX_LINK_KIND_LENGTH = 40;

// Stored link ids derive from this value, so it must never change.
const LINK_ID_NAMESPACE = parseUuid('6f1c2a54-8d3b-4e07-9a61-52c7be0d94f3');

/** Seen from one object: its links are outgoing, and its backlinks are incoming. */
export type RelationDirection = 'outgoing' | 'incoming';

/** The attributes that a list of relations or a graph shows of an object. */
export type RelatedObject = Pick<
  ObjectHeader,
  'id' | 'title' | 'typeId' | 'universeId' | 'containerId'
>;

/** A link or a mention between one object and another live object. */
export interface Relation {
  /** Unique among one object's relations in one direction. It is not a link's id. */
  id: string;
  direction: RelationDirection;
  /** Only `link` is a record. The others derive from an object's fields, body or `containerId`. */
  origin: 'link' | 'container' | 'field' | 'body';
  /** The link's kind or the field's key. Empty for the other origins. */
  name: string;
  /** The object at the other end. */
  object: RelatedObject;
  /** Null until the universe of `object` has synced. */
  universeName: string | null;
}

export function isBuiltInLinkKind(kind: string): kind is BuiltInLinkKind {
  return BUILT_IN_LINK_KINDS.some(builtInKind => builtInKind === kind);
}

/** A custom kind that spells a built-in one, such as "Depends on", becomes it and follows its rules. */
export function normalizeLinkKind(input: string): string {
  const kind = removeNulCharacters(input)
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
  const slug = kind.toLowerCase().replaceAll(' ', '-');
  return isBuiltInLinkKind(slug) ? slug : kind;
}

/** The id is deterministic, so the same link made on two devices is one record. */
export function createLinkId(
  fromId: string,
  toId: string,
  kind: string,
): string {
  return createUuidV5(JSON.stringify([fromId, toId, kind]), LINK_ID_NAMESPACE);
}

export function remapLinkIds(link: Link, mapId: IdMapper): Link {
  const fromId = mapId(link.fromId);
  const toId = mapId(link.toId);
  return { ...link, id: createLinkId(fromId, toId, link.kind), fromId, toId };
}

/** The start of a link whose target is not stored yet. */
export interface LinkSource {
  fromId: string;
  kind: string;
}
