import { skipToken } from '@reduxjs/toolkit/query';
import { useGetAssetUriQuery } from '../../store/assetsApi';

/** Returns null until the image's file is known to be on this device. */
export function useStoredImageUri(assetKey: string | null): string | null {
  return useGetAssetUriQuery(assetKey ?? skipToken).currentData ?? null;
}
