import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createStyles } from './styles/ChipRow.styles';
import { useStyles } from './useStyles';

/** Scrolls to the screen's edges. Its parent must be padded by `spacing.gutter`. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}
