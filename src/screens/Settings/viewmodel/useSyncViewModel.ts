import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import {
  useConflictCounts,
  type ConflictCounts,
} from '../../../hooks/useConflictCounts';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import {
  useSyncSummary,
  type SyncSummary,
} from '../../../hooks/useSyncSummary';
import type { SyncMode, SyncStatus } from '../../../models/sync';

interface SyncViewModel {
  status: SyncStatus;
  summary: SyncSummary | null;
  /** `off` while signed out, whichever mode is stored. */
  effectiveMode: SyncMode;
  conflictCounts: ConflictCounts;
  lastSyncLabel: string;
  errorMessage: string | null;
  selectMode: (mode: SyncMode) => void;
  syncNow: () => void;
  openConflicts: () => void;
  openRejections: () => void;
}

export function useSyncViewModel(): SyncViewModel {
  const { t } = useTranslation();
  const { syncService } = useServices();
  const { formatRelativeTime } = useFormatters();
  const { openScreen } = useAppNavigation();
  const runAction = useActionRunner();
  const account = useAccount();
  const status = useSyncStatus();
  const summary = useSyncSummary();
  const conflictCounts = useConflictCounts();
  const { state, lastSyncedAt } = status;
  const effectiveMode = state === 'signedOut' ? 'off' : status.mode;

  async function changeMode(mode: SyncMode): Promise<void> {
    if (mode === effectiveMode) {
      return;
    }
    await syncService.setMode(mode);
    if (mode === 'cloud' && account.status !== 'signedIn') {
      openScreen('SignIn');
    }
  }

  return {
    status,
    summary,
    effectiveMode,
    conflictCounts,
    lastSyncLabel:
      lastSyncedAt === null
        ? t('syncStatus.neverSynced')
        : t('syncStatus.lastSynced', {
            time: formatRelativeTime(lastSyncedAt),
          }),
    errorMessage: state === 'failed' ? getErrorMessage(status.error) : null,
    selectMode: mode => runAction(() => changeMode(mode)),
    syncNow: () => syncService.syncNow(),
    openConflicts: () => openScreen('Conflicts'),
    openRejections: () => openScreen('Rejections'),
  };
}
