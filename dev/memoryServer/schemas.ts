import { z } from 'zod';
import type { RequestBody } from '../../src/api/types';
import { findTopicNameViolation } from '../../src/models/topics';

export const MAX_PAGE_SIZE = 500;

const timestampSchema = z.int().nonnegative();

// PostgreSQL's TEXT holds neither a NUL nor a lone surrogate.
const storableTextSchema = z
  .string()
  .refine(
    text => !text.includes('\0') && Buffer.from(text).toString() === text,
  );

const syncRecordSchema = z.object({
  kind: z.enum([
    'universe',
    'objectType',
    'object',
    'link',
    'automation',
    'savedQuery',
    'conflict',
  ]),
  id: z.guid(),
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
  revisionId: z.guid(),
  deviceId: z.guid(),
  versionVector: z.record(z.guid(), timestampSchema),
  payload: storableTextSchema.nullable(),
  assetKeys: z.array(z.guid()).optional(),
  sourceRecordId: z.guid().optional(),
});

export const syncRequestSchema: z.ZodType<RequestBody<'/sync'>> = z.object({
  cursor: storableTextSchema.nullable(),
  records: z
    .array(syncRecordSchema)
    .max(MAX_PAGE_SIZE)
    .refine(
      records => new Set(records.map(({ id }) => id)).size === records.length,
      'a page must not contain the same id twice',
    ),
});

export const codeRequestSchema: z.ZodType<RequestBody<'/auth/request'>> =
  z.object({ email: z.string().trim().toLowerCase().pipe(z.email()) });

export const verifyRequestSchema: z.ZodType<RequestBody<'/auth/verify'>> =
  z.union([
    z.strictObject({
      requestId: z.string(),
      code: z.string().regex(/^\d{6}$/),
    }),
    z.strictObject({ requestId: z.string(), linkToken: z.string().min(1) }),
  ]);

export const topicNameSchema = z
  .string()
  .refine(name => findTopicNameViolation(name) === null);

export const pushRequestSchema: z.ZodType<RequestBody<'/topics/{name}/push'>> =
  z.object({ value: storableTextSchema });

export const fetchRequestSchema: z.ZodType<
  RequestBody<'/topics/{name}/fetch'>
> = z.object({ limit: z.int().nonnegative().nullish() });

export const shrinkRequestSchema: z.ZodType<
  RequestBody<'/topics/{name}/shrink'>
> = z.object({ retainCount: z.int().nonnegative() });

export const switchesSchema = z.strictObject({
  /** A request is handled at once, and its response is held for this long. */
  delayMs: z.number().nonnegative(),
  isOffline: z.boolean(),
  /** Every request is refused with this HTTP status. */
  refusalStatus: z.int().min(400).max(599).nullable(),
});

export type Switches = z.infer<typeof switchesSchema>;
