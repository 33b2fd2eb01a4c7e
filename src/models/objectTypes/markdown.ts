import { markdownBodyDefinition, type MarkdownBody } from './markdownBody';
import type { ObjectTypeDefinition } from './ObjectTypeDefinition';

export const markdownType: ObjectTypeDefinition<MarkdownBody> = {
  ...markdownBodyDefinition,
  group: 'write',
  icon: 'language-markdown-outline',
  fields: [],
};
