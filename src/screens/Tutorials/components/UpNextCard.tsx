import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../cards/joinDetails';
import { formatTutorialDuration } from '../../../cards/tutorials/labels';
import { TutorialThumbnail } from '../../../cards/tutorials/TutorialThumbnail';
import {
  AppText,
  Button,
  Card,
  Touchable,
  useStyles,
} from '../../../components';
import type { Tutorial } from '../../../models/tutorials';
import { createStyles } from '../styles/UpNextCard.styles';

interface UpNextCardProps {
  tutorial: Tutorial;
  onPress: () => void;
}

export function UpNextCard({
  tutorial,
  onPress,
}: UpNextCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { title, description, thumbnailUrl } = tutorial;
  const durationLabel = formatTutorialDuration(tutorial);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={joinDetails([title, durationLabel])}
        onPress={onPress}
        style={styles.picture}
      >
        <TutorialThumbnail url={thumbnailUrl} size="large">
          <View style={styles.badge}>
            <AppText variant="captionMedium" color="onStatusBanner">
              {durationLabel}
            </AppText>
          </View>
        </TutorialThumbnail>
      </Touchable>
      <View style={styles.details}>
        <View style={styles.labels}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        </View>
        <Button
          icon="play"
          label={t('tutorials.play')}
          aria-label={t('tutorials.playNamed', { title })}
          isCompact
          onPress={onPress}
        />
      </View>
    </Card>
  );
}
