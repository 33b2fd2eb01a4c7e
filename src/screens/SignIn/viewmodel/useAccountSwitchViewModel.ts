import { useIsFocused } from '@react-navigation/native';
import { useAccount } from '../../../hooks/useAccount';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useServices } from '../../../hooks/useServices';
import {
  useUnsyncedChanges,
  type UnsyncedChanges,
} from '../../../hooks/useUnsyncedChanges';
import { useSignInNavigation } from './useSignInNavigation';

interface AccountSwitchViewModel {
  previousEmail: string;
  nextEmail: string;
  /** Null while the dialog is hidden. */
  unsyncedChanges: UnsyncedChanges | null;
  confirmSwitch: () => Promise<void>;
  cancelSwitch: () => void;
  /** Call it when the dialog has hidden. iOS cannot remove a screen while it presents a dialog. */
  leaveScreen: () => void;
}

export function useAccountSwitchViewModel(): AccountSwitchViewModel {
  const { accountService } = useServices();
  const { email, switchEmail } = useAccount();
  const { resetNavigation, openEmailForm } = useSignInNavigation();
  const runAction = useActionRunner();
  // The link screen may cover the code screen, and both render this dialog.
  const isRequested = useIsFocused() && switchEmail !== null;
  const unsyncedChanges = useUnsyncedChanges(isRequested);

  return {
    previousEmail: email ?? '',
    nextEmail: switchEmail ?? '',
    unsyncedChanges,
    confirmSwitch: () => accountService.confirmAccountSwitch(),
    cancelSwitch: () => runAction(() => accountService.cancelSignIn()),
    leaveScreen: () =>
      accountService.getState().status === 'signedIn'
        ? resetNavigation()
        : openEmailForm(),
  };
}
