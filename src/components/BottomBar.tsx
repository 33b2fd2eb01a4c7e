import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from './styles/BottomBar.styles';
import { useSnackbarOffset } from './useSnackbarOffset';
import { useStyles } from './useStyles';

/** A bar at the bottom of a `Screen`. Snackbars appear above it. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles(createStyles);
  const [height, setHeight] = useState(0);
  useSnackbarOffset(height);

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={styles.bar}
    >
      {children}
    </View>
  );
}
