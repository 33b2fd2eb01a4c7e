import { useEffect, useState, type ReactElement } from 'react';
import type { PreviewHandle } from '../../PreviewHandle';
import { PanelSection } from '../PanelSection';
import { PanelSwitchRow } from '../PanelSwitchRow';

interface EntitlementSectionProps {
  handle: PreviewHandle;
}

export function EntitlementSection({
  handle,
}: EntitlementSectionProps): ReactElement {
  const [isFull, setIsFull] = useState(false);

  useEffect(() => {
    handle
      .getEntitlement()
      .then(entitlement => setIsFull(entitlement === 'full'));
  }, [handle]);

  async function changeEntitlement(isChecked: boolean): Promise<void> {
    await handle.setEntitlement(isChecked ? 'full' : 'free');
    setIsFull(isChecked);
  }

  return (
    <PanelSection title="Entitlement">
      <PanelSwitchRow
        title="Full version"
        description="Unlimited universes and objects"
        isChecked={isFull}
        onChange={changeEntitlement}
      />
    </PanelSection>
  );
}
