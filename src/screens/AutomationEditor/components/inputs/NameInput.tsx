import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptDialog } from '../../../../components';
import { createFixedParameter } from '../../../../models/automations/parameters';
import { foldText } from '../../../../models/text';
import { validateFieldLabel } from '../../../../services/fields/validateName';
import { validateLinkKind } from '../../../../services/links/linkWrites';
import type { InputProps } from '../../types';
import { useFixedOptions } from '../../viewmodel/useFixedOptions';
import { ChoiceInput } from './ChoiceInput';

/** Chooses a known field or relation, or takes the name of another one. */
export function NameInput(
  props: InputProps<'field' | 'relation'>,
): ReactElement {
  const { t } = useTranslation();
  const options = useFixedOptions(props);
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const { kind } = props.descriptor;

  function submitName(input: string): void {
    const name =
      kind === 'field'
        ? validateFieldLabel(input, [])
        : validateLinkKind(input);
    // A defined field is stored under its key, which differs from its label.
    const option = options.find(
      ({ label }) => foldText(label) === foldText(name),
    );
    props.onChange(createFixedParameter(option?.value ?? name));
  }

  return (
    <>
      <ChoiceInput
        {...props}
        actions={[
          {
            icon: 'pencil-outline',
            label: t('automationEditor.other'),
            onPress: () => setIsPromptVisible(true),
          },
        ]}
      />
      <PromptDialog
        isVisible={isPromptVisible}
        title={t(`automationEditor.otherTitle.${kind}`)}
        label={t('automationEditor.name')}
        autoCapitalize="none"
        confirmLabel={t('common.save')}
        onSubmit={submitName}
        onClose={() => setIsPromptVisible(false)}
      />
    </>
  );
}
