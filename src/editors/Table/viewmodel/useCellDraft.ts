import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDeferredAction } from '../../../components/useDeferredAction';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import { SaveScheduler } from '../../../services/editing/SaveScheduler';
import {
  formatCellText,
  parseCellText,
} from '../../../services/tables/cellValues';
import { useNumberSymbols } from '../../shared/fields/useNumberSymbols';
import type { SelectedCell } from './selection';
import type { CellActions } from './useCellActions';

interface Draft {
  cellKey: string;
  text: string;
}

interface CellDraft {
  text: string;
  changeText: (text: string) => void;
  flushDraft: () => void;
}

/** Holds the typed text, so that a keystroke renders only the input. It saves as the editing session does. */
export function useCellDraft(
  cell: SelectedCell,
  saveValue: CellActions['saveValue'],
): CellDraft {
  const { row, column, value } = cell;
  const cellKey = `${row.id}/${column.id}`;
  const symbols = useNumberSymbols();
  const [draft, setDraft] = useState<Draft | null>(null);
  const [savedDraft, setSavedDraft] = useState<Draft | null>(null);
  const { deferAction, runDeferredAction } = useDeferredAction();
  const flushDraft = useLatestCallback(runDeferredAction);
  const [scheduler] = useState(() => new SaveScheduler(flushDraft));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushDraft);
    return () => {
      subscription.remove();
      scheduler.cancelSave();
      flushDraft();
    };
  }, [cellKey, flushDraft, scheduler]);

  function changeText(text: string): void {
    const nextDraft = { cellKey, text };
    setDraft(nextDraft);
    deferAction(async () => {
      if (await saveValue(cell, parseCellText(text, column, symbols), true)) {
        setSavedDraft(nextDraft);
      }
    });
    scheduler.scheduleSave(cellKey);
  }

  // A saved draft keeps a spelling such as "1.", until an undo or a sync replaces the value.
  const isDraftCurrent =
    draft?.cellKey === cellKey &&
    (draft !== savedDraft ||
      parseCellText(draft.text, column, symbols) === value);
  return {
    text: isDraftCurrent ? draft.text : formatCellText(value, column, symbols),
    changeText,
    flushDraft,
  };
}
