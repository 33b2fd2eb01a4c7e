import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, SectionHeader } from '../../../components';
import { useUniverseLookup } from '../../../hooks/useUniverseLookup';
import type { SavedQuery } from '../../../models/records';
import {
  useCountSavedQueryResultsQuery,
  useListSavedQueriesQuery,
} from '../../../store/queryApi';
import { useSavedQueryActions } from '../viewmodel/useSavedQueryActions';
import { QueryNameDialog } from './QueryNameDialog';
import { SavedQueryRow } from './SavedQueryRow';

interface SavedQueriesSectionProps {
  onOpen: (savedQuery: SavedQuery) => void;
}

export function SavedQueriesSection({
  onOpen,
}: SavedQueriesSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: savedQueries = [] } = useListSavedQueriesQuery();
  // Counting visits every match, and would otherwise repeat after each edit on another screen.
  const isFocused = useIsFocused();
  const { data: totalsById } = useCountSavedQueryResultsQuery(undefined, {
    skip: !isFocused || savedQueries.length === 0,
  });
  const { renameQuery, deleteQuery } = useSavedQueryActions();
  const findUniverse = useUniverseLookup();
  const [isEditing, setIsEditing] = useState(false);
  const [renameTarget, setRenameTarget] = useState<SavedQuery | null>(null);
  const universeCount = new Set(savedQueries.map(query => query.universeId))
    .size;

  function getScopeName({ scope, universeId }: SavedQuery): string | undefined {
    if (scope === 'all') {
      return t('search.universe.all');
    }
    return universeCount > 1 ? findUniverse(universeId)?.name : undefined;
  }

  if (savedQueries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        label={t('search.saved.title')}
        action={{
          label: t(isEditing ? 'common.done' : 'common.edit'),
          onPress: () => setIsEditing(!isEditing),
        }}
      />
      <RowGroup>
        {savedQueries.map(savedQuery => (
          <SavedQueryRow
            key={savedQuery.id}
            savedQuery={savedQuery}
            total={totalsById?.[savedQuery.id]}
            scopeName={getScopeName(savedQuery)}
            isEditing={isEditing}
            onPress={() => onOpen(savedQuery)}
            onLongPress={() => setIsEditing(true)}
            onRename={() => setRenameTarget(savedQuery)}
            onDelete={() => deleteQuery(savedQuery)}
          />
        ))}
      </RowGroup>
      <QueryNameDialog
        isVisible={renameTarget !== null}
        title={t('search.saved.renameTitle')}
        initialValue={renameTarget?.name}
        onSubmit={name => renameTarget && renameQuery(renameTarget, name)}
        onClose={() => setRenameTarget(null)}
      />
    </>
  );
}
