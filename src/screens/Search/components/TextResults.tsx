import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EmptyPlaceholder, QueryBoundary, RowList } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useUniverseLookup } from '../../../hooks/useUniverseLookup';
import { useTextResults } from '../viewmodel/useTextResults';
import type { TextSearch } from '../viewmodel/useTextSearch';
import { ResultsHeader } from './ResultsHeader';
import { TextResultRow } from './TextResultRow';
import { TypeFilterBar } from './TypeFilterBar';

interface TextResultsProps {
  textSearch: TextSearch;
}

function NoResults({ textSearch }: TextResultsProps): ReactElement {
  const { t } = useTranslation();
  const { text, universeId, typeId } = textSearch.request;
  const isFiltered = universeId !== undefined || typeId !== undefined;
  const clearFiltersAction = {
    label: t('search.text.clearFilters'),
    onPress: () => textSearch.setRequest({ text }),
  };

  return (
    <EmptyPlaceholder
      icon="magnify-close"
      color="neutral"
      title={t('search.text.noResults', { text: text.trim() })}
      message={t(
        isFiltered
          ? 'search.text.noFilteredResultsHint'
          : 'search.text.noResultsHint',
      )}
      action={isFiltered ? clearFiltersAction : undefined}
    />
  );
}

export function TextResults({ textSearch }: TextResultsProps): ReactElement {
  const { request, universe, recordSearch } = textSearch;
  const { results, counts, resultCount } = useTextResults(request);
  const { openScreen } = useAppNavigation();
  const findUniverse = useUniverseLookup();

  function openObject(objectId: string): void {
    Keyboard.dismiss();
    recordSearch();
    openScreen('ObjectEditor', { objectId });
  }

  return (
    <>
      <TypeFilterBar textSearch={textSearch} counts={counts} />
      <QueryBoundary query={results}>
        {items =>
          items.length === 0 ? (
            <NoResults textSearch={textSearch} />
          ) : (
            <RowList
              items={items}
              header={
                <ResultsHeader
                  resultCount={resultCount}
                  universeName={universe?.name}
                />
              }
              renderRow={result => (
                <TextResultRow
                  result={result}
                  universeName={findUniverse(result.object.universeId)?.name}
                  onPress={() => openObject(result.id)}
                />
              )}
              scrollResetKey={JSON.stringify(request)}
              onEndReached={results.loadNextPage}
            />
          )
        }
      </QueryBoundary>
    </>
  );
}
