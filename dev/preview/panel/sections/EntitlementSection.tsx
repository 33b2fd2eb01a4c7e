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
    async function loadEntitlement(): Promise<void> {
      setIsFull((await handle.getEntitlement()) === 'full');
    }
    loadEntitlement();
    return handle.services.dataStore.subscribeToChanges(
      ({ preferenceKeys }) => {
        if (preferenceKeys.size > 0) {
          loadEntitlement();
        }
      },
    );
  }, [handle]);

  return (
    <PanelSection title="Entitlement">
      <PanelSwitchRow
        title="Full version"
        description="Unlimited universes and objects"
        isChecked={isFull}
        onChange={isChecked =>
          handle.setEntitlement(isChecked ? 'full' : 'free')
        }
      />
    </PanelSection>
  );
}
