import { textBodyDefinition, type TextBody } from './textBody';
import type { ObjectTypeDefinition } from './ObjectTypeDefinition';

export const textType: ObjectTypeDefinition<TextBody> = {
  ...textBodyDefinition,
  group: 'write',
  icon: 'text',
  fields: [],
};
