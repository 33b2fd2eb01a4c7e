import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  Button,
  ConfirmDialog,
  EmptyPlaceholder,
  ListHeader,
  QueryBoundary,
  RowList,
  Screen,
  ScreenHeader,
} from '../../components';
import { RETENTION_DAYS } from '../../models/limits';
import { TrashEntryRow } from './components/TrashEntryRow';
import { useTrashViewModel } from './viewmodel/useTrashViewModel';

export function TrashScreen(): ReactElement {
  const { t } = useTranslation();
  const viewModel = useTrashViewModel();
  const {
    entries,
    entryCount,
    visibleModal,
    selectedEntry,
    selectedTitle,
    closeModal,
  } = viewModel;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('trash.title')}
          subtitle={
            entryCount > 0
              ? t('trash.itemCount', { count: entryCount })
              : undefined
          }
          onBack={viewModel.goBack}
        />
      }
    >
      <QueryBoundary query={entries}>
        {items =>
          items.length === 0 ? (
            <EmptyPlaceholder
              icon="trash-can-outline"
              title={t('trash.emptyTitle')}
              message={t('trash.emptyMessage', { dayCount: RETENTION_DAYS })}
            />
          ) : (
            <RowList
              items={items}
              header={
                <ListHeader
                  description={t('trash.retention', {
                    dayCount: RETENTION_DAYS,
                  })}
                  control={
                    <Button
                      variant="outlined"
                      isCompact
                      label={t('trash.emptyTrash.action')}
                      onPress={viewModel.openEmptyTrashDialog}
                    />
                  }
                />
              }
              renderRow={entry => (
                <TrashEntryRow
                  entry={entry}
                  isRestoring={entry.id === viewModel.restoringEntryId}
                  onOpenMenu={() => viewModel.openMenu(entry)}
                  onRestore={() => viewModel.restoreEntry(entry)}
                />
              )}
              onEndReached={entries.loadNextPage}
            />
          )
        }
      </QueryBoundary>
      <ActionSheet
        isVisible={visibleModal === 'menu'}
        title={selectedTitle}
        actions={viewModel.menuActions}
        onClose={closeModal}
      />
      <ConfirmDialog
        isVisible={visibleModal === 'deleteForever'}
        isDestructive
        icon="delete-forever-outline"
        title={t('trash.deleteForever.title', { title: selectedTitle })}
        message={t(`trash.deleteForever.${selectedEntry?.kind ?? 'object'}`)}
        confirmLabel={t('common.delete')}
        onConfirm={viewModel.confirmDeleteForever}
        onHidden={viewModel.startConfirmedPurge}
        onClose={closeModal}
      />
      <ConfirmDialog
        isVisible={visibleModal === 'emptyTrash'}
        isDestructive
        icon="delete-forever-outline"
        title={t('trash.emptyTrash.title')}
        message={t('trash.emptyTrash.message', { count: entryCount })}
        confirmLabel={t('trash.emptyTrash.confirm')}
        onConfirm={viewModel.confirmEmptyTrash}
        onHidden={viewModel.startConfirmedPurge}
        onClose={closeModal}
      />
    </Screen>
  );
}
