import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../cards/joinDetails';
import { formatTutorialDuration } from '../../../cards/tutorials/labels';
import { TutorialThumbnail } from '../../../cards/tutorials/TutorialThumbnail';
import {
  AppText,
  Icon,
  IconButton,
  Touchable,
  useIsTextLarge,
  useStyles,
} from '../../../components';
import { createStyles } from '../styles/TutorialBanner.styles';
import type { TutorialHint } from '../viewmodel/useTutorialHint';

interface TutorialBannerProps {
  hint: TutorialHint;
  pluralName: string;
}

export function TutorialBanner({
  hint: { tutorial, playTutorial, dismissHint },
  pluralName,
}: TutorialBannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();

  return (
    <View style={styles.banner}>
      <Touchable onPress={playTutorial} style={styles.body}>
        {!isTextLarge && (
          <TutorialThumbnail url={tutorial.thumbnailUrl} size="small">
            <View style={styles.playBadge}>
              <Icon name="play" size={20} color="onBrand" />
            </View>
          </TutorialThumbnail>
        )}
        <View style={styles.labels}>
          <AppText variant="secondaryStrong" style={styles.title}>
            {t('tutorials.hint.title', {
              pluralName: pluralName.toLowerCase(),
            })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {tutorial.description}
          </AppText>
          <AppText variant="secondaryStrong" color="primaryStrong">
            {joinDetails([
              t('tutorials.hint.action'),
              formatTutorialDuration(tutorial),
            ])}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.dismissButton}>
        <IconButton
          icon="close"
          size={18}
          color="textSecondary"
          label={t('tutorials.hint.dismiss')}
          onPress={dismissHint}
        />
      </View>
    </View>
  );
}
