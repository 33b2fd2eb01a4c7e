import moment from 'moment';
import { isCalendarDay } from '../dates';

/** Indents every line after the first, so that multi-line text stays one list item. */
export function formatListItem(text: string): string {
  return `- ${text.replaceAll('\n', '\n  ')}`;
}

/** "5 Mar 2027" for a calendar day, otherwise "5 Mar 2027, 14:00" in the device's time zone. */
export function formatListDate(date: string | number): string {
  const isDay = typeof date === 'string' && isCalendarDay(date);
  return moment(date).format(isDay ? 'D MMM YYYY' : 'D MMM YYYY, HH:mm');
}
