import { useCallback } from 'react';
import type { Preference } from '../models/preferences';
import { useGetPreferenceQuery } from '../store/preferencesApi';
import { useServices } from './useServices';

export interface PreferenceState<Value> {
  /** The preference's default while `isLoading` is true. */
  value: Value;
  isLoading: boolean;
  setValue: (value: Value) => Promise<void>;
}

export function usePreference<Value>(
  preference: Preference<Value>,
): PreferenceState<Value> {
  const { preferenceService } = useServices();
  const { currentData, isError } = useGetPreferenceQuery(preference);
  const setValue = useCallback(
    (value: Value) => preferenceService.setPreference(preference, value),
    [preferenceService, preference],
  );

  return {
    value: currentData ? (currentData.value as Value) : preference.defaultValue,
    isLoading: !currentData && !isError,
    setValue,
  };
}
