import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { PlainInput, useStyles } from '../../../../components';
import {
  formatNumberText,
  parseNumberText,
  type NumberSymbols,
} from '../../../../services/fields/numberText';
import { createStyles } from '../styles/ValueInput.styles';
import { useNumberSymbols } from '../useNumberSymbols';
import type { ScalarInputProps } from './ValueInputProps';

// The numeric keypads of iOS have no minus sign.
export const NUMBER_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Text that is not a number is stored as it was typed. */
function parseInput(
  text: string,
  symbols: NumberSymbols,
): number | string | null {
  return text.trim() === '' ? null : parseNumberText(text, symbols) ?? text;
}

export function NumberValueInput({
  field,
  value,
  onChange,
  align,
  autoFocus,
  formatNumber,
}: ScalarInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const symbols = useNumberSymbols();
  // Holds a spelling that the value does not, such as "1." or "1.50".
  const [typedText, setTypedText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const isTypedTextCurrent = parseInput(typedText, symbols) === value;
  const storedText =
    typeof value === 'number'
      ? formatNumberText(value, symbols)
      : String(value ?? '');
  const editableText = isTypedTextCurrent ? typedText : storedText;
  const formattedText =
    typeof value === 'number' && !isFocused ? formatNumber?.(value) : undefined;

  function changeText(text: string): void {
    setTypedText(text);
    onChange(parseInput(text, symbols), true);
  }

  function endEditing(): void {
    setIsFocused(false);
    setTypedText('');
  }

  return (
    <PlainInput
      aria-label={field.label}
      placeholder={t('fields.empty')}
      keyboardType={NUMBER_KEYBOARD_TYPE}
      enterKeyHint="done"
      autoFocus={autoFocus}
      autoCorrect={false}
      value={formattedText ?? editableText}
      onChangeText={changeText}
      onFocus={() => setIsFocused(true)}
      onBlur={endEditing}
      style={[styles.text, { textAlign: align }]}
    />
  );
}
