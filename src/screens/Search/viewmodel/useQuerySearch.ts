import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { QueryResult } from '../../../components';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { usePreference } from '../../../hooks/usePreference';
import { currentUniversePreference } from '../../../models/preferences';
import type { SavedQuery, Universe } from '../../../models/records';
import { useListUniversesQuery } from '../../../store/universesApi';
import {
  useQueryDraft,
  type QueryDraft,
} from '../../../cards/query/useQueryDraft';
import { useRecentSearches } from './useRecentSearches';

type QueryScope = SavedQuery['scope'];

export interface QuerySearch {
  universes: QueryResult<Universe[]>;
  /** The universe that was opened or chosen last. Undefined when there is none. */
  universe: Universe | undefined;
  scope: QueryScope;
  draft: QueryDraft;
  /** The text that ran last. Null before the first run and after the input is emptied. */
  submittedText: string | null;
  selectUniverse: (universeId: string) => Promise<boolean>;
  setScope: (scope: QueryScope) => void;
  submitQuery: (text: string) => void;
  /** Replaces the draft with `text` and runs it. */
  loadQuery: (text: string) => void;
}

export function useQuerySearch(): QuerySearch {
  const universes = useListUniversesQuery();
  const currentUniverseId = usePreference(currentUniversePreference);
  const runAction = useActionRunner();
  const { recordSearch } = useRecentSearches();
  const draft = useQueryDraft();
  const [scope, setScope] = useState<QueryScope>('universe');
  const [submittedText, setSubmittedText] = useState<string | null>(null);

  function changeText(text: string): void {
    draft.changeText(text);
    if (text === '') {
      setSubmittedText(null);
    }
  }

  function runQuery(text: string): void {
    setSubmittedText(text);
    Keyboard.dismiss();
  }

  return {
    universes,
    universe:
      universes.data?.find(({ id }) => id === currentUniverseId.value) ??
      universes.data?.[0],
    scope,
    draft: { ...draft, changeText },
    submittedText,
    selectUniverse: universeId =>
      runAction(() => currentUniverseId.setValue(universeId)),
    setScope,
    submitQuery: text => {
      runQuery(text);
      recordSearch({ mode: 'query', text });
    },
    loadQuery: text =>
      runQuery(
        draft.applyEdit({
          start: 0,
          end: draft.text.length,
          replacement: text,
        }),
      ),
  };
}
