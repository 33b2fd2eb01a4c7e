import type { QueryResult } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useServices';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import type { Rejection } from '../../../models/sync';
import { useListRejectionsQuery } from '../../../store/syncApi';

interface RejectionsViewModel {
  rejections: QueryResult<Rejection[]>;
  /** May exceed the length of `rejections`, which is limited. */
  rejectedCount: number;
  /** A retry clears the list until the server has answered. */
  isSyncing: boolean;
  openObject: (objectId: string) => void;
  retrySync: () => void;
  goBack: () => void;
}

export function useRejectionsViewModel(): RejectionsViewModel {
  const { syncService } = useServices();
  const { openScreen, goBack } = useAppNavigation();
  const { state, rejectedCount } = useSyncStatus();

  return {
    rejections: useListRejectionsQuery(),
    rejectedCount,
    isSyncing: state === 'syncing',
    openObject: objectId => openScreen('ObjectEditor', { objectId }),
    retrySync: () => syncService.syncNow(),
    goBack,
  };
}
