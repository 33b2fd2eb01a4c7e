import { z } from 'zod';
import { formatListItem } from './markdownList';
import type { ObjectTypeDefinition } from './ObjectTypeDefinition';

const pairSchema = z.object({
  id: z.string(),
  key: z.string(),
  value: z.string(),
});

// A merge can produce a duplicate key. The schema accepts it, so that neither value is lost.
const keyValueBodySchema = z.object({ pairs: z.array(pairSchema) });

export type Pair = z.infer<typeof pairSchema>;
export type KeyValueBody = z.infer<typeof keyValueBodySchema>;

function formatPair({ key, value }: Pair): string {
  return `${key}: ${value}`;
}

export const keyValueType: ObjectTypeDefinition<KeyValueBody> = {
  group: 'data',
  icon: 'key-outline',
  fields: [],
  bodySchema: keyValueBodySchema,
  createBody: () => ({ pairs: [] }),
  getSearchText: body => body.pairs.map(formatPair).join('\n'),
  getSummary: body => ({ itemCount: body.pairs.length }),
  convertToMarkdown: body =>
    body.pairs.map(formatPair).map(formatListItem).join('\n'),
};
