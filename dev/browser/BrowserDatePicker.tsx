import { useState, type CSSProperties, type ReactElement } from 'react';
import type { DatePickerProps } from '../../src/platform/DatePicker';
import { DatePickerSheet } from '../../src/platform/DatePickerSheet';
import {
  applyPickerText,
  formatPickerText,
  PICKER_INPUT_LABELS,
} from './datePickerText';

const inputStyle: CSSProperties = {
  margin: 24,
  padding: 12,
  border: '1px solid #9ca3af',
  borderRadius: 8,
  background: 'none',
  font: '600 22px Roboto',
};

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, colorScheme } = props;
  const [text, setText] = useState(formatPickerText(value, mode));

  return (
    <DatePickerSheet {...props} value={applyPickerText(value, mode, text)}>
      <input
        type={mode}
        aria-label={PICKER_INPUT_LABELS[mode]}
        value={text}
        style={{ ...inputStyle, colorScheme }}
        onChange={event => setText(event.target.value)}
      />
    </DatePickerSheet>
  );
}
