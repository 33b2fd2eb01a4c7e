import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  ProgressBar,
  SectionHeader,
  useStyles,
} from '../../../components';
import { FREE_UNIVERSE_LIMIT } from '../../../models/limits';
import { createStyles } from '../styles/FreePlanSection.styles';

interface FreePlanSectionProps {
  universeCount: number;
  onUpgrade: () => void;
}

export function FreePlanSection({
  universeCount,
  onUpgrade,
}: FreePlanSectionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const usage = t('universes.freePlan.usage', {
    count: universeCount,
    limit: FREE_UNIVERSE_LIMIT,
  });

  return (
    <>
      <SectionHeader label={t('universes.freePlan.title')} />
      <Card style={styles.card}>
        <View style={styles.header}>
          <AppText style={styles.usage}>{usage}</AppText>
          <Button
            variant="text"
            isCompact
            label={t('universes.freePlan.upgrade')}
            onPress={onUpgrade}
            style={styles.button}
          />
        </View>
        <ProgressBar
          isSegmented
          label={usage}
          value={universeCount}
          max={FREE_UNIVERSE_LIMIT}
        />
      </Card>
    </>
  );
}
