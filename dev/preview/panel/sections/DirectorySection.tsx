import type { ReactElement } from 'react';
import type { PreviewHandle } from '../../PreviewHandle';
import { PanelSection } from '../PanelSection';
import { PermissionSwitchRow } from '../PermissionSwitchRow';

export function DirectorySection({
  handle,
}: {
  handle: PreviewHandle;
}): ReactElement {
  return (
    <PanelSection title="Folders">
      <PermissionSwitchRow
        title="Folder access"
        description="Off revokes access to chosen folders"
        permission={handle.directoryPermission}
      />
    </PanelSection>
  );
}
