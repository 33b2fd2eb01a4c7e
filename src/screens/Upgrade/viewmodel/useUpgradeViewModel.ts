import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar, type QueryResult } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePreference } from '../../../hooks/usePreference';
import type { Entitlement } from '../../../models/limits';
import { entitlementPreference } from '../../../models/preferences';
import type { UniverseSummary } from '../../../models/universes';
import { useListUniversesQuery } from '../../../store/universesApi';

interface UpgradeViewModel {
  universesQuery: QueryResult<UniverseSummary[]>;
  /** The entitlement when the screen opened, so that the layout is stable while it closes. Null while loading. */
  initialEntitlement: Entitlement | null;
  goBack: () => void;
}

/** The screen closes when the app is unlocked, whether by the store or by the account. */
export function useUpgradeViewModel(): UpgradeViewModel {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const { showSnackbar } = useSnackbar();
  const isFocused = useIsFocused();
  const universesQuery = useListUniversesQuery();
  const entitlement = usePreference(entitlementPreference);
  const [initialEntitlement, setInitialEntitlement] =
    useState<Entitlement | null>(null);
  if (initialEntitlement === null && !entitlement.isLoading) {
    setInitialEntitlement(entitlement.value);
  }

  const shouldClose =
    isFocused && initialEntitlement === 'free' && entitlement.value === 'full';
  useEffect(() => {
    if (shouldClose) {
      showSnackbar({ message: t('upgrade.unlocked') });
      goBack();
    }
  }, [goBack, shouldClose, showSnackbar, t]);

  return { universesQuery, initialEntitlement, goBack };
}
