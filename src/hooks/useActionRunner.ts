import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { getErrorMessage, useSnackbar } from '../components';
import { FreeLimitError } from '../models/errors';
import { entitlementPreference } from '../models/preferences';
import { describeError } from '../store/describeError';
import { useAppNavigation } from './useAppNavigation';
import { useServices } from './useServices';

interface ActionOptions {
  /** Called when the action opened Upgrade and the user returns with the full version. */
  onUnlock?: () => void;
}

/** Resolves to whether `action` succeeded. It never rejects. */
export type RunAction = (
  action: () => Promise<unknown>,
  options?: ActionOptions,
) => Promise<boolean>;

/** A free limit opens Upgrade. Any other failure shows in a snackbar. */
export function useActionRunner(): RunAction {
  const { openScreen } = useAppNavigation();
  const { showSnackbar } = useSnackbar();
  const navigation = useNavigation();
  const { preferenceService } = useServices();

  const resumeAfterUpgrade = useCallback(
    (onUnlock: () => void) => {
      const unsubscribe = navigation.addListener('focus', async () => {
        unsubscribe();
        const entitlement = await preferenceService.getPreference(
          entitlementPreference,
        );
        if (entitlement === 'full') {
          onUnlock();
        }
      });
    },
    [navigation, preferenceService],
  );

  return useCallback(
    async (action, { onUnlock } = {}) => {
      try {
        await action();
        return true;
      } catch (error) {
        if (error instanceof FreeLimitError) {
          openScreen('Upgrade', { violation: error.violation });
          if (onUnlock) {
            resumeAfterUpgrade(onUnlock);
          }
        } else {
          showSnackbar({ message: getErrorMessage(describeError(error)) });
        }
        return false;
      }
    },
    [openScreen, resumeAfterUpgrade, showSnackbar],
  );
}
