import type { z } from 'zod';
import type { EventRange } from '../eventRange';
import type { FieldDefinition, FieldValues } from '../fields';
import type { BodySummary, TypeColor } from '../records';

export const TYPE_GROUP_COLORS = {
  write: 'amber',
  plan: 'emerald',
  data: 'blue',
  time: 'orange',
  arrange: 'violet',
  create: 'pink',
  places: 'cyan',
} as const satisfies Record<string, TypeColor>;

export type TypeGroup = keyof typeof TYPE_GROUP_COLORS;

/** Returns the id that replaces `id` in a copy, or `id` itself when it was not copied. */
export type IdMapper = (id: string) => string;

/** Maps a calendar day to a calendar day, and an instant to an instant. */
export type DateMapper = (dateText: string) => string;

/** The titles of the live objects that a body refers to. */
export type TitlesById = ReadonlyMap<string, string>;

/** The object with `fromId` depends on the one with `toId`. */
export interface Dependency {
  fromId: string;
  toId: string;
}

/** Everything that storage, search, copying and export know about one kind of body. */
export interface BodyDefinition<Body = unknown> {
  bodySchema: z.ZodType<Body>;
  createBody(): Body;
  getSearchText(body: Body): string;
  getSummary(body: Body): BodySummary;
  convertToMarkdown(body: Body, titlesById?: TitlesById): string;
  /** Define this and `remapIds` when the body mentions other objects. */
  getReferencedIds?(body: Body): string[];
  remapIds?(body: Body, mapId: IdMapper): Body;
  /** Define this when the body holds dates, so that a template can move them to the day of use. */
  remapDates?(body: Body, mapDate: DateMapper): Body;
  /** The referenced objects are members: each shows a backlink, and the container lists no link. */
  isContainer?: boolean;
  /** The objects that have this one as their `containerId` are deleted and restored with it. */
  ownsContainedObjects?: boolean;
  /** The object can move to another universe alone, which clears its `containerId`. */
  canLeaveContainer?: boolean;
  /** Define this and `removeDependency` when the body has dependencies. They share the cycle check of links. */
  getDependencies?(body: Body): Dependency[];
  removeDependency?(body: Body, dependency: Dependency): Body;
  /** Define this when the body uses images. */
  getAssetKeys?(body: Body): string[];
}

/** The rules of a type whose fields have a meaning for the app. */
export interface FieldRules {
  /** Adds the values of a new object that depend on when it is created. */
  completeNewFields?(fields: FieldValues, currentTime: number): FieldValues;
  /** Throws a `UserFacingError` to reject a local write. */
  assertValidFields?(fields: FieldValues): void;
  /** The dates by which the object's container lists it. */
  getDateRange?(fields: FieldValues): EventRange | null;
  /** The date that the `reminder` field counts back from, or null for no reminder. */
  getReminderDate?(fields: FieldValues): string | null;
}

export interface ObjectTypeDefinition<Body = unknown>
  extends BodyDefinition<Body>,
    FieldRules {
  group: TypeGroup;
  /** A Material Design Icons name. */
  icon: string;
  fields: FieldDefinition[];
  defaultFieldValues?: FieldValues;
}
