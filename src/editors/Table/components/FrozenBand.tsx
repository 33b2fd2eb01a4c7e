import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStyles } from '../../../components';
import { createStyles } from '../styles/Grid.styles';
import type { GridViewport } from '../viewmodel/useGridViewport';
import type { TableViewProps } from '../viewmodel/useTableViewModel';

export interface GridPartProps extends TableViewProps {
  viewport: GridViewport;
}

interface FrozenBandProps {
  viewport: GridViewport;
  frozenCell: ReactNode;
  /** The cells of the mounted scrolling columns. */
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** The header or the totals. It follows the horizontal scroll on the UI thread. */
export function FrozenBand({
  viewport,
  frozenCell,
  children,
  style,
}: FrozenBandProps): ReactElement {
  const styles = useStyles(createStyles);
  const { offset } = viewport.horizontal;
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -offset.value }],
  }));
  const contentStyle = {
    width: viewport.layout.scrollingWidth,
    paddingLeft: viewport.scrollingFrames.at(0)?.left,
  };

  return (
    <View style={[styles.band, style]}>
      {frozenCell}
      <View style={styles.grid}>
        <Animated.View style={[styles.bandContent, contentStyle, scrollStyle]}>
          {children}
        </Animated.View>
      </View>
    </View>
  );
}
