import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FAB } from 'react-native-paper';
import { Icon } from './Icon';
import { createStyles } from './styles/AddButton.styles';
import { useSnackbarOffset } from './useSnackbarOffset';
import { useStyles } from './useStyles';
import { useTheme } from './useTheme';

interface AddButtonProps {
  label: string;
  onPress: () => void;
}

/** Paper's own icon has the image role and no label. */
function renderPlusIcon(): ReactElement {
  return <Icon name="plus" size={28} color="onPrimary" />;
}

/** Floats over its parent. Pad the list under it by `sizes.addButtonClearance`. */
export function AddButton({ label, onPress }: AddButtonProps): ReactElement {
  const { sizes, spacing } = useTheme();
  const styles = useStyles(createStyles);
  useSnackbarOffset(sizes.addButton + spacing.gutter);

  return (
    <View style={styles.container}>
      <FAB
        icon={renderPlusIcon}
        mode="flat"
        accessibilityLabel={label}
        customSize={sizes.addButton}
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}
