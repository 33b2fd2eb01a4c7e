import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, AutoGrowInput, Icon, useStyles } from '../../components';
import { createStyles as createFrameStyles } from '../../components/styles/FramedInput.styles';
import type { QueryError } from '../../services/query/queryErrors';
import { createStyles } from './styles/QueryInput.styles';
import type { QueryDraft } from './useQueryDraft';
import { QuerySyntax } from './QuerySyntax';

interface QueryInputProps {
  draft: QueryDraft;
  error: QueryError | null;
}

/**
 * The input's own text is transparent, above a coloured copy. Restyling the
 * input's text on each keystroke would interrupt the keyboard's composition.
 */
export function QueryInput({ draft, error }: QueryInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const frameStyles = useStyles(createFrameStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        frameStyles.frame,
        isFocused && frameStyles.focused,
        error && frameStyles.invalid,
        styles.frame,
      ]}
    >
      <AppText
        aria-hidden
        variant="code"
        textBreakStrategy="simple"
        style={[styles.text, styles.coloredCopy]}
      >
        <QuerySyntax text={draft.text} errorSpan={error} />
      </AppText>
      <AutoGrowInput
        ref={draft.inputRef}
        aria-label={t('search.query.inputLabel')}
        placeholder={t('search.query.placeholder')}
        variant="code"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        value={draft.text}
        selection={draft.forcedSelection}
        onChangeText={draft.changeText}
        onSelectionChange={event =>
          draft.moveCursor(event.nativeEvent.selection.end)
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.text, styles.input, error && styles.inputAbovePosition]}
      />
      {error && (
        <View style={styles.position}>
          <Icon name="arrow-up" size={14} color="error" />
          <AppText variant="captionMedium" color="error">
            {t('search.query.position', { position: error.position })}
          </AppText>
        </View>
      )}
    </View>
  );
}
