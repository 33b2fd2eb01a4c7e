import { useState } from 'react';
import { useSubmission } from '../../../components';
import type { Platform } from '../../../platform/Platform';
import {
  shareRecoveryCopy,
  type RecoverySummary,
} from '../../../services/backup/shareRecoveryCopy';

interface RecoveryViewModel {
  isCopying: boolean;
  copyError: string | undefined;
  copySummary: RecoverySummary | null;
  saveCopy: () => void;
}

export function useRecoveryViewModel(platform: Platform): RecoveryViewModel {
  const { isSubmitting, errorMessage, submitAction } = useSubmission();
  const [copySummary, setCopySummary] = useState<RecoverySummary | null>(null);
  return {
    isCopying: isSubmitting,
    copyError: errorMessage,
    copySummary,
    saveCopy: () =>
      submitAction(() => shareRecoveryCopy(platform).then(setCopySummary)),
  };
}
