import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import type { Template } from '../models/templates';
import type { Services } from '../services/createServices';
import { createTemplateReaders } from '../services/templates/createTemplateReaders';
import { api } from './api';
import { ReadGate } from './ReadGate';

/** A separate read cache, in which object cards find the template's records instead of the user's. */
export function createTemplateStore(
  services: Services,
  template: Template,
  today: string,
): Store {
  const extraArgument = {
    services: { ...services, ...createTemplateReaders(template, today) },
    readGate: new ReadGate(),
  };
  return configureStore({
    reducer: combineSlices(api),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}
