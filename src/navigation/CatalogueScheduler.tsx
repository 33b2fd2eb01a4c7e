import { useCallback, type ReactElement } from 'react';
import {
  DEFERRED_WORK_DELAY_MS,
  useForegroundEffect,
} from '../hooks/useForegroundEffect';
import { useAccount } from '../hooks/useAccount';
import { useServices } from '../hooks/useServices';

function ForegroundRefresh(): null {
  const { catalogueService } = useServices();

  const refreshCatalogues = useCallback(() => {
    catalogueService.refreshCatalogues().catch(error => {
      console.warn(
        'Catalogue refresh failed; it runs again on foreground',
        error,
      );
    });
  }, [catalogueService]);

  useForegroundEffect(refreshCatalogues, DEFERRED_WORK_DELAY_MS);

  return null;
}

/** Refreshes the templates and tutorials after start-up, sign-in and sign-out, and on foreground. */
export function CatalogueScheduler(): ReactElement {
  const { status } = useAccount();
  return <ForegroundRefresh key={status} />;
}
