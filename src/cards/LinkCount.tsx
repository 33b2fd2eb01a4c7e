import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, useStyles } from '../components';
import { MAX_LINK_COUNT } from '../models/objectList';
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
        {count >= MAX_LINK_COUNT
          ? t('cards.moreThan', { value: MAX_LINK_COUNT - 1 })
          : t('common.number', { value: count })}
      </AppText>
    </View>
  );
}
