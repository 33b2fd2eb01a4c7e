import { useSubmission } from '../../../components';
import type { Platform } from '../../../platform/Platform';
import { shareRecoveryCopy } from '../../../services/backup/shareRecoveryCopy';

interface RecoveryViewModel {
  isCopying: boolean;
  copyError: string | undefined;
  saveCopy: () => void;
}

export function useRecoveryViewModel(platform: Platform): RecoveryViewModel {
  const { isSubmitting, errorMessage, submitAction } = useSubmission();
  return {
    isCopying: isSubmitting,
    copyError: errorMessage,
    saveCopy: () => submitAction(() => shareRecoveryCopy(platform)),
  };
}
