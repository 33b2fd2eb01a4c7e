import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Card } from './Card';
import { Divider, type DividerInset } from './Divider';
import { createStyles } from './styles/RowGroup.styles';
import { useStyles } from './useStyles';

interface RowGroupProps {
  inset?: DividerInset;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card with a divider between its direct children. Virtualised lists use `RowGroupItem`. */
export function RowGroup({
  inset = 'tile',
  style,
  children,
}: RowGroupProps): ReactElement {
  const styles = useStyles(createStyles);
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card style={[styles.group, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={inset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
