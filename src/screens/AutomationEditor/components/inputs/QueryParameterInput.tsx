import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryErrorNotice } from '../../../../cards/query/QueryErrorNotice';
import { QueryInput } from '../../../../cards/query/QueryInput';
import { SuggestionBar } from '../../../../cards/query/SuggestionBar';
import { Button, Notice } from '../../../../components';
import {
  listFixedStrings,
  listReferences,
} from '../../../../models/automations/parameters';
import { useCountQueryResultsQuery } from '../../../../store/queryApi';
import type { InputProps } from '../../types';
import { useMixedText } from '../../viewmodel/useMixedText';
import { InsertBar } from './InsertBar';

export function QueryParameterInput(props: InputProps): ReactElement {
  const { t } = useTranslation();
  const { workflow, stepIndex, parameter } = props;
  const draft = useMixedText(props);
  const [testedText, setTestedText] = useState<string | null>(null);
  const isGlobal = listFixedStrings(
    workflow.steps[stepIndex].params.scope,
  ).includes('all');
  const universeId = isGlobal ? null : workflow.universeId;
  const { currentData: result } = useCountQueryResultsQuery(
    testedText === draft.text ? { text: testedText, universeId } : skipToken,
  );
  const error = result?.error ?? null;
  // A reference has no value before a run.
  const canTest = listReferences(parameter).length === 0;

  return (
    <>
      <QueryInput draft={draft} error={error} />
      {error ? (
        <QueryErrorNotice
          error={error}
          onFix={fix => setTestedText(draft.applyEdit(fix))}
        />
      ) : (
        <SuggestionBar draft={draft} universeId={universeId} />
      )}
      <InsertBar options={draft.insertOptions} />
      {result && !error && (
        <Notice
          tone="success"
          title={t('automationEditor.matchCount', { count: result.count })}
        />
      )}
      {!result && canTest && (
        <Button
          label={t('automationEditor.testQuery')}
          variant="tinted"
          isCompact
          disabled={draft.text.trim() === ''}
          onPress={() => setTestedText(draft.text)}
        />
      )}
    </>
  );
}
