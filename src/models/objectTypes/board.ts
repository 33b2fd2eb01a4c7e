import { z } from 'zod';
import { createExcerpt } from '../text';
import { listMemberLines } from './memberLines';
import type { ObjectTypeDefinition } from './ObjectTypeDefinition';
import { TASK_STATUSES } from './task';

const boardColumnSchema = z.object({
  id: z.string(),
  name: z.string(),
  cardIds: z.array(z.string()),
  /** The status that a task receives when it arrives in the column. */
  status: z.enum(TASK_STATUSES).nullish(),
});

const boardBodySchema = z.object({
  columns: z.array(boardColumnSchema),
  /** The cards that were in Trash when the last column was deleted. The next column receives them. */
  unassignedCardIds: z.array(z.string()).optional(),
});

export type BoardColumn = z.infer<typeof boardColumnSchema>;
export type BoardBody = z.infer<typeof boardBodySchema>;

export function listCardIds(body: BoardBody): string[] {
  return body.columns.flatMap(column => column.cardIds);
}

/** A merge of two moves can store a card in two columns. It is read in the first. */
export function listColumns(body: BoardBody): BoardColumn[] {
  const remainingIds = new Set(listCardIds(body));
  return body.columns.map(column => ({
    ...column,
    cardIds: column.cardIds.filter(id => remainingIds.delete(id)),
  }));
}

export const boardType: ObjectTypeDefinition<BoardBody> = {
  group: 'plan',
  icon: 'view-column-outline',
  fields: [],
  bodySchema: boardBodySchema,
  isContainer: true,
  createBody: () => ({ columns: [] }),
  getSearchText: body => body.columns.map(column => column.name).join('\n'),
  getSummary: body => ({
    excerpt: createExcerpt(body.columns.map(column => column.name).join(', ')),
  }),
  convertToMarkdown: (body, titlesById) =>
    listColumns(body)
      .map(({ name, cardIds }) =>
        [`## ${name}`, ...listMemberLines(cardIds, titlesById)].join('\n'),
      )
      .join('\n\n'),
  getReferencedIds: listCardIds,
  remapIds: (body, mapId) => ({
    columns: body.columns.map(column => ({
      ...column,
      cardIds: column.cardIds.map(id => mapId(id)),
    })),
    ...(body.unassignedCardIds && {
      unassignedCardIds: body.unassignedCardIds.map(id => mapId(id)),
    }),
  }),
};
