import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AsterismMark, useStyles } from '../../components';
import { createStyles } from './styles/StartupScreen.styles';

/** Continues the native launch screen until the appearance preference is read. */
export function StartupScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('shell.starting')}
      style={styles.screen}
    >
      <AsterismMark size={96} />
    </View>
  );
}
