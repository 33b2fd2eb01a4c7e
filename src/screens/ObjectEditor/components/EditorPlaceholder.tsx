import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyPlaceholder,
  ErrorPlaceholder,
  LoadingPlaceholder,
} from '../../../components';
import { RETENTION_DAYS } from '../../../models/limits';
import type { ObjectEditorViewModel } from '../viewmodel/useObjectEditorViewModel';
import { EditorSkeleton } from './EditorSkeleton';

/** Replaces the editor while the object is loading, deleted, unreadable or missing. */
export function EditorPlaceholder({
  viewModel,
}: {
  viewModel: ObjectEditorViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const { object, isLoading } = viewModel.state;

  if (isLoading) {
    return (
      <LoadingPlaceholder>
        <EditorSkeleton />
      </LoadingPlaceholder>
    );
  }
  if (object !== null) {
    return (
      <EmptyPlaceholder
        icon="trash-can-outline"
        color="neutral"
        title={t('editor.deleted.title', {
          title: object.title || t('objects.untitled'),
        })}
        message={t('editor.deleted.message', { dayCount: RETENTION_DAYS })}
        action={{
          icon: 'restore',
          label: t('editor.deleted.restore'),
          onPress: () => viewModel.restoreObject(object.id),
        }}
      />
    );
  }
  if (viewModel.errorMessage !== undefined) {
    return (
      <ErrorPlaceholder
        message={viewModel.errorMessage}
        onRetry={viewModel.retryOperation}
      />
    );
  }
  return (
    <EmptyPlaceholder
      icon="file-question-outline"
      color="neutral"
      title={t('editor.missing.title')}
      message={t('editor.missing.message')}
      action={{ label: t('editor.missing.goBack'), onPress: viewModel.goBack }}
    />
  );
}
