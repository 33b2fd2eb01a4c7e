import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { ErrorDescription } from './describeError';
import { TAG_TYPES } from './tags';

/** The cache of service reads. Each area adds its own with `injectEndpoints`. */
export const api = createApi({
  baseQuery: fakeBaseQuery<ErrorDescription>(),
  tagTypes: TAG_TYPES,
  // With the default, one slow read would delay every refresh after a commit.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
