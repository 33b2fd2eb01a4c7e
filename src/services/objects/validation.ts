import { strToU8 } from 'fflate';
import type { ParseKeys } from 'i18next';
import { validate as isUuid } from 'uuid';
import { z } from 'zod';
import {
  automationSchema,
  MAX_STEP_COUNT,
  type Automation,
} from '../../models/automations/automation';
import { UserFacingError } from '../../models/errors';
import {
  MAX_OBJECT_BYTES,
  MAX_TITLE_LENGTH,
  MAX_UNIVERSE_NAME_LENGTH,
} from '../../models/limits';
import {
  getBodyDefinition,
  getFieldRules,
  isBuiltInTypeId,
} from '../../models/objectTypes';
import {
  customTypeSchema,
  dataObjectSchema,
  linkSchema,
  savedQuerySchema,
  universeSchema,
  type BaseRecord,
  type CustomType,
  type DataObject,
  type Link,
  type SavedQuery,
  type Universe,
} from '../../models/records';
import { countCharacters, removeNulCharacters } from '../../models/text';

// Each function returns the record in the form that is stored, or throws.

export const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

const compiledSchemas = new Map<z.ZodType, z.ZodType>();

/** A compiled schema parses several times as fast. It is compiled on first use, not at start-up. */
function parseCompiled<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  let compiledSchema = compiledSchemas.get(schema);
  if (compiledSchema === undefined) {
    compiledSchema = z.compile(schema);
    compiledSchemas.set(schema, compiledSchema);
  }
  return compiledSchema.parse(input) as Output;
}

export function validateUniverseName(input: string): string {
  const name = removeNulCharacters(input).trim();
  const length = countCharacters(name);
  if (length === 0 || length > MAX_UNIVERSE_NAME_LENGTH) {
    throw new UserFacingError(
      `Universe name has an invalid length: length=${length}`,
      'storage.universeNameLength',
      { limit: MAX_UNIVERSE_NAME_LENGTH },
    );
  }
  return name;
}

export function validateUniverse(input: Universe): Universe {
  const universe = universeSchema.parse(input);
  return { ...universe, name: validateUniverseName(universe.name) };
}

function validateTitle(input: string): string {
  const title = removeNulCharacters(input);
  const length = countCharacters(title);
  if (length > MAX_TITLE_LENGTH) {
    throw new UserFacingError(
      `Title is too long: length=${length}, limit=${MAX_TITLE_LENGTH}`,
      'storage.titleTooLong',
      { limit: MAX_TITLE_LENGTH },
    );
  }
  return title;
}

function assertRecordSize(record: BaseRecord, messageKey: ParseKeys): void {
  const json = JSON.stringify(record);
  if (json.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_OBJECT_BYTES) {
    return;
  }
  const byteCount = strToU8(json).length;
  if (byteCount > MAX_OBJECT_BYTES) {
    throw new UserFacingError(
      `Record is too large: id=${record.id}, byteCount=${byteCount}, limit=${MAX_OBJECT_BYTES}`,
      messageKey,
    );
  }
}

/** Omits the rules of the type's fields, whose result can differ between time zones. */
export function validateSyncedObject(input: DataObject): DataObject {
  const object = parseCompiled(dataObjectSchema, input);
  if (!isBuiltInTypeId(object.typeId) && !isUuid(object.typeId)) {
    throw new Error(`Unknown object type: typeId=${object.typeId}`);
  }
  object.title = validateTitle(object.title);
  object.body = parseCompiled(
    getBodyDefinition(object.typeId).bodySchema,
    object.body,
  );
  // A deletion always succeeds, although its timestamp adds bytes.
  if (object.deletedAt === null) {
    assertRecordSize(object, 'storage.objectTooLarge');
  }
  return object;
}

export function validateObject(input: DataObject): DataObject {
  const object = validateSyncedObject(input);
  // A deletion always succeeds, although synced fields may be invalid.
  if (object.deletedAt === null) {
    getFieldRules(object.typeId).assertValidFields?.(object.fields);
  }
  return object;
}

export function validateCustomType(input: CustomType): CustomType {
  const customType = customTypeSchema.parse(input);
  return { ...customType, name: validateTitle(customType.name) };
}

export function validateLink(input: Link): Link {
  const link = parseCompiled(linkSchema, input);
  return { ...link, kind: validateTitle(link.kind) };
}

export function validateAutomation(input: Automation): Automation {
  const automation = automationSchema.parse(input);
  const stepCount = automation.steps.length;
  if (stepCount > MAX_STEP_COUNT) {
    throw new UserFacingError(
      `Automation has too many steps: stepCount=${stepCount}, limit=${MAX_STEP_COUNT}`,
      'steps.errors.tooManySteps',
      { limit: MAX_STEP_COUNT },
    );
  }
  if (automation.deletedAt === null) {
    assertRecordSize(automation, 'steps.errors.tooLarge');
  }
  return { ...automation, name: validateTitle(automation.name) };
}

export function validateSavedQuery(input: SavedQuery): SavedQuery {
  const savedQuery = savedQuerySchema.parse(input);
  return {
    ...savedQuery,
    name: validateTitle(savedQuery.name),
    text: removeNulCharacters(savedQuery.text),
  };
}
