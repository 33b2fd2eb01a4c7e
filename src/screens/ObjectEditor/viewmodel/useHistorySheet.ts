import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useServices } from '../../../hooks/useServices';
import type { Conflict } from '../../../models/sync';
import { useListConflictsQuery } from '../../../store/syncApi';

export interface HistorySheetState {
  isVisible: boolean;
  /** The conflict that is expanded when the sheet opens. */
  conflictId: string | undefined;
  /** The object's newest conflict that the user has not opened. */
  unseenConflict: Conflict | undefined;
  openSheet: () => void;
  openConflict: (conflictId: string) => void;
  closeSheet: () => void;
}

/** With `initialConflictId`, the sheet starts open. */
export function useHistorySheet(
  objectId: string | undefined,
  initialConflictId: string | undefined,
): HistorySheetState {
  const { conflictService } = useServices();
  const runAction = useActionRunner();
  const [conflictId, setConflictId] = useState(initialConflictId);
  const [isVisible, setIsVisible] = useState(initialConflictId !== undefined);
  // The selector keeps a refetch of the list from rendering the editor.
  const { unseenConflict } = useListConflictsQuery(undefined, {
    selectFromResult: ({ data }) => ({
      unseenConflict: data?.find(
        ({ sourceRecordId, isSeen }) => sourceRecordId === objectId && !isSeen,
      ),
    }),
  });

  return {
    isVisible,
    conflictId,
    unseenConflict,
    openSheet: () => {
      setConflictId(undefined);
      setIsVisible(true);
    },
    openConflict: id => {
      Keyboard.dismiss();
      setConflictId(id);
      setIsVisible(true);
      runAction(() => conflictService.markConflictsSeen([id]));
    },
    closeSheet: () => setIsVisible(false),
  };
}
