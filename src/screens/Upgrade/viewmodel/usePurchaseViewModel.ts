import { useState } from 'react';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { usePreference } from '../../../hooks/usePreference';
import { useServices } from '../../../hooks/useServices';
import {
  purchasePreference,
  StoreUnavailableError,
} from '../../../models/purchases';
import type { PurchaseResult } from '../../../platform/Billing';
import { useGetProductQuery } from '../../../store/billingApi';

type StoreRequest = 'purchase' | 'restore';
type Outcome = PurchaseResult['status'] | 'notFound' | 'unavailable';

interface PurchaseViewModel {
  /** Null while it loads, and when the store is unavailable. */
  displayPrice: string | null;
  isPriceLoading: boolean;
  activeRequest: StoreRequest | null;
  outcome: Outcome | null;
  /** The store refuses a second purchase while it lists a pending one. */
  hasPendingPurchase: boolean;
  purchaseProduct: () => Promise<void>;
  restorePurchase: () => Promise<void>;
  reloadPrice: () => void;
}

function convertStoreError(error: unknown): Outcome {
  if (error instanceof StoreUnavailableError) {
    return 'unavailable';
  }
  throw error;
}

export function usePurchaseViewModel(): PurchaseViewModel {
  const { billingService } = useServices();
  const runAction = useActionRunner();
  const productQuery = useGetProductQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const storedStatus = usePreference(purchasePreference).value?.status;
  const hasPendingPurchase = storedStatus === 'pending';
  const [activeRequest, setActiveRequest] = useState<StoreRequest | null>(null);
  const [requestOutcome, setRequestOutcome] = useState<Outcome | null>(null);

  // The store can decline a pending purchase while the screen is open.
  const [previousStatus, setPreviousStatus] = useState(storedStatus);
  if (storedStatus !== previousStatus) {
    setPreviousStatus(storedStatus);
    if (previousStatus === 'pending' && storedStatus === 'failed') {
      setRequestOutcome('failed');
    }
  }

  async function runRequest(
    request: StoreRequest,
    operation: () => Promise<Outcome>,
  ): Promise<void> {
    setActiveRequest(request);
    setRequestOutcome(null);
    await runAction(() =>
      operation().catch(convertStoreError).then(setRequestOutcome),
    );
    setActiveRequest(null);
  }

  function getOutcome(): Outcome | null {
    if (hasPendingPurchase) {
      return 'pending';
    }
    return requestOutcome ?? (productQuery.isError ? 'unavailable' : null);
  }

  return {
    displayPrice: productQuery.isError
      ? null
      : productQuery.data?.displayPrice ?? null,
    isPriceLoading: productQuery.isFetching,
    activeRequest,
    outcome: getOutcome(),
    hasPendingPurchase,
    purchaseProduct: () =>
      runRequest('purchase', () => billingService.purchaseProduct()),
    restorePurchase: () =>
      runRequest('restore', () => billingService.restorePurchase()),
    reloadPrice: () => {
      setRequestOutcome(null);
      productQuery.refetch();
    },
  };
}
