import * as z from 'zod';
import { scoreBodySchema } from '../../models/score/notes';
import { placementSchema } from '../../models/score/placement';
import type { PageProtocol } from '../channel';

const hostMessageSchema = z.object({
  type: z.literal('show'),
  body: scoreBodySchema,
  selectedId: z.string().nullable(),
  /** Shown below the last system. It can be empty. */
  hint: z.string(),
});

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('select'), noteId: z.string().nullable() }),
  z.object({ type: z.literal('place'), placement: placementSchema }),
  z.object({ type: z.literal('drag'), noteId: z.string(), step: z.int() }),
]);

export type HostMessage = z.infer<typeof hostMessageSchema>;
export type PageMessage = z.infer<typeof pageMessageSchema>;

export const scoreProtocol: PageProtocol<HostMessage, PageMessage> = {
  hostMessageSchema,
  pageMessageSchema,
};
