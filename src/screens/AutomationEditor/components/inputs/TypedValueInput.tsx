import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../../../components';
import { createStyles as createFrameStyles } from '../../../../components/styles/FramedInput.styles';
import { FieldValueInput } from '../../../../editors/shared/fields/FieldValueInput';
import { createFixedParameter } from '../../../../models/automations/parameters';
import type { FieldDefinition } from '../../../../models/fields';
import { createStyles } from '../../styles/form.styles';
import type { InputProps } from '../../types';
import {
  createFixedOption,
  listEmptyOptions,
} from '../../viewmodel/chipOptions';
import { listReferenceOptions } from '../../viewmodel/references';
import { InputHint } from './InputHint';
import { MixedTextInput } from './MixedTextInput';
import { OptionChips } from './OptionChips';

interface TypedValueInputProps extends InputProps {
  field: Pick<FieldDefinition, 'kind' | 'options'>;
}

/** Takes a fixed value of the field's kind, or an earlier value that fits it. */
export function TypedValueInput({
  field,
  ...props
}: TypedValueInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const frameStyles = useStyles(createFrameStyles);
  const { descriptor, label, parameter, onChange } = props;
  const emptyOptions = listEmptyOptions(props);
  const sharedOptions = [
    ...listReferenceOptions(props, { fieldKind: field.kind }),
    ...emptyOptions,
  ];

  // Text also stays editable after its field has changed kind.
  if (field.kind === 'text' || parameter?.source === 'text') {
    return (
      <>
        <MixedTextInput {...props} />
        {(descriptor.kind === 'fieldValue' || field.kind !== 'text') && (
          <OptionChips options={emptyOptions} />
        )}
      </>
    );
  }
  // Only objects retain and sync image files, so a step cannot hold one.
  if (field.kind === 'image') {
    return (
      <>
        <InputHint text={t('automationEditor.imageHint')} />
        <OptionChips options={sharedOptions} />
      </>
    );
  }
  if (field.kind === 'select' || field.kind === 'bool') {
    const choices =
      field.kind === 'select'
        ? field.options.map(value => ({ value, label: value }))
        : [true, false].map(value => ({
            value,
            label: t(value ? 'fields.yes' : 'fields.no'),
          }));
    return (
      <OptionChips
        options={[
          ...choices.map(choice => createFixedOption(props, choice)),
          ...sharedOptions,
        ]}
      />
    );
  }
  return (
    <>
      <View style={[frameStyles.frame, styles.valueFrame]}>
        <FieldValueInput
          field={{ ...field, label }}
          value={parameter?.source === 'fixed' ? parameter.value : null}
          align="left"
          onChange={(value, isTyping) =>
            onChange(createFixedParameter(value), isTyping)
          }
        />
      </View>
      <OptionChips options={sharedOptions} />
    </>
  );
}
