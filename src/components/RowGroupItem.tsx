import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Divider, type DividerInset } from './Divider';
import { createStyles } from './styles/RowGroupItem.styles';
import { useStyles } from './useStyles';

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  inset?: DividerInset;
  children: ReactNode;
}

/** Draws one row's share of a `RowGroup` card, for lists that mount rows separately. */
export function RowGroupItem({
  isFirst,
  isLast,
  inset = 'tile',
  children,
}: RowGroupItemProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider inset={inset} />}
      {children}
    </View>
  );
}
