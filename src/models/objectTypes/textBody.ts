import { z } from 'zod';
import { createExcerpt } from '../text';
import type { BodyDefinition } from './ObjectTypeDefinition';

const textBodySchema = z.object({ text: z.string() });

export type TextBody = z.infer<typeof textBodySchema>;

/** Plain text: the whole of a text object, and the notes of an object with fields. */
export const textBodyDefinition: BodyDefinition<TextBody> = {
  bodySchema: textBodySchema,
  createBody: () => ({ text: '' }),
  getSearchText: body => body.text,
  getSummary: body => ({ excerpt: createExcerpt(body.text) }),
  convertToMarkdown: body => body.text,
};
