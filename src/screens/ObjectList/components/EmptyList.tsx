import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { EmptyPlaceholder } from '../../../components';
import type { ObjectTypeInfo } from '../../../hooks/useObjectTypes';
import type { TutorialHint } from '../viewmodel/useTutorialHint';
import { BoardIllustration } from './BoardIllustration';
import { TutorialBanner } from './TutorialBanner';

/** In a shorter window, the banner and a picture together would push the button out of view. */
const MIN_WINDOW_HEIGHT_FOR_BOTH = 700;

interface EmptyListProps {
  type: ObjectTypeInfo;
  universeName: string;
  hint: TutorialHint | undefined;
  onCreate: () => void;
}

export function EmptyList({
  type,
  universeName,
  hint,
  onCreate,
}: EmptyListProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const hasPicture = !hint || height >= MIN_WINDOW_HEIGHT_FOR_BOTH * fontScale;
  const picture =
    type.id === 'board'
      ? { illustration: <BoardIllustration /> }
      : { icon: type.icon, color: type.color };

  return (
    <>
      {hint && <TutorialBanner hint={hint} pluralName={type.pluralName} />}
      <EmptyPlaceholder
        {...(hasPicture && picture)}
        title={type.formatEmptyTitle(universeName)}
        message={type.description}
        action={{ icon: 'plus', label: type.createLabel, onPress: onCreate }}
      />
    </>
  );
}
