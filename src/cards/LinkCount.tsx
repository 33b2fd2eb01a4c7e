import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, useStyles } from '../components';
import { createStyles } from './styles/LinkCount.styles';

export function LinkCount({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View
      role="img"
      aria-label={t('cards.linkCount', { count })}
      style={styles.container}
    >
      <Icon name="link-variant" size={14} color="textSecondary" />
      <AppText variant="caption" color="textSecondary">
        {t('common.number', { value: count })}
      </AppText>
    </View>
  );
}
