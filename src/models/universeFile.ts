import { z } from 'zod';
import { automationSchema } from './automations/automation';
import {
  customTypeSchema,
  dataObjectSchema,
  linkSchema,
  savedQuerySchema,
  universeSchema,
} from './records';

export const UNIVERSE_FORMAT = 'asterism-universe';
/** Raise it when an older app would reject or lose part of a file. */
export const UNIVERSE_FORMAT_VERSION = 1;

const timeSchema = z.iso
  .datetime({ offset: true })
  .transform(text => Date.parse(text));

/** A file holds live records only, with ISO 8601 times. */
const timeShape = {
  createdAt: timeSchema,
  updatedAt: timeSchema,
  deletedAt: z.null().default(null),
};

export const fileUniverseSchema = universeSchema.extend(timeShape);

/** The schema of one element of each list in the file. Its output is the app's record. */
export const fileRecordSchemas = {
  objectTypes: customTypeSchema.extend(timeShape),
  objects: dataObjectSchema.extend({
    ...timeShape,
    containerId: z.guid().nullable().default(null),
    isPinned: z.boolean().default(false),
  }),
  links: linkSchema.extend(timeShape),
  automations: automationSchema.extend({
    ...timeShape,
    snoozeUntil: timeSchema.nullable().default(null),
  }),
  savedQueries: savedQuerySchema.extend(timeShape),
};

export type RecordListName = keyof typeof fileRecordSchemas;
