import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { syncModePreference, type SyncStatus } from '../models/sync';
import { createInactiveStatus } from '../services/sync/syncStatus';

/** A copy of `SyncService`'s status. */
export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: createInactiveStatus(syncModePreference.defaultValue),
  reducers: {
    setSyncStatus: (_state, action: PayloadAction<SyncStatus>) =>
      action.payload,
  },
});
