import { FileNotFoundError } from '../platform/FileStorage';
import { api } from './api';
import { defineQuery } from './defineQuery';
import { tags } from './tags';

export const { useGetAssetUriQuery } = api.injectEndpoints({
  endpoints: build => ({
    /** Null when the file is not on this device. */
    getAssetUri: defineQuery(build, {
      read: ({ assetService }, assetKey: string) =>
        assetService.getAssetUri(assetKey).catch(error => {
          if (error instanceof FileNotFoundError) {
            return null;
          }
          throw error;
        }),
      getTags: assetKey => [tags.asset(assetKey)],
    }),
  }),
});
