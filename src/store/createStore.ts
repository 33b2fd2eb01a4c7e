import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/createServices';
import { api } from './api';
import type { ReadDependencies } from './defineQuery';
import { ReadGate } from './ReadGate';
import { sessionSlice } from './sessionSlice';
import { syncStatusSlice } from './syncStatusSlice';
import { listChangedTags } from './tags';

const rootReducer = combineSlices(api, sessionSlice, syncStatusSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  ReadDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** The store stays subscribed to `services` for as long as they exist. */
export function createStore(services: Services): AppStore {
  const { accountService, syncService } = services;
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: {
      session: accountService.getState(),
      syncStatus: syncService.getStatus(),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, readGate: new ReadGate() } },
        // Both development checks traverse every cached row on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  services.dataStore.subscribeToChanges(changes => {
    store.dispatch(api.util.invalidateTags(listChangedTags(changes)));
  });
  accountService.subscribeToState(() => {
    store.dispatch(sessionSlice.actions.setSession(accountService.getState()));
  });
  syncService.subscribeToStatus(() => {
    store.dispatch(
      syncStatusSlice.actions.setSyncStatus(syncService.getStatus()),
    );
  });
  return store;
}
