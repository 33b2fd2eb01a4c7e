import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createStyles } from './styles/Switch.styles';
import { ToggleTarget, type ToggleProps } from './ToggleTarget';
import { useStyles } from './useStyles';

/** The track's inner width minus the thumb's width. */
const THUMB_TRANSLATION = 18;
const TRANSITION_MS = 150;

export function Switch(props: ToggleProps): ReactElement {
  const { isChecked } = props;
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isChecked ? THUMB_TRANSLATION : 0, {
          duration: TRANSITION_MS,
        }),
      },
    ],
  }));

  return (
    <ToggleTarget role="switch" {...props}>
      <View style={[styles.track, isChecked && styles.checked]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </ToggleTarget>
  );
}
