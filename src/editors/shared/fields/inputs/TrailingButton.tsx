import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, useStyles, type IconAction } from '../../../../components';
import { createStyles } from '../styles/ValueInput.styles';

/** A small action after a value. Its touch target extends into the row's padding. */
export function TrailingButton(action: IconAction): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.trailingButton}>
      <IconButton size={18} color="textSecondary" {...action} />
    </View>
  );
}
