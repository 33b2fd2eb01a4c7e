import { useState } from 'react';
import { useDeferredAction } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePreference } from '../../../hooks/usePreference';
import { useServices } from '../../../hooks/useServices';
import {
  useUnsyncedChanges,
  type UnsyncedChanges,
} from '../../../hooks/useUnsyncedChanges';
import type { Entitlement } from '../../../models/limits';
import { entitlementPreference } from '../../../models/preferences';

interface AccountViewModel {
  /** Null unless signed in. */
  email: string | null;
  /** Null while it loads. */
  entitlement: Entitlement | null;
  /** Null while the sign-out dialog is hidden. */
  unsyncedChanges: UnsyncedChanges | null;
  openSignIn: () => void;
  openUpgrade: () => void;
  openSignOutDialog: () => void;
  closeSignOutDialog: () => void;
  confirmSignOut: () => void;
  /** Call it when the dialog has hidden, because signing out opens another screen. */
  completeSignOut: () => void;
}

export function useAccountViewModel(): AccountViewModel {
  const { accountService } = useServices();
  const { status, email } = useAccount();
  const entitlement = usePreference(entitlementPreference);
  const { openScreen } = useAppNavigation();
  const runAction = useActionRunner();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsyncedChanges = useUnsyncedChanges(isConfirming);

  return {
    email: status === 'signedIn' ? email : null,
    entitlement: entitlement.isLoading ? null : entitlement.value,
    unsyncedChanges,
    openSignIn: () => openScreen('SignIn'),
    openUpgrade: () => openScreen('Upgrade'),
    openSignOutDialog: () => setIsConfirming(true),
    closeSignOutDialog: () => setIsConfirming(false),
    confirmSignOut: () =>
      deferAction(() => runAction(() => accountService.signOut())),
    completeSignOut: runDeferredAction,
  };
}
