import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../cards/joinDetails';
import { formatTutorialDuration } from '../../../cards/tutorials/labels';
import { TutorialThumbnail } from '../../../cards/tutorials/TutorialThumbnail';
import { Icon, ListRow } from '../../../components';
import type { Tutorial } from '../../../models/tutorials';

interface TutorialRowProps {
  tutorial: Tutorial;
  onPress: () => void;
}

export function TutorialRow({
  tutorial,
  onPress,
}: TutorialRowProps): ReactElement {
  const { t } = useTranslation();
  const { title, topic, thumbnailUrl, watched } = tutorial;

  return (
    <ListRow
      title={title}
      subtitle={joinDetails([
        formatTutorialDuration(tutorial),
        watched ? t('tutorials.watched') : topic,
      ])}
      leading={<TutorialThumbnail url={thumbnailUrl} size="small" />}
      indicator={
        <Icon
          name={watched ? 'check-circle-outline' : 'play-circle-outline'}
          color={watched ? 'success' : 'primaryStrong'}
          size={24}
        />
      }
      onPress={onPress}
    />
  );
}
