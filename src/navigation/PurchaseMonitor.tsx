import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components';
import { useForegroundEffect } from '../hooks/useForegroundEffect';
import { useServices } from '../hooks/useServices';
import { useSubmissionStatus } from '../hooks/useSubmissionStatus';

/** Queries the store at launch and on foreground, and announces a receipt that another account has used. */
export function PurchaseMonitor(): null {
  const { t } = useTranslation();
  const { billingService } = useServices();
  const { showSnackbar } = useSnackbar();
  const status = useSubmissionStatus();
  const previousStatus = useRef(status);

  useEffect(() => billingService.startMonitoring(), [billingService]);
  useForegroundEffect(
    useCallback(() => billingService.refreshPurchase(), [billingService]),
  );

  useEffect(() => {
    const hasChanged =
      previousStatus.current !== 'loading' && previousStatus.current !== status;
    if (hasChanged && status === 'usedByOtherAccount') {
      showSnackbar({ message: t('upgrade.usedByOtherAccount') });
    }
    previousStatus.current = status;
  }, [showSnackbar, status, t]);

  return null;
}
