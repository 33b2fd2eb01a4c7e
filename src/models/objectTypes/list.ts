import { z } from 'zod';
import { listMemberLines } from './memberLines';
import type { ObjectTypeDefinition } from './ObjectTypeDefinition';

const listBodySchema = z.object({ itemIds: z.array(z.string()) });

export type ListBody = z.infer<typeof listBodySchema>;

export const listType: ObjectTypeDefinition<ListBody> = {
  group: 'plan',
  icon: 'format-list-bulleted',
  fields: [],
  bodySchema: listBodySchema,
  isContainer: true,
  createBody: () => ({ itemIds: [] }),
  getSearchText: () => '',
  // A count derived from the body would include deleted members.
  getSummary: () => ({}),
  convertToMarkdown: (body, titlesById) =>
    listMemberLines(body.itemIds, titlesById).join('\n'),
  getReferencedIds: body => body.itemIds,
  remapIds: (body, mapId) => ({ itemIds: body.itemIds.map(id => mapId(id)) }),
};
