import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { AsterismMark, useStyles } from '../../components';
import { createStyles } from './styles/StartupScreen.styles';

/** Identical in both themes, because it shows before the appearance preference is read. */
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
      <StatusBar barStyle="light-content" />
      <AsterismMark size={160} hasTile={false} />
    </View>
  );
}
