import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../theme';
import { AppText } from './AppText';
import { createStyles } from './styles/AppBar.styles';
import { TopBar } from './TopBar';
import { useStyles } from './useStyles';
import { useTheme } from './useTheme';

interface AppBarProps {
  title: string;
  /** Usually an `AppBarButton`. */
  trailing?: ReactNode;
}

/** The header of a tab's first screen. */
export function AppBar({ title, trailing }: AppBarProps): ReactElement {
  const { colorScheme } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <TopBar
      statusBarStyle="light-content"
      style={[styles.bar, colorScheme === 'dark' && styles.bordered]}
    >
      <View style={styles.row}>
        <AppText
          role="heading"
          variant="title"
          color="onAppBar"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {trailing}
      </View>
    </TopBar>
  );
}
