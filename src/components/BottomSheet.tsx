import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DragScrollBoundary, DragScrollView } from './drag/DragScrollView';
import { HasGutterContext } from './HasGutterContext';
import { ModalLayer, type ModalProps } from './ModalLayer';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { createStyles } from './styles/BottomSheet.styles';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { IsInBarContext } from './useMaxFontScale';
import { useStyles } from './useStyles';
import { useSwipeToClose } from './useSwipeToClose';

interface SheetPanelProps extends SheetHeaderProps {
  /** Fills the window's height instead of fitting the content. */
  isTall?: boolean;
  /** False for content that scrolls and pads itself. A FlashList also needs `isTall`. */
  isScrollable?: boolean;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

function SheetPanel({
  isTall,
  isScrollable = true,
  footer,
  children,
  ...headerProps
}: SheetPanelProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const paddingBottom = useIsKeyboardVisible() ? 0 : insets.bottom;
  const { gesture, animatedStyle } = useSwipeToClose(headerProps.onClose);
  const heightStyle = isTall ? styles.tall : styles.fitted;

  return (
    <Animated.View
      style={[styles.panel, heightStyle, { paddingBottom }, animatedStyle]}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>
          <SheetHeader {...headerProps} />
        </View>
      </GestureDetector>
      <HasGutterContext value={isScrollable}>
        {isScrollable ? (
          <DragScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={heightStyle}
            contentContainerStyle={styles.content}
          >
            {children}
          </DragScrollView>
        ) : (
          <View style={heightStyle}>{children}</View>
        )}
      </HasGutterContext>
      {footer ? (
        <View style={styles.footer}>
          <IsInBarContext value>{footer}</IsInBarContext>
        </View>
      ) : null}
    </Animated.View>
  );
}

export function BottomSheet({
  isVisible,
  onShown,
  onHidden,
  ...panelProps
}: ModalProps & SheetPanelProps): ReactElement {
  return (
    <ModalLayer
      presentation="sheet"
      label={panelProps.title}
      isVisible={isVisible}
      onClose={panelProps.onClose}
      onShown={onShown}
      onHidden={onHidden}
    >
      <DragScrollBoundary>
        <SheetPanel {...panelProps} />
      </DragScrollBoundary>
    </ModalLayer>
  );
}
