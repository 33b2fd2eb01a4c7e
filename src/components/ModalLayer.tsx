import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalCounter } from './ModalCounter';
import { createStyles } from './styles/ModalLayer.styles';
import { useStyles } from './useStyles';
import { useTheme } from './useTheme';

export const MODAL_TRANSITION_MS = 220;

const ANIMATIONS = {
  sheet: { animationIn: 'slideInUp', animationOut: 'slideOutDown' },
  dialog: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
} as const;

export interface ModalProps {
  isVisible: boolean;
  /** The user asked to close it. The owner responds by clearing `isVisible`. */
  onClose: () => void;
  /** Called after the entry animation. Android opens no keyboard for an input focused earlier. */
  onShown?: () => void;
  /** Called after the exit animation. iOS cannot present another modal or a picker earlier. */
  onHidden?: () => void;
}

interface ModalLayerProps extends ModalProps {
  presentation: keyof typeof ANIMATIONS;
  /** Read by screen readers only. */
  label: string;
  children: ReactElement;
}

export function ModalLayer({
  isVisible,
  onClose,
  onShown,
  onHidden,
  presentation,
  label,
  children,
}: ModalLayerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { top, left, right } = useSafeAreaInsets();
  // react-native-animatable replaces a duration of 0 with its default.
  const durationMs = useReducedMotion() ? 1 : MODAL_TRANSITION_MS;

  // The exit animation shows the last visible content, so the owner may clear its state at once.
  const [visibleChildren, setVisibleChildren] = useState(children);
  if (isVisible && children !== visibleChildren) {
    setVisibleChildren(children);
  }

  return (
    <Modal
      {...ANIMATIONS[presentation]}
      aria-label={label}
      isVisible={isVisible}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      backdropTransitionInTiming={durationMs}
      // With a longer duration the backdrop flickers as the modal closes.
      backdropTransitionOutTiming={1}
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onBackButtonPress={onClose}
      onModalShow={() => onShown?.()}
      // This fires in the commit that removes the native modal, before that takes effect.
      onModalHide={() => requestAnimationFrame(() => onHidden?.())}
      style={styles.modal}
    >
      {/* A native modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <ModalCounter />
        {presentation === 'sheet' && (
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={styles.backdrop}
          />
        )}
        <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
          <View
            onAccessibilityEscape={onClose}
            style={[
              styles.overlay,
              styles[presentation],
              !isVisible && styles.inert,
              { marginTop: top, marginLeft: left, marginRight: right },
            ]}
          >
            {visibleChildren}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
