import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useServices';
import { findHintTutorial, type Tutorial } from '../../../models/tutorials';
import { useListTutorialsQuery } from '../../../store/tutorialsApi';

export interface TutorialHint {
  tutorial: Tutorial;
  playTutorial: () => void;
  dismissHint: () => void;
}

export function useTutorialHint(typeId: string): TutorialHint | undefined {
  const { tutorialService } = useServices();
  const { openScreen } = useAppNavigation();
  const runAction = useActionRunner();
  const { data: tutorials = [] } = useListTutorialsQuery();
  const tutorial = findHintTutorial(tutorials, typeId);

  return (
    tutorial && {
      tutorial,
      playTutorial: () =>
        openScreen('TutorialPlayer', { tutorialId: tutorial.id }),
      dismissHint: () =>
        runAction(() => tutorialService.dismissHint(tutorial.id)),
    }
  );
}
