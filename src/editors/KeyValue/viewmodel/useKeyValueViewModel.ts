import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, useSnackbar } from '../../../components';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import { usePlatform } from '../../../hooks/usePlatform';
import type { KeyValueBody, Pair } from '../../../models/objectTypes/keyValue';
import { createExcerpt } from '../../../models/text';
import {
  filterPairs,
  findDuplicatePairIds,
  hasDuplicateKey,
  removePair,
  savePair,
} from '../../../services/keyValues/pairs';
import type { EditorProps } from '../../EditorProps';
import { useItemForm, type ItemForm } from '../../shared/items/useItemForm';
import {
  usePageLimit,
  type LimitedItems,
} from '../../shared/items/usePageLimit';

const COPIED_HIGHLIGHT_MS = 3000;

interface KeyValueViewModel extends LimitedItems<Pair> {
  pairCount: number;
  searchText: string;
  duplicatePairIds: ReadonlySet<string>;
  copiedPairId: string | null;
  form: ItemForm<Pair>;
  keyError: string | undefined;
  setSearchText: (text: string) => void;
  addPair: () => void;
  /** Keeps its identity, so that rows can be memoized. */
  copyValue: (pair: Pair) => void;
}

export function useKeyValueViewModel({
  object: { body },
  session,
}: EditorProps<KeyValueBody>): KeyValueViewModel {
  const { t } = useTranslation();
  const { clipboard, idGenerator } = usePlatform();
  const { showSnackbar } = useSnackbar();
  const runAction = useActionRunner();
  const [searchText, setSearchText] = useState('');
  const [copiedPairId, setCopiedPairId] = useState<string | null>(null);
  const [savedPairId, setSavedPairId] = useState<string>();
  const matches = useMemo(
    () => filterPairs(body, searchText),
    [body, searchText],
  );
  const duplicatePairIds = useMemo(() => findDuplicatePairIds(body), [body]);
  const limitedPairs = usePageLimit(matches, savedPairId);
  const form = useItemForm({
    session,
    saveItem: savePair,
    removeItem: removePair,
    deletedMessage: t('keyValue.deleted'),
    onSaved: revealPair,
  });

  useEffect(() => {
    if (copiedPairId === null) {
      return undefined;
    }
    const timer = setTimeout(() => setCopiedPairId(null), COPIED_HIGHLIGHT_MS);
    return () => clearTimeout(timer);
  }, [copiedPairId]);

  function revealPair(pair: Pair): void {
    setSavedPairId(pair.id);
    if (filterPairs({ pairs: [pair] }, searchText).length === 0) {
      setSearchText('');
    }
  }

  const copyValue = useLatestCallback(({ id, key, value }: Pair) =>
    runAction(async () => {
      await clipboard.writeText(value);
      setCopiedPairId(id);
      showSnackbar({
        message: t('keyValue.copied', { key: createExcerpt(key) }),
      });
    }),
  );

  function getKeyError(): string | undefined {
    if (form.state !== null && hasDuplicateKey(body, form.state.draft)) {
      return t('keyValue.errors.duplicateKey');
    }
    return form.state?.error && getErrorMessage(form.state.error);
  }

  return {
    ...limitedPairs,
    pairCount: body.pairs.length,
    searchText,
    duplicatePairIds,
    copiedPairId,
    form,
    keyError: getKeyError(),
    setSearchText,
    addPair: () =>
      form.addItem({
        id: idGenerator.createId(),
        key: matches.length === 0 ? searchText.trim() : '',
        value: '',
      }),
    copyValue,
  };
}
