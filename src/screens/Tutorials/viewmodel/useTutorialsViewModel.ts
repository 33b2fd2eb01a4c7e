import type { QueryResult } from '../../../components/QueryBoundary';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { findNextTutorial, type Tutorial } from '../../../models/tutorials';
import { useListTutorialsQuery } from '../../../store/tutorialsApi';

interface TutorialsViewModel {
  query: QueryResult<Tutorial[]>;
  nextTutorial: Tutorial | undefined;
  otherTutorials: Tutorial[];
  playTutorial: (tutorialId: string) => void;
  goBack: () => void;
}

export function useTutorialsViewModel(): TutorialsViewModel {
  const { openScreen, goBack } = useAppNavigation();
  const query = useListTutorialsQuery();
  const tutorials = query.data ?? [];
  const nextTutorial = findNextTutorial(tutorials);

  return {
    query,
    nextTutorial,
    otherTutorials: tutorials.filter(tutorial => tutorial !== nextTutorial),
    playTutorial: tutorialId => openScreen('TutorialPlayer', { tutorialId }),
    goBack,
  };
}
