import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FAB } from 'react-native-paper';
import { createStyles } from './styles/AddButton.styles';
import { useSnackbarOffset } from './useSnackbarOffset';
import { useStyles } from './useStyles';
import { useTheme } from './useTheme';

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

/** Floats over its parent. Pad the list under it by `sizes.addButtonClearance`. */
export function AddButton({ label, onPress }: AddButtonProps): ReactElement {
  const { sizes, spacing } = useTheme();
  const styles = useStyles(createStyles);
  useSnackbarOffset(sizes.addButton + spacing.gutter);

  return (
    <View style={styles.container}>
      <FAB
        icon="plus"
        mode="flat"
        accessibilityLabel={label}
        customSize={sizes.addButton}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}
