import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useStyles, useTheme } from '../../../components';
import { createStyles } from '../styles/VideoPlaceholder.styles';

export function VideoPlaceholder(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.backdrop}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.onImageBackdrop}
      />
    </View>
  );
}
