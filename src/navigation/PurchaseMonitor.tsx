import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components';
import { useForegroundEffect } from '../hooks/useForegroundEffect';
import { usePreference } from '../hooks/usePreference';
import { useServices } from '../hooks/useServices';
import { useSubmissionStatus } from '../hooks/useSubmissionStatus';
import { purchasePreference } from '../models/purchases';

/** Queries the store at launch and on foreground, and announces a refund or a receipt that another account has used. */
export function PurchaseMonitor(): null {
  const { t } = useTranslation();
  const { billingService } = useServices();
  const { showSnackbar } = useSnackbar();
  const status = useSubmissionStatus();
  const previousStatus = useRef(status);
  const purchaseStatus = usePreference(purchasePreference).value?.status;
  const previousPurchaseStatus = useRef(purchaseStatus);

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

  useEffect(() => {
    if (
      previousPurchaseStatus.current === 'paid' &&
      purchaseStatus === 'failed'
    ) {
      showSnackbar({ message: t('upgrade.refunded') });
    }
    previousPurchaseStatus.current = purchaseStatus;
  }, [purchaseStatus, showSnackbar, t]);

  return null;
}
