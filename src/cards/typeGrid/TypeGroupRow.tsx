import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText, useStyles } from '../../components';
import { createStyles } from './styles/TypeGroupRow.styles';

/** The window width that fits the label and four buttons on one line, at the default text size. */
const MIN_INLINE_WIDTH = 375;

interface TypeGroupRowProps {
  label: string;
  children: ReactNode;
}

export function TypeGroupRow({
  label,
  children,
}: TypeGroupRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const isInline = width >= MIN_INLINE_WIDTH * fontScale;

  return (
    <View style={isInline ? styles.inline : styles.stacked}>
      <AppText
        role="heading"
        variant="sectionLabel"
        color="textSecondary"
        style={styles.label}
      >
        {label}
      </AppText>
      <View style={[styles.buttons, isInline && styles.inlineButtons]}>
        {children}
      </View>
    </View>
  );
}
