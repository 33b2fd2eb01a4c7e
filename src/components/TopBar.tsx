import type { ReactElement, ReactNode } from 'react';
import {
  StatusBar,
  View,
  type StyleProp,
  type StatusBarStyle,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsScreenFocused } from './useIsScreenFocused';

interface TopBarProps {
  statusBarStyle: StatusBarStyle;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Extends under the status bar, and styles it while this screen is the focused one. */
export function TopBar({
  statusBarStyle,
  style,
  children,
}: TopBarProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const isFocused = useIsScreenFocused();

  return (
    <View
      style={[
        style,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {isFocused && <StatusBar barStyle={statusBarStyle} />}
      {children}
    </View>
  );
}
