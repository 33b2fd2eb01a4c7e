import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  AppText,
  AsterismMark,
  useIsKeyboardVisible,
  useStyles,
} from '../../../components';
import { createStyles } from '../styles/SignInHero.styles';
import { Constellation } from './Constellation';

// In a shorter window, the full hero would push the form's buttons out of view.
const MIN_FULL_WINDOW_HEIGHT = 720;

export function SignInHero(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();

  if (isKeyboardVisible || height < MIN_FULL_WINDOW_HEIGHT * fontScale) {
    return (
      <View style={[styles.hero, styles.compact]}>
        <AsterismMark size={56} hasTile={false} />
        <AppText variant="number" color="onBrand">
          {t('shell.appName')}
        </AppText>
      </View>
    );
  }
  return (
    <View style={[styles.hero, styles.full]}>
      <Constellation />
      <AsterismMark size={136} hasTile={false} />
      <AppText variant="number" color="onBrand" style={styles.name}>
        {t('shell.appName')}
      </AppText>
      <AppText variant="heading" color="onBrand" style={styles.tagline}>
        {t('signIn.tagline')}
      </AppText>
    </View>
  );
}
