import type { ReactElement } from 'react';
import { eraseBrowserStorage } from '../../../browser/browserStorage';
import { PanelRow } from '../PanelRow';
import { PanelSection } from '../PanelSection';

interface StorageSectionProps {
  onErased(): void;
}

/** Takes no `PreviewHandle`, so it also works when the app fails to start. */
export function StorageSection({
  onErased,
}: StorageSectionProps): ReactElement {
  async function eraseData(): Promise<void> {
    await eraseBrowserStorage();
    onErased();
  }

  return (
    <PanelSection title="Storage">
      <PanelRow
        title="Saved in this browser"
        description="Erase it to start as a new install"
      >
        <button type="button" className="destructive" onClick={eraseData}>
          Erase data
        </button>
      </PanelRow>
    </PanelSection>
  );
}
