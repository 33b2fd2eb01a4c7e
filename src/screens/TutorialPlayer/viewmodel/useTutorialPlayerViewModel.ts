import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useServices';
import { findNextTutorial, type Tutorial } from '../../../models/tutorials';
import {
  useListTutorialsQuery,
  useLoadTutorialVideoQuery,
} from '../../../store/tutorialsApi';
import type { PageMessage } from '../../../webviews/video/protocol';

type PlaybackStatus = 'loading' | PageMessage['type'];

export interface TutorialPlayerViewModel {
  tutorial: Tutorial | undefined;
  nextTutorial: Tutorial | undefined;
  /** A refresh has removed the tutorial from the catalogue. */
  isRemoved: boolean;
  videoBase64: string | undefined;
  loadError: unknown;
  status: PlaybackStatus;
  handleMessage: (message: PageMessage) => void;
  retryPlayback: () => void;
  goBack: () => void;
}

export function useTutorialPlayerViewModel(
  tutorialId: string,
): TutorialPlayerViewModel {
  const { tutorialService } = useServices();
  const { goBack } = useAppNavigation();
  const runAction = useActionRunner();
  const [status, setStatus] = useState<PlaybackStatus>('loading');
  const listQuery = useListTutorialsQuery();
  const tutorials = listQuery.data ?? [];
  const tutorial = tutorials.find(({ id }) => id === tutorialId);
  const videoQuery = useLoadTutorialVideoQuery(tutorial?.videoUrl ?? skipToken);
  const currentQuery = tutorial ? videoQuery : listQuery;

  function handleMessage({ type }: PageMessage): void {
    setStatus(type);
    if (type === 'playing') {
      runAction(() => tutorialService.markWatched(tutorialId));
    }
  }

  function retryPlayback(): void {
    setStatus('loading');
    currentQuery.refetch();
  }

  return {
    tutorial,
    nextTutorial: findNextTutorial(tutorials),
    isRemoved: listQuery.isSuccess && !tutorial,
    videoBase64: videoQuery.isFetching ? undefined : videoQuery.data,
    loadError: currentQuery.isFetching ? undefined : currentQuery.error,
    status,
    handleMessage,
    retryPlayback,
    goBack,
  };
}
