import type { QueryResult } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePreference } from '../../../hooks/usePreference';
import { entitlementPreference } from '../../../models/preferences';
import type { UniverseSummary } from '../../../models/universes';
import { useListUniversesQuery } from '../../../store/universesApi';

interface UpgradeViewModel {
  universesQuery: QueryResult<UniverseSummary[]>;
  hasFullVersion: boolean;
  goBack: () => void;
}

export function useUpgradeViewModel(): UpgradeViewModel {
  const { goBack } = useAppNavigation();
  const universesQuery = useListUniversesQuery();
  const { value: entitlement } = usePreference(entitlementPreference);

  return { universesQuery, hasFullVersion: entitlement === 'full', goBack };
}
