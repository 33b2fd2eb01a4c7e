import {
  buildCreateApi,
  coreModule,
  fakeBaseQuery,
  reactHooksModule,
} from '@reduxjs/toolkit/query/react';
import { useSelector, useStore, type UseDispatch } from 'react-redux';
import type { ErrorDescription } from './describeError';
import { TAG_TYPES } from './tags';
import { useSubscriberDispatch } from './useReadGate';

const createApi = buildCreateApi(
  coreModule(),
  reactHooksModule({
    hooks: {
      useDispatch: useSubscriberDispatch as UseDispatch,
      useSelector,
      useStore,
    },
  }),
);

/** The cache of service reads. Each area adds its own with `injectEndpoints`. */
export const api = createApi({
  baseQuery: fakeBaseQuery<ErrorDescription>(),
  tagTypes: TAG_TYPES,
  // With the default, one slow read would delay every refresh after a commit.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
