import { splitIntoChunks } from '../../models/arrays';
import { RecordNotFoundError } from '../../models/errors';
import {
  createFieldKey,
  getFieldValue,
  listScalarValues,
  mapScalarValues,
  removeFieldValue,
  setFieldValue,
  type FieldDefinition,
  type FieldKind,
  type FieldValues,
} from '../../models/fields';
import { moveItem } from '../../models/moveItem';
import { ObjectRepository } from '../../repositories/ObjectRepository';
import type { WriteTransaction } from '../objects/WriteTransaction';
import { convertStoredField } from './convertFieldValue';
import type { FieldChange, OptionChange } from './FieldChange';
import type { NumberSymbols } from './numberText';
import { validateFieldLabel, validateName } from './validateName';

const PAGE_SIZE = 200;
export const MAX_DERIVED_OPTION_COUNT = 100;

export interface FieldChangeContext {
  transaction: WriteTransaction;
  numberSymbols: NumberSymbols;
  /** Returns the objects that have a value for the changed field, including those in Trash. */
  listObjectIds: () => Promise<string[]>;
}

/** Holds one page of objects in memory at a time, and saves only those that change. */
async function updateStoredValues(
  { transaction, listObjectIds }: FieldChangeContext,
  updateValues: (values: FieldValues) => FieldValues,
): Promise<void> {
  const repository = new ObjectRepository(transaction.sql);
  for (const objectIds of splitIntoChunks(await listObjectIds(), PAGE_SIZE)) {
    const objects = await repository.findByIds(objectIds);
    const changedObjects = objects.flatMap(object => {
      const fields = updateValues(object.fields);
      const isChanged =
        JSON.stringify(fields) !== JSON.stringify(object.fields);
      return isChanged ? [{ ...object, fields }] : [];
    });
    await transaction.saveObjects(changedObjects);
  }
}

/** A field that becomes a select gains its existing values as options. */
async function changeKind(
  context: FieldChangeContext,
  field: FieldDefinition,
  kind: FieldKind,
): Promise<FieldDefinition> {
  const texts = new Set<string>();
  await updateStoredValues(context, values => {
    const converted = convertStoredField(
      values,
      field,
      kind,
      context.numberSymbols,
    );
    for (const element of listScalarValues(
      getFieldValue(converted, field.key),
    )) {
      if (
        typeof element === 'string' &&
        texts.size < MAX_DERIVED_OPTION_COUNT
      ) {
        texts.add(element);
      }
    }
    return converted;
  });
  const derivedOptions = kind === 'select' ? [...texts].sort() : [];
  return {
    ...field,
    kind,
    options: [...new Set([...field.options, ...derivedOptions])],
  };
}

/** Returns the new options. Objects keep the value of a removed option. */
async function changeOptions(
  context: FieldChangeContext,
  { key, options }: FieldDefinition,
  change: OptionChange,
): Promise<string[]> {
  const otherOptions = options.filter(option => option !== change.option);
  switch (change.action) {
    case 'addOption':
      return [...options, validateName(change.option, 'option', options)];
    case 'moveOption':
      return moveItem(options, options.indexOf(change.option), change.toIndex);
    case 'removeOption':
      return otherOptions;
    case 'renameOption': {
      const nextOption = validateName(
        change.nextOption,
        'option',
        otherOptions,
      );
      const replaceOption = <Value>(value: Value): Value | string =>
        value === change.option ? nextOption : value;
      await updateStoredValues(context, values =>
        setFieldValue(
          values,
          key,
          mapScalarValues(getFieldValue(values, key), replaceOption),
        ),
      );
      return options.map(replaceOption);
    }
  }
}

/** The key is generated, so the label can change without touching any value. */
export function buildField(
  transaction: WriteTransaction,
  existingFields: readonly FieldDefinition[],
  label: string,
  kind: FieldKind,
): FieldDefinition {
  return {
    key: createFieldKey(transaction.createId()),
    label: validateFieldLabel(label, existingFields),
    kind,
    options: [],
  };
}

/** Updates the objects' values, and returns the definitions for the caller to store. */
export async function applyFieldChange(
  context: FieldChangeContext,
  fields: readonly FieldDefinition[],
  key: string,
  change: FieldChange,
): Promise<FieldDefinition[]> {
  const field = fields.find(candidate => candidate.key === key);
  if (field === undefined) {
    throw new RecordNotFoundError('field', key);
  }
  const otherFields = fields.filter(candidate => candidate !== field);
  const updateField = (update: Partial<FieldDefinition>): FieldDefinition[] =>
    fields.map(candidate =>
      candidate === field ? { ...field, ...update } : candidate,
    );

  switch (change.action) {
    case 'rename':
      return updateField({
        label: validateFieldLabel(change.label, otherFields),
      });
    case 'changeKind':
      return updateField(await changeKind(context, field, change.kind));
    case 'move':
      return moveItem(fields, fields.indexOf(field), change.toIndex);
    case 'delete':
      await updateStoredValues(context, values =>
        removeFieldValue(values, key),
      );
      return otherFields;
    default:
      return updateField({
        options: await changeOptions(context, field, change),
      });
  }
}
