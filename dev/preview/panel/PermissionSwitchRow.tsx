import { useEffect, useState, type ReactElement } from 'react';
import type { SimulatedPermission } from '../../shared/SimulatedPermission';
import { PanelSwitchRow } from './PanelSwitchRow';

// The simulated system settings can also change the permission.
const POLL_INTERVAL_MS = 500;

interface PermissionSwitchRowProps {
  title: string;
  description?: string;
  permission: SimulatedPermission;
}

export function PermissionSwitchRow({
  title,
  description = 'Off denies the permission',
  permission,
}: PermissionSwitchRowProps): ReactElement {
  const [isAllowed, setIsAllowed] = useState(true);

  useEffect(() => {
    const timer = setInterval(async () => {
      setIsAllowed((await permission.getPermission()) !== 'denied');
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [permission]);

  function changePermission(isChecked: boolean): void {
    permission.setStatus(isChecked ? 'granted' : 'denied');
    setIsAllowed(isChecked);
  }

  return (
    <PanelSwitchRow
      title={title}
      description={description}
      isChecked={isAllowed}
      onChange={changePermission}
    />
  );
}
