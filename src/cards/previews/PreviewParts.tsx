import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, useStyles } from '../../components';
import { createStyles } from './styles/Preview.styles';

/** Pads a preview and spaces its lines. A picture omits it, and reaches the card's edges. */
export function PreviewContent({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles(createStyles);
  return <View style={styles.content}>{children}</View>;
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
