import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { useServices } from '../../../hooks/useServices';

interface DeleteAccountViewModel {
  isSignedIn: boolean;
  email: string;
  isDialogVisible: boolean;
  openDialog: () => void;
  closeDialog: () => void;
  isAccountEmail: (text: string) => boolean;
  deleteAccount: () => Promise<void>;
}

export function useDeleteAccountViewModel(): DeleteAccountViewModel {
  const { t } = useTranslation();
  const { accountService } = useServices();
  const { showSnackbar } = useSnackbar();
  const { status, email } = useAccount();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return {
    isSignedIn: status === 'signedIn',
    email: email ?? '',
    isDialogVisible,
    openDialog: () => setIsDialogVisible(true),
    closeDialog: () => setIsDialogVisible(false),
    isAccountEmail: text => text.toLowerCase() === email?.toLowerCase(),
    deleteAccount: async () => {
      await accountService.deleteAccount();
      showSnackbar({ message: t('account.delete.done') });
    },
  };
}
