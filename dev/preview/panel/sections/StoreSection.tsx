import { useSyncExternalStore, type ReactElement } from 'react';
import type { BillingResult } from '../../../shared/FakeBilling';
import type { PreviewHandle } from '../../PreviewHandle';
import { PanelRow } from '../PanelRow';
import { PanelSection } from '../PanelSection';
import { PanelSelectRow } from '../PanelSelectRow';

const RESULT_OPTIONS: { value: BillingResult; label: string }[] = [
  { value: 'paid', label: 'Paid' },
  { value: 'pending', label: 'Pending' },
  { value: 'failed', label: 'Failed' },
  { value: 'cancelled', label: 'Cancelled' },
  { value: 'unavailable', label: 'Store unavailable' },
];

export function StoreSection({
  handle: { billing },
}: {
  handle: PreviewHandle;
}): ReactElement {
  const { result, order } = useSyncExternalStore(
    billing.state.subscribeToValue,
    billing.state.getValue,
  );

  return (
    <PanelSection title="App store">
      <PanelSelectRow
        title="Billing result"
        description="How the next purchase ends"
        options={RESULT_OPTIONS}
        value={result}
        onChange={value => billing.setResult(value)}
      />
      {order?.status === 'pending' && (
        <PanelRow title="Pending purchase" description="Awaits payment">
          <button type="button" onClick={() => billing.approveOrder()}>
            Approve
          </button>
          <button type="button" onClick={() => billing.deleteOrder()}>
            Decline
          </button>
        </PanelRow>
      )}
      {order?.status === 'paid' && (
        <PanelRow title="Paid purchase" description="Unlocks this device">
          <button type="button" onClick={() => billing.refundOrder()}>
            Refund
          </button>
        </PanelRow>
      )}
    </PanelSection>
  );
}
