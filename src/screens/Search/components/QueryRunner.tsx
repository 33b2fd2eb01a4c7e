import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyPlaceholder, QueryBoundary, RowList } from '../../../components';
import { useFieldFormatter } from '../../../hooks/useFieldFormatter';
import { useUniverseLookup } from '../../../hooks/useUniverseLookup';
import type { SavedQuery, Universe } from '../../../models/records';
import { useQueryResults } from '../viewmodel/useQueryResults';
import type { QuerySearch } from '../viewmodel/useQuerySearch';
import { ExampleQueriesSection } from './ExampleQueriesSection';
import { ExportResultsButton } from './ExportResultsButton';
import { QueryHelp } from './QueryHelp';
import { QueryPanel } from './QueryPanel';
import { QueryResultRow } from './QueryResultRow';
import { ResultsHeader } from './ResultsHeader';
import { SavedQueriesSection } from './SavedQueriesSection';
import { SaveQueryButton } from './SaveQueryButton';

export interface QueryRunnerProps {
  querySearch: QuerySearch;
  universe: Universe;
  onOpenSavedQuery: (savedQuery: SavedQuery) => void;
}

/** The panel scrolls with the results, so a long query or the keyboard cannot hide a control. */
export function QueryRunner({
  querySearch,
  universe,
  onOpenSavedQuery,
}: QueryRunnerProps): ReactElement {
  const { t } = useTranslation();
  const { draft, scope, submittedText, submitQuery } = querySearch;
  const universeId = scope === 'all' ? null : universe.id;
  const { rows, queryError, resultCount } = useQueryResults(
    submittedText === null ? null : { text: submittedText, universeId },
  );
  const items = rows.data ?? [];
  const { formatFieldValue } = useFieldFormatter(
    items.flatMap(row => row.fields.map(field => field.value)),
  );
  const findUniverse = useUniverseLookup();
  const hasValidQuery = submittedText !== null && queryError === null;

  function runQuery(): void {
    // The cached results of an unchanged query are stale once `today` is another day.
    if (draft.text === submittedText) {
      rows.refetch();
    }
    submitQuery(draft.text);
  }

  return (
    <RowList
      items={items}
      header={
        <>
          <QueryPanel
            querySearch={querySearch}
            universeId={universeId}
            submittedError={queryError}
            onRun={runQuery}
          />
          {hasValidQuery && rows.data && (
            <ResultsHeader
              resultCount={resultCount}
              universeName={findUniverse(universeId)?.name}
              control={
                <>
                  {items.length > 0 && (
                    <ExportResultsButton
                      text={submittedText}
                      universeId={universeId}
                    />
                  )}
                  <SaveQueryButton
                    query={{
                      universeId: universe.id,
                      scope,
                      text: submittedText,
                    }}
                  />
                </>
              }
            />
          )}
        </>
      }
      renderRow={row => (
        <QueryResultRow
          row={row}
          universeName={
            scope === 'all'
              ? findUniverse(row.header.universeId)?.name
              : undefined
          }
          formatFieldValue={formatFieldValue}
        />
      )}
      footer={
        hasValidQuery ? (
          <QueryBoundary query={rows}>
            {() =>
              items.length === 0 && (
                <EmptyPlaceholder
                  icon="filter-off-outline"
                  color="neutral"
                  title={t('search.query.noResults')}
                  message={t('search.query.noResultsHint')}
                />
              )
            }
          </QueryBoundary>
        ) : (
          <>
            {draft.text === '' && (
              <ExampleQueriesSection
                universeId={universeId}
                onRun={querySearch.loadQuery}
              />
            )}
            <QueryHelp />
            <SavedQueriesSection onOpen={onOpenSavedQuery} />
          </>
        )
      }
      scrollResetKey={submittedText ?? ''}
      onEndReached={rows.loadNextPage}
    />
  );
}
