import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroHeading, Notice, useStyles } from '../../../components';
import type { RestoreOutcome } from '../../../services/backup/RestoreService';
import { createStyles } from '../styles/RestoreScreen.styles';

export function RestoreResult({
  universe,
  objectCount,
  droppedDependencyCount,
}: RestoreOutcome & { objectCount: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.result}>
      <HeroHeading
        icon="check"
        color="success"
        title={t('restore.finished')}
        message={t('restore.result', {
          count: objectCount,
          name: universe.name,
        })}
      />
      {droppedDependencyCount > 0 && (
        <Notice
          tone="warning"
          title={t('trash.droppedDependencies', {
            count: droppedDependencyCount,
          })}
        />
      )}
    </View>
  );
}
