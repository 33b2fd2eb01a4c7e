import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, SegmentedControl, useStyles } from '../../../components';
import type { QueryError } from '../../../services/query/queryErrors';
import { createStyles } from '../styles/panel.styles';
import type { QuerySearch } from '../viewmodel/useQuerySearch';
import { PanelSection } from './PanelSection';
import { QueryErrorNotice } from '../../../cards/query/QueryErrorNotice';
import { QueryInput } from '../../../cards/query/QueryInput';
import { SuggestionBar } from '../../../cards/query/SuggestionBar';

interface QueryPanelProps {
  querySearch: QuerySearch;
  /** Null for all universes. */
  universeId: string | null;
  submittedError: QueryError | null;
  onRun: () => void;
}

export function QueryPanel({
  querySearch,
  universeId,
  submittedError,
  onRun,
}: QueryPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { draft, submittedText, scope, setScope, submitQuery } = querySearch;
  // The error's offsets are valid only for the submitted text.
  const error = draft.text === submittedText ? submittedError : null;

  return (
    <PanelSection isLast style={styles.querySection}>
      <QueryInput draft={draft} error={error} />
      {error ? (
        <QueryErrorNotice
          error={error}
          onFix={fix => submitQuery(draft.applyEdit(fix))}
          style={styles.errorNotice}
        />
      ) : (
        <SuggestionBar draft={draft} universeId={universeId} />
      )}
      <View style={styles.runRow}>
        <SegmentedControl
          label={t('search.query.scope.label')}
          options={[
            { value: 'universe', label: t('search.query.scope.universe') },
            { value: 'all', label: t('search.query.scope.all') },
          ]}
          value={scope}
          onChange={setScope}
          style={styles.scopeControl}
        />
        <Button
          label={t('search.query.run')}
          icon="play-outline"
          isCompact
          disabled={draft.text.trim() === ''}
          onPress={onRun}
        />
      </View>
    </PanelSection>
  );
}
