import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, ConfirmDialog } from '../../../components';
import type { TypeEditorViewModel } from '../viewmodel/useTypeEditorViewModel';

export function TypeModals({
  viewModel,
}: {
  viewModel: TypeEditorViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const { draft, isNew, objectCount, visibleModal, showModal } = viewModel;
  const name = draft.storedType?.name ?? '';
  const invalidNameTitle = t(
    isNew ? 'typeEditor.leave.newTitle' : 'typeEditor.leave.editTitle',
  );
  const closeModal = (): void => showModal(null);

  return (
    <>
      <ActionSheet
        isVisible={visibleModal === 'menu'}
        title={name}
        actions={[
          {
            icon: 'trash-can-outline',
            label: t('typeEditor.deleteType.action'),
            isDestructive: true,
            onPress: () => showModal('delete'),
          },
        ]}
        onClose={closeModal}
      />
      <ConfirmDialog
        isVisible={visibleModal === 'delete'}
        isDestructive
        icon="trash-can-outline"
        title={t('typeEditor.deleteType.title', { name })}
        message={t('typeEditor.deleteType.message', { count: objectCount })}
        confirmLabel={t('common.delete')}
        onConfirm={viewModel.deleteType}
        onClose={closeModal}
        onHidden={viewModel.runPendingNavigation}
      />
      <ConfirmDialog
        isVisible={visibleModal === 'leave'}
        isDestructive
        title={draft.saveError ? t('editor.leave.title') : invalidNameTitle}
        message={draft.saveError ? t('editor.leave.message') : draft.nameError}
        confirmLabel={t('typeEditor.leave.discard')}
        cancelLabel={t('typeEditor.leave.stay')}
        onConfirm={viewModel.discardAndLeave}
        onClose={closeModal}
        onHidden={viewModel.runPendingNavigation}
      />
    </>
  );
}
