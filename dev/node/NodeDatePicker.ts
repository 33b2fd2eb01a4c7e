import { createElement, type ReactElement } from 'react';
import type { DatePickerProps } from '../../src/platform/DatePicker';

/**
 * Renders a bare host element, because Node scripts cannot import React Native.
 * A test calls `fireEvent(screen.getByTestId('date-picker'), 'confirm', date)`.
 */
export function NodeDatePicker(props: DatePickerProps): ReactElement {
  return createElement('DatePicker', { ...props, testID: 'date-picker' });
}
