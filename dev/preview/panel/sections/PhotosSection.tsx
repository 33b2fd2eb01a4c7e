import { useState, type ReactElement } from 'react';
import type { PreviewHandle } from '../../PreviewHandle';
import { PanelSection } from '../PanelSection';
import { PanelSwitchRow } from '../PanelSwitchRow';

export function PhotosSection({
  handle,
}: {
  handle: PreviewHandle;
}): ReactElement {
  const [isGranted, setIsGranted] = useState(handle.hasPhotoAccess);

  function changeAccess(isChecked: boolean): void {
    handle.setPhotoAccess(isChecked);
    setIsGranted(isChecked);
  }

  return (
    <PanelSection title="Photos">
      <PanelSwitchRow
        title="Photo access"
        description="The permission to pick images"
        isChecked={isGranted}
        onChange={changeAccess}
      />
    </PanelSection>
  );
}
