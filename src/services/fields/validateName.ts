import { UserFacingError } from '../../models/errors';
import { isReservedFieldName, type FieldDefinition } from '../../models/fields';
import {
  countCharacters,
  foldText,
  removeNulCharacters,
} from '../../models/text';

export const MAX_NAME_LENGTH = 100;

const DUPLICATE_MESSAGE_KEYS = {
  field: 'fields.errors.duplicateField',
  option: 'fields.errors.duplicateOption',
  type: 'fields.errors.duplicateType',
} as const;

/** Ignores case and accents, as queries do. */
function includesName(names: readonly string[], name: string): boolean {
  return names.map(foldText).includes(foldText(name));
}

/** Returns the name in the form that is stored, or throws `UserFacingError`. */
export function validateName(
  input: string,
  subject: keyof typeof DUPLICATE_MESSAGE_KEYS,
  existingNames: readonly string[],
): string {
  const name = removeNulCharacters(input).trim();
  const length = countCharacters(name);
  if (length === 0 || length > MAX_NAME_LENGTH) {
    throw new UserFacingError(
      `Name has an invalid length: subject=${subject}, length=${length}`,
      length === 0 ? 'fields.errors.emptyName' : 'fields.errors.nameTooLong',
      { limit: MAX_NAME_LENGTH },
    );
  }
  if (includesName(existingNames, name)) {
    throw new UserFacingError(
      `Name is not unique: subject=${subject}`,
      DUPLICATE_MESSAGE_KEYS[subject],
      { name },
    );
  }
  return name;
}

/** Also rejects another field's key, because the label of an extra field becomes its key. */
export function validateFieldLabel(
  input: string,
  otherFields: readonly FieldDefinition[],
): string {
  const existingNames = otherFields.flatMap(field => [field.label, field.key]);
  const name = validateName(input, 'field', existingNames);
  if (isReservedFieldName(name)) {
    throw new UserFacingError(
      `Field name is reserved: name=${name}`,
      'fields.errors.reservedName',
      { name },
    );
  }
  return name;
}

/** Appends the lowest number from 2 that makes `baseName` unique, if it needs one. */
export function createUniqueName(
  baseName: string,
  existingNames: readonly string[],
): string {
  let name = baseName;
  for (let suffix = 2; includesName(existingNames, name); suffix += 1) {
    name = `${baseName} ${suffix}`;
  }
  return name;
}
