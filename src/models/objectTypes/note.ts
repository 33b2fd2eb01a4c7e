import { markdownBodyDefinition, type MarkdownBody } from './markdownBody';
import type { ObjectTypeDefinition } from './ObjectTypeDefinition';

export const noteType: ObjectTypeDefinition<MarkdownBody> = {
  ...markdownBodyDefinition,
  group: 'write',
  icon: 'note-text-outline',
  fields: [],
};
