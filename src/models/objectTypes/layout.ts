import { z } from 'zod';
import { createExcerpt } from '../text';
import { formatListItem } from './markdownList';
import { listMemberLines } from './memberLines';
import type { ObjectTypeDefinition, TitlesById } from './ObjectTypeDefinition';

export const LAYOUT_TEXT_STYLES = ['heading', 'body', 'sticky'] as const;

const baseItemSchema = z.object({
  id: z.string(),
  x: z.number(),
  y: z.number(),
  w: z.number().positive(),
  h: z.number().positive(),
});

const layoutItemSchema = z.discriminatedUnion('kind', [
  baseItemSchema.extend({ kind: z.literal('object'), objId: z.string() }),
  baseItemSchema.extend({
    kind: z.literal('text'),
    text: z.string(),
    style: z.enum(LAYOUT_TEXT_STYLES),
  }),
]);

const layoutBodySchema = z.object({
  /** Later items are on top. */
  items: z.array(layoutItemSchema),
});

export type LayoutBody = z.infer<typeof layoutBodySchema>;
export type LayoutItem = z.infer<typeof layoutItemSchema>;
export type TextItem = Extract<LayoutItem, { kind: 'text' }>;

export function listLayoutMemberIds(items: readonly LayoutItem[]): string[] {
  return items.flatMap(item => (item.kind === 'object' ? item.objId : []));
}

/** Omits the cards of deleted and missing objects. */
export function listLiveItems(
  items: readonly LayoutItem[],
  membersById: ReadonlyMap<string, unknown>,
): LayoutItem[] {
  return items.filter(
    item => item.kind === 'text' || membersById.has(item.objId),
  );
}

function sortInReadingOrder({ items }: LayoutBody): LayoutItem[] {
  return [...items].sort((left, right) => left.y - right.y || left.x - right.x);
}

function listTexts(body: LayoutBody): string[] {
  return sortInReadingOrder(body).flatMap(item =>
    item.kind === 'text' ? item.text : [],
  );
}

function convertToMarkdown(body: LayoutBody, titlesById?: TitlesById): string {
  return sortInReadingOrder(body)
    .flatMap(item =>
      item.kind === 'text'
        ? formatListItem(item.text)
        : listMemberLines([item.objId], titlesById),
    )
    .join('\n');
}

export const layoutType: ObjectTypeDefinition<LayoutBody> = {
  group: 'arrange',
  icon: 'view-dashboard-outline',
  fields: [],
  bodySchema: layoutBodySchema,
  isContainer: true,
  createBody: () => ({ items: [] }),
  getSearchText: body => listTexts(body).join('\n'),
  getSummary: body => ({ excerpt: createExcerpt(listTexts(body).join(', ')) }),
  convertToMarkdown,
  getReferencedIds: body => listLayoutMemberIds(body.items),
  remapIds: (body, mapId) => ({
    items: body.items.map(item =>
      item.kind === 'object' ? { ...item, objId: mapId(item.objId) } : item,
    ),
  }),
};
