import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, ScreenHeader } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { PlayerContent } from './components/PlayerContent';
import { useTutorialPlayerViewModel } from './viewmodel/useTutorialPlayerViewModel';

function TutorialPlayer({
  navigation,
  route,
}: ScreenProps<'TutorialPlayer'>): ReactElement {
  const { t } = useTranslation();
  const viewModel = useTutorialPlayerViewModel(route.params.tutorialId);
  const { tutorial, nextTutorial, status, goBack } = viewModel;
  const endAction = nextTutorial
    ? {
        label: t('tutorials.player.next', { title: nextTutorial.title }),
        onPress: () => navigation.setParams({ tutorialId: nextTutorial.id }),
      }
    : { label: t('common.done'), onPress: goBack };

  return (
    <Screen
      isFullWidth
      header={<ScreenHeader isModal title={tutorial?.title} onBack={goBack} />}
      footer={status === 'ended' && <Button {...endAction} />}
    >
      <PlayerContent viewModel={viewModel} />
    </Screen>
  );
}

/** The key discards the previous video's state when the next one starts. */
export function TutorialPlayerScreen(
  props: ScreenProps<'TutorialPlayer'>,
): ReactElement {
  return <TutorialPlayer key={props.route.params.tutorialId} {...props} />;
}
