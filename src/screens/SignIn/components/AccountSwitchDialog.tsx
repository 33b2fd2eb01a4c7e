import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Notice } from '../../../components';
import { useAccountSwitchViewModel } from '../viewmodel/useAccountSwitchViewModel';
import { BackupOffer } from './BackupOffer';

export function AccountSwitchDialog(): ReactElement {
  const { t } = useTranslation();
  const viewModel = useAccountSwitchViewModel();
  const { previousEmail, nextEmail, unsyncedChanges } = viewModel;

  return (
    <ConfirmDialog
      isVisible={unsyncedChanges !== null}
      isDestructive
      icon="account-switch-outline"
      title={t('account.switch.title')}
      message={t('account.switch.message', { previousEmail, nextEmail })}
      confirmLabel={t('account.switch.confirm')}
      onConfirm={viewModel.confirmSwitch}
      onClose={viewModel.cancelSwitch}
      onHidden={viewModel.leaveScreen}
    >
      {unsyncedChanges?.hasChanges && (
        <Notice
          tone="warning"
          title={unsyncedChanges.message}
          message={t('account.switch.unsyncedHint')}
        />
      )}
      <BackupOffer />
    </ConfirmDialog>
  );
}
