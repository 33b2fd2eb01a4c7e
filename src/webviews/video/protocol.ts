import * as z from 'zod';
import type { PageProtocol } from '../channel';

const hostMessageSchema = z.object({
  type: z.literal('play'),
  /** The bytes of an MP4 file. */
  base64: z.string(),
  /** Read by screen readers only. */
  label: z.string(),
});

const pageMessageSchema = z.object({
  type: z.enum(['playing', 'ended', 'error']),
});

export type HostMessage = z.infer<typeof hostMessageSchema>;
export type PageMessage = z.infer<typeof pageMessageSchema>;

export const videoProtocol: PageProtocol<HostMessage, PageMessage> = {
  hostMessageSchema,
  pageMessageSchema,
};
