import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyPlaceholder,
  ErrorPlaceholder,
  getErrorMessage,
} from '../../../components';
import type { TutorialPlayerViewModel } from '../viewmodel/useTutorialPlayerViewModel';
import { VideoPage } from './VideoPage';
import { VideoPlaceholder } from './VideoPlaceholder';

export function PlayerContent({
  viewModel,
}: {
  viewModel: TutorialPlayerViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const { tutorial, videoBase64, loadError } = viewModel;

  if (viewModel.isRemoved) {
    return (
      <EmptyPlaceholder
        icon="movie-open-outline"
        title={t('tutorials.player.removed')}
        action={{ label: t('common.back'), onPress: viewModel.goBack }}
      />
    );
  }
  if (loadError || viewModel.status === 'error') {
    return (
      <ErrorPlaceholder
        title={t('tutorials.player.error')}
        message={
          loadError
            ? getErrorMessage(loadError)
            : t('tutorials.player.errorHint')
        }
        onRetry={viewModel.retryPlayback}
      />
    );
  }
  return tutorial && videoBase64 !== undefined ? (
    <VideoPage
      base64={videoBase64}
      label={tutorial.title}
      onMessage={viewModel.handleMessage}
    />
  ) : (
    <VideoPlaceholder />
  );
}
