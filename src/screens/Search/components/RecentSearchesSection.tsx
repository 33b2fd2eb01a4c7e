import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Icon,
  ListRow,
  RowGroup,
  SectionHeader,
} from '../../../components';
import type { RecentSearch } from '../../../models/recentSearches';
import { createExcerpt } from '../../../models/text';
import { useRecentSearches } from '../viewmodel/useRecentSearches';

interface RecentSearchesSectionProps {
  onRepeat: (search: RecentSearch) => void;
}

export function RecentSearchesSection({
  onRepeat,
}: RecentSearchesSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { searches, clearSearches } = useRecentSearches();

  if (searches.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        label={t('search.recent.title')}
        action={{ label: t('search.recent.clear'), onPress: clearSearches }}
      />
      <RowGroup inset="icon">
        {searches.map(search => (
          <ListRow
            key={`${search.mode}:${search.text}`}
            icon="history"
            title={
              search.mode === 'query' ? (
                <AppText variant="code">{createExcerpt(search.text)}</AppText>
              ) : (
                search.text
              )
            }
            indicator={
              <Icon name="arrow-top-left" size={20} color="iconMuted" />
            }
            onPress={() => onRepeat(search)}
          />
        ))}
      </RowGroup>
    </>
  );
}
