import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListRow,
  PromptDialog,
  RowGroup,
  SectionHeader,
} from '../../../components';
import { useDeleteAccountViewModel } from '../viewmodel/useDeleteAccountViewModel';

export function DeleteAccountSection(): ReactElement {
  const { t } = useTranslation();
  const viewModel = useDeleteAccountViewModel();

  return (
    <>
      {viewModel.isSignedIn && (
        <>
          <SectionHeader label={t('account.section')} />
          <RowGroup>
            <ListRow
              icon="account-remove-outline"
              title={t('account.delete.action')}
              titleColor="error"
              onPress={viewModel.openDialog}
            />
          </RowGroup>
        </>
      )}
      <PromptDialog
        isVisible={viewModel.isDialogVisible}
        isDestructive
        icon="account-remove-outline"
        title={t('account.delete.title')}
        message={t('account.delete.message')}
        label={t('account.delete.prompt', { email: viewModel.email })}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="email"
        confirmLabel={t('common.delete')}
        canSubmit={viewModel.isAccountEmail}
        onSubmit={viewModel.deleteAccount}
        onClose={viewModel.closeDialog}
      />
    </>
  );
}
