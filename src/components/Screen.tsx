import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from './BottomBar';
import { DragScrollView } from './drag/DragScrollView';
import { HasGutterContext } from './HasGutterContext';
import { ScreenBannerContext } from './ScreenBannerContext';
import { createStyles } from './styles/Screen.styles';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { IsInBarContext } from './useMaxFontScale';
import { useSnackbarOffset } from './useSnackbarOffset';
import { useStyles } from './useStyles';
import { useTheme } from './useTheme';

interface ScreenProps {
  header?: ReactNode;
  /** A padded bar that stays above the keyboard, for the screen's main button. */
  footer?: ReactNode;
  /** Floats over scrolling content, such as an `AddButton`. */
  overlay?: ReactNode;
  background?: 'background' | 'surface';
  /** Puts the children in a ScrollView with the page gutter. */
  isScrollable?: boolean;
  /** Lifts the width limit, for canvases and tables. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** The root of every screen. Keyboard avoidance requires it to start at the top of the window. */
export function Screen({
  header,
  footer,
  overlay,
  background = 'background',
  isScrollable,
  isFullWidth,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const banner = useContext(ScreenBannerContext);
  const isKeyboardVisible = useIsKeyboardVisible();
  // The tab bar and the keyboard each cover the bottom inset.
  const bottomInset = tabBarHeight > 0 || isKeyboardVisible ? 0 : insets.bottom;
  useSnackbarOffset(isKeyboardVisible ? 0 : tabBarHeight + bottomInset);
  const columnStyle = [
    !isFullWidth && styles.limitedWidth,
    { paddingLeft: insets.left, paddingRight: insets.right },
  ];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      {header}
      {banner}
      <View style={[styles.fill, columnStyle]}>
        {isScrollable ? (
          <DragScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
          >
            <HasGutterContext value>{children}</HasGutterContext>
          </DragScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {overlay}
      </View>
      {footer ? (
        <BottomBar>
          <View style={columnStyle}>
            <View style={styles.footer}>
              <IsInBarContext value>{footer}</IsInBarContext>
            </View>
          </View>
        </BottomBar>
      ) : null}
      <View
        style={[Boolean(footer) && styles.footerInset, { height: bottomInset }]}
      />
    </KeyboardAvoidingView>
  );
}
