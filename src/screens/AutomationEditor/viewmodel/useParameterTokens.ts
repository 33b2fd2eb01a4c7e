import { useTranslation } from 'react-i18next';
import type { FieldFormatter } from '../../../hooks/useFieldFormatter';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import {
  isEmptyParameter,
  type Parameter,
  type TextPart,
} from '../../../models/automations/parameters';
import type { ParameterKind } from '../../../models/automations/ParameterDescriptor';
import {
  isLinkValue,
  listScalarValues,
  type ScalarValue,
} from '../../../models/fields';
import { createExcerpt } from '../../../models/text';
import type { Tone } from '../../../theme';
import type { FixedOption, ParameterContext, ValueLabel } from '../types';
import { describeReference } from './references';

export interface ParameterToken extends ValueLabel {
  tone?: Tone;
}

/** The fixed values of these kinds are ids, which only an option can name. */
export const OPTION_KINDS: readonly ParameterKind[] = [
  'choice',
  'type',
  'field',
  'column',
  'shapes',
];

/** Returns the chips that summarise one parameter. An omitted optional one has none. */
export function useParameterTokens(
  context: ParameterContext,
  options: readonly FixedOption[],
  { formatFieldValue, findLinkTarget }: FieldFormatter,
): ParameterToken[] {
  const { t } = useTranslation();
  const { getType } = useObjectTypes();
  const { workflow, stepIndex, descriptor } = context;
  const parameter = workflow.steps[stepIndex].params[descriptor.key];
  const unsetToken: ParameterToken = {
    label: t(`steps.parameters.${descriptor.key}`),
    tone: 'warning',
  };

  function describeValue(value: ScalarValue): ParameterToken {
    if (OPTION_KINDS.includes(descriptor.kind)) {
      return (
        options.find(option => option.value === value) ?? {
          label: unsetToken.label,
        }
      );
    }
    const target = isLinkValue(value) ? findLinkTarget(value) : null;
    const type = target && getType(target.typeId);
    return {
      label: formatFieldValue(value),
      icon: type?.icon,
      iconColor: type?.color,
    };
  }

  function describePart(part: TextPart): ParameterToken {
    return typeof part === 'string'
      ? { label: createExcerpt(part) }
      : { ...describeReference(context, part), tone: 'primary' };
  }

  function listTokens(value: Parameter): ParameterToken[] {
    switch (value.source) {
      case 'fixed':
        return listScalarValues(value.value).map(describeValue);
      case 'text':
        return value.parts
          .map(describePart)
          .filter(({ label }) => label !== '');
      case 'cells':
        return Object.values(value.cells).flatMap(listTokens);
      default:
        return [describePart(value)];
    }
  }

  if (parameter !== undefined && !isEmptyParameter(parameter)) {
    return listTokens(parameter);
  }
  if (parameter !== undefined && descriptor.kind === 'fieldValue') {
    return [{ label: t('steps.placeholders.empty') }];
  }
  return descriptor.placeholder ? [] : [unsetToken];
}
