import { entitlementPreference } from '../models/preferences';
import { usePreference } from './usePreference';

/** False while the entitlement loads, so that limits never flash for a user who has paid. */
export function useIsFreePlan(): boolean {
  const { value, isLoading } = usePreference(entitlementPreference);
  return !isLoading && value === 'free';
}
