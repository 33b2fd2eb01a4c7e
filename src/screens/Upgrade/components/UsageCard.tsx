import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, ProgressBar, useStyles } from '../../../components';
import { FREE_OBJECT_LIMIT, FREE_UNIVERSE_LIMIT } from '../../../models/limits';
import type { UniverseSummary } from '../../../models/universes';
import { createStyles } from '../styles/UsageCard.styles';

const LIMITS = { universes: FREE_UNIVERSE_LIMIT, objects: FREE_OBJECT_LIMIT };

interface UsageMeterProps {
  label: string;
  resource: keyof typeof LIMITS;
  usedCount: number;
}

function UsageMeter({
  label,
  resource,
  usedCount,
}: UsageMeterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const limit = LIMITS[resource];

  return (
    <View style={styles.meter}>
      <View style={styles.labels}>
        <AppText
          variant="secondaryMedium"
          numberOfLines={1}
          style={styles.name}
        >
          {label}
        </AppText>
        {usedCount >= limit ? (
          <AppText variant="secondaryStrong" color="warning">
            {t('upgrade.usage.limitReached', { usedCount, limit })}
          </AppText>
        ) : (
          <AppText variant="secondary" color="textSecondary">
            {t(`upgrade.usage.${resource}`, { usedCount, limit })}
          </AppText>
        )}
      </View>
      <ProgressBar
        label={label}
        value={usedCount}
        max={limit}
        isSegmented={resource === 'universes'}
      />
    </View>
  );
}

export function UsageCard({
  universes,
}: {
  universes: readonly UniverseSummary[];
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      <UsageMeter
        label={t('upgrade.usage.universesLabel')}
        resource="universes"
        usedCount={universes.length}
      />
      {universes.map(universe => (
        <UsageMeter
          key={universe.id}
          label={universe.name}
          resource="objects"
          usedCount={universe.objectCount}
        />
      ))}
    </Card>
  );
}
