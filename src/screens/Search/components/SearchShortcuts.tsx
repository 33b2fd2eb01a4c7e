import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';
import {
  EmptyPlaceholder,
  QueryBoundary,
  useStyles,
} from '../../../components';
import type { RecentSearch } from '../../../models/recentSearches';
import type { SavedQuery } from '../../../models/records';
import { useListSavedQueriesQuery } from '../../../store/queryApi';
import { createStyles } from '../styles/SearchShortcuts.styles';
import { useRecentSearches } from '../viewmodel/useRecentSearches';
import { RecentSearchesSection } from './RecentSearchesSection';
import { SavedQueriesSection } from './SavedQueriesSection';

interface SearchShortcutsProps {
  onOpenSavedQuery: (savedQuery: SavedQuery) => void;
  onRepeatSearch: (search: RecentSearch) => void;
  onWriteQuery: () => void;
}

export function SearchShortcuts({
  onOpenSavedQuery,
  onRepeatSearch,
  onWriteQuery,
}: SearchShortcutsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const savedQueries = useListSavedQueriesQuery();
  const { searches, isLoading } = useRecentSearches();

  return (
    <QueryBoundary query={savedQueries}>
      {queries =>
        queries.length === 0 && searches.length === 0 && !isLoading ? (
          <EmptyPlaceholder
            icon="magnify"
            title={t('search.firstRun.title')}
            message={t('search.firstRun.message')}
            secondaryAction={{
              label: t('search.firstRun.action'),
              icon: 'code-braces',
              onPress: onWriteQuery,
            }}
          />
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={Keyboard.dismiss}
            contentContainerStyle={styles.content}
          >
            <SavedQueriesSection onOpen={onOpenSavedQuery} />
            <RecentSearchesSection onRepeat={onRepeatSearch} />
          </ScrollView>
        )
      }
    </QueryBoundary>
  );
}
