import { useCallback, useState } from 'react';
import type {
  PermissionControl,
  PermissionStatus,
} from '../platform/PermissionControl';
import { useActionRunner } from './useActionRunner';
import { useForegroundEffect } from './useForegroundEffect';

export interface PermissionState {
  /** Null until the first check completes. */
  status: PermissionStatus | null;
  requestPermission: () => void;
  openSettings: () => void;
}

/** Checks again on foreground, because the user may return from the system settings. */
export function usePermission(control: PermissionControl): PermissionState {
  const runAction = useActionRunner();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useForegroundEffect(
    useCallback(
      () => runAction(() => control.getPermission().then(setStatus)),
      [control, runAction],
    ),
  );

  return {
    status,
    requestPermission: () =>
      runAction(() => control.requestPermission().then(setStatus)),
    openSettings: () => runAction(() => control.openSettings()),
  };
}
