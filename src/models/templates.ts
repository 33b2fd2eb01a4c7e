import { z } from 'zod';
import {
  BUILT_IN_TYPE_IDS,
  getBodyDefinition,
  isBuiltInTypeId,
} from './objectTypes';
import { TYPE_COLORS } from './records';
import {
  fileRecordSchemas,
  fileUniverseSchema,
  UNIVERSE_FORMAT,
  UNIVERSE_FORMAT_VERSION,
} from './universeFile';

const ILLUSTRATION_NAMES = [
  'board',
  'map',
  'score',
  'table',
  'notes',
  'chart',
] as const;

/** A preview draws bodies that the write path has not parsed yet. */
const objectSchema = fileRecordSchemas.objects.transform((object, context) => {
  const result = getBodyDefinition(object.typeId).bodySchema.safeParse(
    object.body,
  );
  if (!result.success) {
    context.addIssue(`Invalid body: objectId=${object.id}`);
    return z.NEVER;
  }
  return { ...object, body: result.data };
});

const payloadSchema = z
  .object({
    format: z.literal(UNIVERSE_FORMAT),
    formatVersion: z.int().max(UNIVERSE_FORMAT_VERSION),
    universe: fileUniverseSchema,
    objectTypes: z.array(fileRecordSchemas.objectTypes),
    objects: z.array(objectSchema),
    links: z.array(fileRecordSchemas.links),
    automations: z.array(fileRecordSchemas.automations),
    savedQueries: z.array(fileRecordSchemas.savedQueries),
  })
  .refine(
    ({ objects, objectTypes }) =>
      objects.every(
        ({ typeId }) =>
          isBuiltInTypeId(typeId) ||
          objectTypes.some(({ id }) => id === typeId),
      ),
    'An object has an unknown typeId',
  );

export const templateSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  description: z.string(),
  /** A template from the server may name an illustration that this version lacks. */
  illustration: z.enum(ILLUSTRATION_NAMES).catch('notes'),
  color: z.enum(TYPE_COLORS),
  featuredTypeIds: z.array(z.enum(BUILT_IN_TYPE_IDS)),
  payload: payloadSchema,
  /** PNG files by asset key. */
  images: z.record(z.guid(), z.base64()),
});

export type TemplateFile = z.input<typeof templateSchema>;
export type Template = z.output<typeof templateSchema>;
export type TemplatePayload = Template['payload'];
export type TemplateObject = TemplatePayload['objects'][number];
export type IllustrationName = Template['illustration'];

export interface TemplateSummary extends Omit<Template, 'payload' | 'images'> {
  objectCount: number;
}
