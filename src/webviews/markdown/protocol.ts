import * as z from 'zod';
import { changeMessageSchema } from '../../models/ChangeExchange';
import type { PageProtocol } from '../channel';

/** The only URLs that a tap opens. */
export const OPENABLE_URL_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;

const formatSchema = z.enum([
  'heading',
  'subheading',
  'bold',
  'italic',
  'strikethrough',
  'code',
  'bulletList',
  'numberedList',
  'task',
  'quote',
]);

const commandSchema = z.union([
  formatSchema.exclude(['subheading']),
  z.enum(['indent', 'outdent']),
]);

const linkBindingSchema = z.object({
  target: z.string(),
  isDeleted: z.boolean(),
  /** Absent while the object loads, and when it is deleted. */
  object: z
    .object({ title: z.string(), iconCodePoint: z.number(), color: z.string() })
    .optional(),
});

const optionsSchema = z.object({
  mode: z.enum(['formatted', 'source', 'reading']),
  links: z.array(linkBindingSchema),
  images: z.array(z.object({ target: z.string(), assetKey: z.string() })),
  labels: z.record(
    z.enum([
      'text',
      'placeholder',
      'empty',
      'task',
      'deletedLink',
      'unboundLink',
      'missingImage',
      'remoteImage',
    ]),
    z.string(),
  ),
});

const hostMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('load'),
    text: z.string(),
    options: optionsSchema,
  }),
  z.object({ type: z.literal('setOptions'), options: optionsSchema }),
  changeMessageSchema,
  z.object({ type: z.literal('setFocus'), hasFocus: z.boolean() }),
  z.object({ type: z.literal('runCommand'), command: commandSchema }),
  z.object({ type: z.literal('insertLink'), target: z.string() }),
  z.object({ type: z.literal('find'), query: z.string() }),
  z.object({ type: z.literal('moveMatch'), step: z.number() }),
  z.object({
    type: z.literal('setImage'),
    assetKey: z.string(),
    dataUrl: z.string(),
  }),
]);

const pageMessageSchema = z.discriminatedUnion('type', [
  changeMessageSchema.extend({
    /** Consecutive changes of one group are one undo step. */
    undoGroup: z.enum(['text', 'link']).optional(),
  }),
  z.object({
    type: z.literal('applyUndoStep'),
    direction: z.enum(['undo', 'redo']),
  }),
  z.object({ type: z.literal('focusChanged'), hasFocus: z.boolean() }),
  z.object({
    type: z.literal('formatsChanged'),
    formats: z.array(formatSchema),
  }),
  z.object({
    type: z.literal('matchesChanged'),
    count: z.number(),
    index: z.number(),
  }),
  z.object({ type: z.literal('requestLink') }),
  z.object({ type: z.literal('requestImage'), assetKey: z.string() }),
  z.object({ type: z.literal('openLink'), target: z.string() }),
  z.object({
    type: z.literal('openUrl'),
    url: z.string().regex(OPENABLE_URL_PATTERN),
  }),
]);

export type Format = z.infer<typeof formatSchema>;
export type Command = z.infer<typeof commandSchema>;
export type LinkBinding = z.infer<typeof linkBindingSchema>;
export type PageOptions = z.infer<typeof optionsSchema>;
export type ViewMode = PageOptions['mode'];
export type HostMessage = z.infer<typeof hostMessageSchema>;
export type PageMessage = z.infer<typeof pageMessageSchema>;
export type SendToHost = (message: PageMessage) => void;

export const markdownProtocol: PageProtocol<HostMessage, PageMessage> = {
  hostMessageSchema,
  pageMessageSchema,
};
