import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Switch, useStyles } from '../../../../components';
import { createStyles } from '../styles/ValueInput.styles';
import type { ScalarInputProps } from './ValueInputProps';

export function BoolValueInput({
  field,
  value,
  onChange,
  align,
}: ScalarInputProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.row, styles[align]]}>
      <Switch
        label={field.label}
        isChecked={value === true}
        onChange={onChange}
      />
    </View>
  );
}
