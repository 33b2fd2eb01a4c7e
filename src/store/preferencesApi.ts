import type { Preference } from '../models/preferences';
import { api } from './api';
import { defineQuery } from './defineQuery';
import { tags } from './tags';

export const preferencesApi = api
  .injectEndpoints({
    endpoints: build => ({
      getPreference: defineQuery(build, {
        read: async (services, preference: Preference<unknown>) => ({
          value: await services.preferenceService.getPreference(preference),
        }),
        getTags: preference => [tags.preference(preference.key)],
      }),
    }),
  })
  .enhanceEndpoints({
    endpoints: {
      // The default cache key would serialize the preference's schema.
      getPreference: {
        serializeQueryArgs: ({ queryArgs }) => ({ key: queryArgs.key }),
      },
    },
  });

export const { useGetPreferenceQuery } = preferencesApi;
