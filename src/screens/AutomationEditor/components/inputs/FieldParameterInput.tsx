import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listFixedStrings } from '../../../../models/automations/parameters';
import { inferFieldKind } from '../../../../models/fields';
import type { InputProps } from '../../types';
import { useFieldOptions } from '../../viewmodel/useFixedOptions';
import { InputHint } from './InputHint';
import { TypedValueInput } from './TypedValueInput';

/** Takes the value for the field that another parameter of the step names. */
export function FieldParameterInput(
  props: InputProps<'fieldValue'>,
): ReactElement | null {
  const { t } = useTranslation();
  const { workflow, stepIndex, descriptor, parameter } = props;
  const fields = useFieldOptions(props, descriptor.fieldKey);
  const key = listFixedStrings(
    workflow.steps[stepIndex].params[descriptor.fieldKey],
  ).at(0);

  if (key === undefined) {
    return <InputHint text={t('automationEditor.noOptions.fieldValue')} />;
  }
  if (fields === undefined) {
    return null;
  }
  const field = fields.find(candidate => candidate.key === key) ?? {
    kind: inferFieldKind(
      parameter?.source === 'fixed' ? parameter.value : null,
    ),
    options: [],
  };
  return <TypedValueInput key={key} {...props} field={field} />;
}
