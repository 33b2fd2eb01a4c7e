import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { createStyles } from './styles/Checkbox.styles';
import { ToggleTarget, type ToggleProps } from './ToggleTarget';
import { useStyles } from './useStyles';

interface CheckboxProps extends ToggleProps {
  shape?: 'square' | 'round';
}

export function Checkbox({
  shape = 'square',
  ...toggleProps
}: CheckboxProps): ReactElement {
  const { isChecked } = toggleProps;
  const styles = useStyles(createStyles);

  return (
    <ToggleTarget role="checkbox" {...toggleProps}>
      <View style={[styles.box, styles[shape], isChecked && styles.checked]}>
        {isChecked && <Icon name="check" size={18} color="onPrimary" />}
      </View>
    </ToggleTarget>
  );
}
