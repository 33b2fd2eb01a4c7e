import { z } from 'zod';
import { convertToLocalDate, isDateText } from '../dates';
import type { BodySummary } from '../records';
import { createExcerpt } from '../text';
import { formatListDate, formatListItem } from './markdownList';
import type { ObjectTypeDefinition, TitlesById } from './ObjectTypeDefinition';

const timelineEntrySchema = z.object({
  id: z.string(),
  /** A calendar day or an instant. */
  date: z.string().refine(isDateText),
  title: z.string(),
  text: z.string(),
  objectId: z.string().nullable(),
});

const timelineBodySchema = z.object({
  entries: z.array(timelineEntrySchema),
  order: z.enum(['newest', 'oldest']),
});

export type TimelineEntry = z.infer<typeof timelineEntrySchema>;
export type TimelineBody = z.infer<typeof timelineBodySchema>;

export function hasEntryText({ title, text }: TimelineEntry): boolean {
  return title !== '' || text !== '';
}

/** An entry that holds only a deleted object stays in the body, and returns when the object is restored. */
export function isEntryVisible(
  entry: TimelineEntry,
  liveMembersById: ReadonlyMap<string, unknown> | undefined,
): boolean {
  return (
    hasEntryText(entry) ||
    (entry.objectId !== null && Boolean(liveMembersById?.has(entry.objectId)))
  );
}

/** A calendar day counts as its first moment. Of two entries with one date, the one added later is newer. */
export function listOrderedEntries(body: TimelineBody): TimelineEntry[] {
  const entries = body.entries
    .map(entry => ({ entry, time: convertToLocalDate(entry.date).getTime() }))
    .sort((left, right) => left.time - right.time)
    .map(({ entry }) => entry);
  return body.order === 'newest' ? entries.reverse() : entries;
}

export function listEntryObjectIds(
  entries: readonly TimelineEntry[],
): string[] {
  return [...new Set(entries.flatMap(entry => entry.objectId ?? []))];
}

/** The newest text. A count derived from the body would include the entries of deleted objects. */
function getSummary({ entries }: TimelineBody): BodySummary {
  const entry = listOrderedEntries({ entries, order: 'newest' }).find(
    hasEntryText,
  );
  return entry ? { excerpt: createExcerpt(entry.title || entry.text) } : {};
}

function convertToMarkdown(
  body: TimelineBody,
  titlesById?: TitlesById,
): string {
  return listOrderedEntries(body)
    .filter(entry => isEntryVisible(entry, titlesById))
    .map(({ date, title, text, objectId }) => {
      const lines = [title, text, objectId && titlesById?.get(objectId)];
      return formatListItem(
        `${formatListDate(date)}: ${lines.filter(Boolean).join('\n')}`,
      );
    })
    .join('\n');
}

export const timelineType: ObjectTypeDefinition<TimelineBody> = {
  group: 'time',
  icon: 'timeline-outline',
  fields: [],
  isContainer: true,
  bodySchema: timelineBodySchema,
  createBody: () => ({ entries: [], order: 'newest' }),
  getSearchText: body =>
    body.entries.flatMap(({ title, text }) => [title, text]).join('\n'),
  getSummary,
  convertToMarkdown,
  remapDates: (body, mapDate) => ({
    ...body,
    entries: body.entries.map(entry => ({
      ...entry,
      date: mapDate(entry.date),
    })),
  }),
  getReferencedIds: body => listEntryObjectIds(body.entries),
  remapIds: (body, mapId) => ({
    ...body,
    entries: body.entries.map(entry => ({
      ...entry,
      objectId: entry.objectId && mapId(entry.objectId),
    })),
  }),
};
