import type { ReactElement } from 'react';
import { Divider as PaperDivider } from 'react-native-paper';
import { createStyles } from './styles/Divider.styles';
import { useStyles } from './useStyles';

/** What the adjacent rows start with. The line begins under their title. */
export type DividerInset = 'none' | 'text' | 'icon' | 'tile';

export function Divider({
  inset = 'none',
}: {
  inset?: DividerInset;
}): ReactElement {
  const styles = useStyles(createStyles);
  return <PaperDivider style={[styles.line, styles[inset]]} />;
}
