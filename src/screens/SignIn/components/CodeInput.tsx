import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, PlainInput, useStyles } from '../../../components';
import { SIGN_IN_CODE_LENGTH } from '../../../models/account';
import { createStyles } from '../styles/CodeInput.styles';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** One input covers the boxes, so paste, autofill and screen readers see a single field. */
export function CodeInput({
  code,
  isInvalid,
  onChangeText,
}: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => {
          const hasCaret = isFocused && index === code.length;
          return (
            <View
              key={index}
              style={[
                styles.box,
                hasCaret && styles.focusedBox,
                isInvalid && styles.invalidBox,
              ]}
            >
              {hasCaret ? (
                <View style={styles.caret} />
              ) : (
                <AppText variant="number">{code[index]}</AppText>
              )}
            </View>
          );
        })}
      </View>
      <PlainInput
        aria-label={t('signIn.code.label')}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}
