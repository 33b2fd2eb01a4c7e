import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { createStyles } from './styles/ActionRow.styles';
import { useStyles } from './useStyles';

interface ActionRowProps extends ButtonAction {
  /** What the other rows of the group start with, so that the labels align. */
  inset?: 'icon' | 'tile';
  disabled?: boolean;
}

/** The row that adds to a `RowGroup`, such as "Add item". */
export function ActionRow({
  label,
  icon = 'plus',
  inset = 'tile',
  disabled,
  onPress,
}: ActionRowProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <ListRow
      aria-label={label}
      title={
        <AppText variant="bodyMedium" color="primaryStrong">
          {label}
        </AppText>
      }
      leading={
        <View style={styles[inset]}>
          <Icon name={icon} color="primaryStrong" />
        </View>
      }
      disabled={disabled}
      onPress={onPress}
    />
  );
}
