import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AutoGrowInput, useStyles } from '../../../../components';
import { createStyles } from '../styles/ValueInput.styles';
import type { ScalarInputProps } from './ValueInputProps';

export function TextValueInput({
  field,
  value,
  onChange,
  align,
  autoFocus,
}: ScalarInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <AutoGrowInput
      aria-label={field.label}
      placeholder={t('fields.empty')}
      enterKeyHint="done"
      autoFocus={autoFocus}
      submitBehavior="blurAndSubmit"
      value={String(value ?? '')}
      onChangeText={text => onChange(text === '' ? null : text, true)}
      style={[styles.text, { textAlign: align }]}
    />
  );
}
