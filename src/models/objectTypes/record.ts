import { textBodyDefinition, type TextBody } from './textBody';
import type { ObjectTypeDefinition } from './ObjectTypeDefinition';

export const recordType: ObjectTypeDefinition<TextBody> = {
  ...textBodyDefinition,
  group: 'data',
  icon: 'card-text-outline',
  fields: [],
};
