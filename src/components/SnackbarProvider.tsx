import {
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { MAX_BAR_FONT_SCALE } from '../theme';
import { AppText } from './AppText';
import { createStyles } from './styles/SnackbarProvider.styles';
import { useAnnouncement } from './useAnnouncement';
import {
  SnackbarContext,
  type SnackbarOptions,
  type SnackbarController,
} from './useSnackbar';
import { SnackbarOffsetContext } from './useSnackbarOffset';
import { useStyles } from './useStyles';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

interface SnackbarState extends SnackbarOptions {
  sequenceNumber: number;
  isVisible: boolean;
}

interface SnackbarViewProps extends SnackbarState {
  onDismiss: () => void;
}

function SnackbarView({
  message,
  onUndo,
  action,
  isVisible,
  onDismiss,
}: SnackbarViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const button = onUndo ? { label: t('common.undo'), onPress: onUndo } : action;
  useAnnouncement(message);

  return (
    <Snackbar
      visible={isVisible}
      duration={button ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
      action={
        button && {
          ...button,
          disabled: !isVisible,
          maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
          contentStyle: styles.action,
          labelStyle: styles.actionLabel,
        }
      }
      elevation={0}
      onDismiss={onDismiss}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      <AppText
        variant="secondary"
        color="onInverseSurface"
        numberOfLines={4}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {message}
      </AppText>
    </Snackbar>
  );
}

export function SnackbarProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles(createStyles);
  const [snackbar, setSnackbar] = useState<SnackbarState>({
    message: '',
    sequenceNumber: 0,
    isVisible: false,
  });
  const [offset, setOffset] = useState(0);

  const controller = useMemo<SnackbarController>(
    () => ({
      showSnackbar: options =>
        setSnackbar(({ sequenceNumber }) => ({
          ...options,
          sequenceNumber: sequenceNumber + 1,
          isVisible: true,
        })),
    }),
    [],
  );
  const adjustOffset = useCallback(
    (delta: number) => setOffset(current => current + delta),
    [],
  );

  // A snackbar's action may have shown the next one, which must stay visible.
  function dismissSnackbar(): void {
    setSnackbar(current =>
      current === snackbar ? { ...current, isVisible: false } : current,
    );
  }

  return (
    <SnackbarContext value={controller}>
      <SnackbarOffsetContext value={adjustOffset}>
        {children}
      </SnackbarOffsetContext>
      <KeyboardAvoidingView
        testID="snackbar-layer"
        behavior="padding"
        style={styles.overlay}
      >
        <View style={[styles.anchor, { marginBottom: offset }]}>
          {/* A new key restarts the timeout. */}
          <SnackbarView
            key={snackbar.sequenceNumber}
            {...snackbar}
            onDismiss={dismissSnackbar}
          />
        </View>
      </KeyboardAvoidingView>
    </SnackbarContext>
  );
}
