import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ChipRow, Touchable, useStyles } from '../../components';
import type { QuerySuggestion } from '../../services/query/suggestions';
import { useListQuerySuggestionsQuery } from '../../store/queryApi';
import { createStyles as createSyntaxStyles } from './styles/QuerySyntax.styles';
import { createStyles } from './styles/SuggestionBar.styles';
import type { QueryDraft } from './useQueryDraft';

interface SuggestionBarProps {
  draft: QueryDraft;
  universeId: string | null;
}

export function SuggestionBar({
  draft,
  universeId,
}: SuggestionBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const syntaxStyles = useStyles(createSyntaxStyles);
  const isFocused = useIsFocused();
  const { data: suggestions = [], currentData } = useListQuerySuggestionsQuery(
    { text: draft.text, cursorOffset: draft.cursorOffset, universeId },
    { skip: !isFocused },
  );

  function applySuggestion(suggestion: QuerySuggestion): void {
    // The previous chips stay while the next ones load, but their offsets are stale.
    if (currentData !== undefined) {
      draft.inputRef.current?.focus();
      draft.applyEdit(suggestion);
    }
  }

  return (
    <View style={styles.bar}>
      {suggestions.length > 0 && (
        // The key resets the scroll position for each new set of chips.
        <ChipRow key={suggestions[0].label}>
          <AppText variant="sectionLabel" color="textSecondary">
            {t('search.query.next')}
          </AppText>
          {suggestions.map(suggestion => (
            <Touchable
              key={suggestion.label}
              feedback="fade"
              onPress={() => applySuggestion(suggestion)}
              style={styles.target}
            >
              <View style={styles.chip}>
                <AppText
                  variant="code"
                  numberOfLines={1}
                  style={syntaxStyles[suggestion.kind]}
                >
                  {suggestion.label}
                </AppText>
              </View>
            </Touchable>
          ))}
        </ChipRow>
      )}
    </View>
  );
}
