import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { createStyles } from './styles/Touchable.styles';
import { useStyles } from './useStyles';
import { useTheme } from './useTheme';

interface TouchableProps
  extends Omit<
    PressableProps,
    | 'children'
    | 'style'
    | 'disabled'
    | 'onPress'
    | 'onLongPress'
    | 'onPressIn'
    | 'onPressOut'
  > {
  /** `fade` suits a control that is drawn smaller than its touch target. */
  feedback?: 'highlight' | 'fade';
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Touchable({
  feedback = 'highlight',
  role = 'button',
  style,
  children,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  if (feedback === 'fade') {
    return (
      <Pressable
        role={role}
        style={({ pressed }) => [style, pressed && styles.faded]}
        {...pressableProps}
      >
        {children}
      </Pressable>
    );
  }
  // `borderless` clips the highlight to the corner radius. TouchableRipple takes one child.
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colors.pressedOverlay}
      underlayColor={colors.pressedOverlay}
      style={style}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
