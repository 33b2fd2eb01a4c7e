import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../components';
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
import type { SyncStatus } from '../../../models/sync';
import {
  useSyncModeViewModel,
  type SyncModeViewModel,
} from './useSyncModeViewModel';

interface SyncViewModel extends SyncModeViewModel {
  status: SyncStatus;
  summary: SyncSummary | null;
  conflictCounts: ConflictCounts;
  lastSyncLabel: string;
  errorMessage: string | null;
  syncNow: () => void;
  openConflicts: () => void;
  openRejections: () => void;
}

export function useSyncViewModel(): SyncViewModel {
  const { t } = useTranslation();
  const { syncService } = useServices();
  const { formatRelativeTime } = useFormatters();
  const { openScreen } = useAppNavigation();
  const modeViewModel = useSyncModeViewModel();
  const status = useSyncStatus();
  const summary = useSyncSummary();
  const conflictCounts = useConflictCounts();
  const { state, lastSyncedAt } = status;

  return {
    ...modeViewModel,
    status,
    summary,
    conflictCounts,
    lastSyncLabel:
      lastSyncedAt === null
        ? t('syncStatus.neverSynced')
        : t('syncStatus.lastSynced', {
            time: formatRelativeTime(lastSyncedAt),
          }),
    errorMessage: state === 'failed' ? getErrorMessage(status.error) : null,
    syncNow: () => syncService.syncNow(),
    openConflicts: () => openScreen('Conflicts'),
    openRejections: () => openScreen('Rejections'),
  };
}
