import { i18n } from '../../../i18n';
import {
  createFixedParameter,
  isEmptyParameter,
} from '../../../models/automations/parameters';
import type { ChipOption, InputProps, ValueLabel } from '../types';

export function createFixedOption(
  { parameter, onChange }: InputProps,
  { value, ...valueLabel }: ValueLabel & { value: string | boolean },
): ChipOption {
  return {
    ...valueLabel,
    id: `fixed:${value}`,
    isSelected: parameter?.source === 'fixed' && parameter.value === value,
    onSelect: () => onChange(createFixedParameter(value)),
  };
}

/** Returns the option that leaves the parameter empty, if it may be. */
export function listEmptyOptions({
  descriptor,
  parameter,
  onChange,
}: InputProps): ChipOption[] {
  const isEmpty = isEmptyParameter(parameter);
  if (descriptor.kind === 'fieldValue') {
    return [
      {
        id: 'empty',
        label: i18n.t('automationEditor.clearField'),
        isSelected: isEmpty && parameter !== undefined,
        onSelect: () => onChange(createFixedParameter(null)),
      },
    ];
  }
  // A cell offers "Empty" only once it has a value, which keeps a wide table's form short.
  const placeholder =
    descriptor.kind === 'cells' && !isEmpty ? 'empty' : descriptor.placeholder;
  if (placeholder === undefined) {
    return [];
  }
  return [
    {
      id: 'empty',
      label: i18n.t(`steps.placeholders.${placeholder}`),
      isSelected: isEmpty,
      onSelect: () => onChange(undefined),
    },
  ];
}
