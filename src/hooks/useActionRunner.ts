import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components';
import { FreeLimitError } from '../models/errors';
import { describeError } from '../store/describeError';
import { useAppNavigation } from './useAppNavigation';

/** Resolves to whether `action` succeeded. It never rejects. */
export type RunAction = (action: () => Promise<unknown>) => Promise<boolean>;

/** A free limit opens Upgrade. Any other failure shows in a snackbar. */
export function useActionRunner(): RunAction {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const { showSnackbar } = useSnackbar();

  return useCallback(
    async action => {
      try {
        await action();
        return true;
      } catch (error) {
        if (error instanceof FreeLimitError) {
          openScreen('Upgrade', { violation: error.violation });
        } else {
          const { messageKey, messageValues } = describeError(error);
          showSnackbar({ message: t(messageKey, messageValues) });
        }
        return false;
      }
    },
    [openScreen, showSnackbar, t],
  );
}
