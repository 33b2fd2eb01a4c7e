import type { PropsWithChildren, ReactElement } from 'react';
import {
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useStyles, useTheme } from '../../../components';
import { createStyles } from '../styles/panel.styles';

interface PanelSectionProps extends PropsWithChildren {
  isLast?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A part of the controls under the app bar. They have a background only where they span the window. */
export function PanelSection({
  isLast,
  style,
  children,
}: PanelSectionProps): ReactElement {
  const styles = useStyles(createStyles);
  const { sizes } = useTheme();
  const isFullWidth = useWindowDimensions().width <= sizes.maxContentWidth;

  return (
    <View
      style={[
        styles.section,
        isFullWidth && styles.surface,
        isFullWidth && isLast && styles.lastSection,
        style,
      ]}
    >
      {children}
    </View>
  );
}
