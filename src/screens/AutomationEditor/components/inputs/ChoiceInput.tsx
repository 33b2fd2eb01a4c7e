import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonAction } from '../../../../components';
import type { InputProps } from '../../types';
import {
  createFixedOption,
  listEmptyOptions,
} from '../../viewmodel/chipOptions';
import { listReferenceOptions } from '../../viewmodel/references';
import { useFixedOptions } from '../../viewmodel/useFixedOptions';
import { InputHint } from './InputHint';
import { OptionChips } from './OptionChips';

export function ChoiceInput({
  actions,
  ...props
}: InputProps & { actions?: ButtonAction[] }): ReactElement {
  const { t } = useTranslation();
  const { kind } = props.descriptor;
  const options = [
    ...listEmptyOptions(props),
    ...listReferenceOptions(props),
    ...useFixedOptions(props).map(option => createFixedOption(props, option)),
  ];

  return options.length === 0 && (kind === 'column' || kind === 'reference') ? (
    <InputHint text={t(`automationEditor.noOptions.${kind}`)} />
  ) : (
    <OptionChips options={options} actions={actions} />
  );
}
