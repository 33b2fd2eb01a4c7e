import {
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import {
  AppText,
  FontScalingContext,
  useStyles,
  useTheme,
} from '../../components';
import { createStyles } from './styles/Preview.styles';

/** Pads a preview and shows the lines that fit. A picture omits it, and reaches the card's edges. */
export function PreviewContent({
  children,
  style,
}: Pick<ViewProps, 'children' | 'style'>): ReactElement {
  const styles = useStyles(createStyles);
  return <View style={[styles.content, style]}>{children}</View>;
}

/** Fills the remaining height with caption text, which it clips after a whole line. */
export function PreviewText({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles(createStyles);
  const { typography } = useTheme();
  const { fontScale } = useWindowDimensions();
  const scale = useContext(FontScalingContext) ? fontScale : 1;
  const [availableHeight, setAvailableHeight] = useState(0);
  const lineHeight = typography.caption.lineHeight * scale;
  const height = Math.floor(availableHeight / lineHeight) * lineHeight;

  return (
    <View
      style={styles.textArea}
      onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      <View style={[styles.textClip, { height }]}>
        <View style={styles.text}>{children}</View>
      </View>
    </View>
  );
}

interface PreviewLineProps {
  label: string;
  value?: string;
  leading?: ReactNode;
  isDone?: boolean;
}

export function PreviewLine({
  label,
  value,
  leading,
  isDone = false,
}: PreviewLineProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.line}>
      {leading}
      <AppText
        variant="caption"
        color={isDone || value ? 'textSecondary' : 'text'}
        numberOfLines={1}
        style={[styles.fill, isDone && styles.done]}
      >
        {label}
      </AppText>
      {value ? (
        <AppText variant="captionMedium" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
    </View>
  );
}

/** The whole preview of an object that has no content. */
export function PreviewPlaceholder({
  message,
}: {
  message: string;
}): ReactElement {
  return (
    <PreviewContent>
      <AppText variant="caption" color="textSecondary">
        {message}
      </AppText>
    </PreviewContent>
  );
}
