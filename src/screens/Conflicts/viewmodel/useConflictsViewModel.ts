import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar, type QueryResult } from '../../../components';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useServices';
import type { Conflict } from '../../../models/sync';
import { useListConflictsQuery } from '../../../store/syncApi';

interface ConflictsViewModel {
  conflicts: QueryResult<Conflict[]>;
  hasUnseenConflicts: boolean;
  /** The conflict whose restore dialog is open. */
  selectedConflict: Conflict | null;
  openConflict: (conflict: Conflict) => void;
  closeDialog: () => void;
  restoreSelectedConflict: () => Promise<void>;
  markAllSeen: () => void;
  goBack: () => void;
}

export function useConflictsViewModel(): ConflictsViewModel {
  const { t } = useTranslation();
  const { conflictService } = useServices();
  const { openScreen, goBack } = useAppNavigation();
  const { showSnackbar } = useSnackbar();
  const runAction = useActionRunner();
  const conflicts = useListConflictsQuery();
  const [selectedConflict, setSelectedConflict] = useState<Conflict | null>(
    null,
  );
  const unseenIds = (conflicts.data ?? [])
    .filter(conflict => !conflict.isSeen)
    .map(conflict => conflict.id);

  function markSeen(conflictIds: string[]): void {
    runAction(() => conflictService.markConflictsSeen(conflictIds));
  }

  /** Only a live object has an editor, and with it a History to compare in. */
  function openConflict(conflict: Conflict): void {
    markSeen([conflict.id]);
    if (conflict.sourceKind === 'object' && conflict.isSourceLive) {
      openScreen('ObjectEditor', {
        objectId: conflict.sourceRecordId,
        conflictId: conflict.id,
      });
    } else {
      setSelectedConflict(conflict);
    }
  }

  return {
    conflicts,
    hasUnseenConflicts: unseenIds.length > 0,
    selectedConflict,
    openConflict,
    closeDialog: () => setSelectedConflict(null),
    restoreSelectedConflict: async () => {
      if (selectedConflict !== null) {
        await conflictService.restoreConflict(selectedConflict.id);
        showSnackbar({ message: t('history.restored') });
      }
    },
    markAllSeen: () => markSeen(unseenIds),
    goBack,
  };
}
