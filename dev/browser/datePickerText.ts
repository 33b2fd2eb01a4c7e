import moment from 'moment';
import type { DatePickerProps } from '../../src/platform/DatePicker';

type Mode = DatePickerProps['mode'];

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export const PICKER_INPUT_LABELS = { date: 'Picker date', time: 'Picker time' };

export function formatPickerText(value: Date, mode: Mode): string {
  return moment(value).format(FORMATS[mode]);
}

/** Replaces the date or the time of `value`. Returns `value` when `text` is incomplete. */
export function applyPickerText(value: Date, mode: Mode, text: string): Date {
  const dateText = mode === 'date' ? text : formatPickerText(value, 'date');
  const timeText = mode === 'time' ? text : formatPickerText(value, 'time');
  const result = moment(
    `${dateText} ${timeText}`,
    `${FORMATS.date} ${FORMATS.time}`,
    true,
  );
  return result.isValid() ? result.toDate() : value;
}
