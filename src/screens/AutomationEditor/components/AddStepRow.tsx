import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable, useStyles } from '../../../components';
import { createStyles } from '../styles/StepCard.styles';

interface AddStepRowProps {
  isFirst: boolean;
  onPress: () => void;
}

export function AddStepRow({
  isFirst,
  onPress,
}: AddStepRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Touchable
      feedback="fade"
      aria-label={t('automationEditor.addStep.title')}
      onPress={onPress}
      style={styles.row}
    >
      {!isFirst && <View style={[styles.connector, styles.lastConnector]} />}
      <View style={[styles.badge, styles.addBadge]}>
        <Icon name="plus" size={16} />
      </View>
      <View style={styles.addFrame}>
        <AppText variant="bodyStrong" color="primaryStrong">
          {t('automationEditor.addStep.title')}
        </AppText>
        {isFirst && (
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.addHint}
          >
            {t('automationEditor.noSteps')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
