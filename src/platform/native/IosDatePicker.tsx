import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import type { DatePickerProps } from '../DatePicker';
import { DatePickerSheet } from '../DatePickerSheet';

/** The iOS picker is an inline view that reports every change, so a sheet adds confirmation. */
export function IosDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, colorScheme, accentColor } = props;
  const [selection, setSelection] = useState(value);

  return (
    <DatePickerSheet {...props} value={selection}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        themeVariant={colorScheme}
        accentColor={accentColor}
        onValueChange={(_event, date) => setSelection(date)}
      />
    </DatePickerSheet>
  );
}
