import type { ParseKeys } from 'i18next';
import type {
  ChoiceOption,
  ParameterDescriptor,
} from '../../../models/automations/ParameterDescriptor';
import {
  BUILT_IN_TYPES,
  type BuiltInTypeId,
} from '../../../models/objectTypes';
import type { StepDefinition } from '../StepDefinition';

export const OBJECTS_INPUT: ParameterDescriptor = {
  key: 'objects',
  kind: 'objects',
  isInput: true,
};

export const TEXT_INPUT: ParameterDescriptor = {
  key: 'text',
  kind: 'text',
  isInput: true,
};

/** For a step that passes on the objects of `OBJECTS_INPUT`. */
export const OBJECTS_OUTPUT = {
  output: 'object',
  outputOriginKey: 'objects',
} as const;

/** The step takes the icon of the first type. */
export function describeTypes(
  ...objectTypeIds: BuiltInTypeId[]
): Pick<StepDefinition, 'icon' | 'objectTypeIds'> {
  return { icon: BUILT_IN_TYPES[objectTypeIds[0]].icon, objectTypeIds };
}

export function createOptions<Value extends string>(
  values: readonly Value[],
  getLabelKey: (value: Value) => ParseKeys,
): ChoiceOption[] {
  return values.map(value => ({ value, labelKey: getLabelKey(value) }));
}
