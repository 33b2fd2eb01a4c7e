import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmDialog,
  EmptyPlaceholder,
  ListHeader,
  QueryBoundary,
  RowList,
  Screen,
  ScreenHeader,
} from '../../components';
import { ConflictRow } from './components/ConflictRow';
import { useConflictsViewModel } from './viewmodel/useConflictsViewModel';

export function ConflictsScreen(): ReactElement {
  const { t } = useTranslation();
  const viewModel = useConflictsViewModel();
  const { selectedConflict } = viewModel;

  return (
    <Screen
      header={
        <ScreenHeader title={t('conflicts.title')} onBack={viewModel.goBack} />
      }
    >
      <QueryBoundary query={viewModel.conflicts}>
        {conflicts =>
          conflicts.length === 0 ? (
            <EmptyPlaceholder
              icon="source-branch"
              title={t('conflicts.emptyTitle')}
              message={t('conflicts.emptyMessage')}
            />
          ) : (
            <RowList
              items={conflicts}
              header={
                <ListHeader
                  description={t('conflicts.description')}
                  control={
                    viewModel.hasUnseenConflicts && (
                      <Button
                        variant="outlined"
                        isCompact
                        label={t('conflicts.markAllSeen')}
                        onPress={viewModel.markAllSeen}
                      />
                    )
                  }
                />
              }
              renderRow={conflict => (
                <ConflictRow
                  conflict={conflict}
                  onPress={() => viewModel.openConflict(conflict)}
                />
              )}
            />
          )
        }
      </QueryBoundary>
      <ConfirmDialog
        isVisible={selectedConflict !== null}
        icon="restore"
        title={t('conflicts.restore.title', {
          title: selectedConflict?.title || t('objects.untitled'),
        })}
        message={t(
          selectedConflict?.isSourceLive
            ? 'conflicts.restore.replaceMessage'
            : 'conflicts.restore.deletedMessage',
        )}
        confirmLabel={t('history.restore')}
        onConfirm={viewModel.restoreSelectedConflict}
        onClose={viewModel.closeDialog}
      />
    </Screen>
  );
}
