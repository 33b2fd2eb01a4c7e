import { useSelector } from 'react-redux';
import type { SyncStatus } from '../models/sync';
import { syncStatusSlice } from '../store/syncStatusSlice';

export function useSyncStatus(): SyncStatus {
  return useSelector(syncStatusSlice.selectSlice);
}
