import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useServices } from '../../../hooks/useServices';
import type { Template } from '../../../models/templates';
import { api } from '../../../store/api';
import { createTemplateStore } from '../../../store/createTemplateStore';

interface TemplateStoreProviderProps {
  template: Template;
  today: string;
  children: ReactNode;
}

/** Its children read the template's records instead of the database. */
export function TemplateStoreProvider({
  template,
  today,
  children,
}: TemplateStoreProviderProps): ReactElement {
  const services = useServices();
  // A mounted query hook stays subscribed to its first store, so each store has its own key.
  const { key, store } = useMemo(
    () => ({
      key: nanoid(),
      store: createTemplateStore(services, template, today),
    }),
    [services, template, today],
  );

  // Cancels the cache's eviction timers, which would retain the store.
  useEffect(
    () => () => {
      store.dispatch(api.util.resetApiState());
    },
    [store],
  );

  return (
    <Provider key={key} store={store}>
      {children}
    </Provider>
  );
}
