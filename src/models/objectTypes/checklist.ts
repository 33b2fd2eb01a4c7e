import { z } from 'zod';
import type { ObjectTypeDefinition } from './ObjectTypeDefinition';

const checklistItemSchema = z.object({
  id: z.string(),
  text: z.string(),
  done: z.boolean(),
  order: z.number(),
});

const checklistBodySchema = z.object({ items: z.array(checklistItemSchema) });

export type ChecklistItem = z.infer<typeof checklistItemSchema>;
export type ChecklistBody = z.infer<typeof checklistBodySchema>;

export function listOrderedItems(body: ChecklistBody): ChecklistItem[] {
  return [...body.items].sort((left, right) => left.order - right.order);
}

/** An item without text is a row that awaits typing. It is neither counted nor exported. */
function hasText(item: ChecklistItem): boolean {
  return item.text !== '';
}

export function getProgress(body: ChecklistBody): {
  itemCount: number;
  doneCount: number;
} {
  const items = body.items.filter(hasText);
  return {
    itemCount: items.length,
    doneCount: items.filter(item => item.done).length,
  };
}

export const checklistType: ObjectTypeDefinition<ChecklistBody> = {
  group: 'plan',
  icon: 'format-list-checks',
  fields: [],
  bodySchema: checklistBodySchema,
  createBody: () => ({ items: [] }),
  getSearchText: body => body.items.map(item => item.text).join('\n'),
  getSummary: getProgress,
  convertToMarkdown: body =>
    listOrderedItems(body)
      .filter(hasText)
      .map(item => `- [${item.done ? 'x' : ' '}] ${item.text}`)
      .join('\n'),
};
