import type { ComponentType } from 'react';

export interface DatePickerProps {
  /** `date` changes only the local date of `value`, and `time` only its local time. */
  mode: 'date' | 'time';
  /** The initial selection. */
  value: Date;
  confirmLabel: string;
  cancelLabel: string;
  /** Android ignores the three colour props: its dialog follows the native theme. */
  colorScheme: 'light' | 'dark';
  accentColor: string;
  surfaceColor: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/**
 * A modal picker that is open while it is mounted; unmount it in both callbacks.
 * To open it from another modal, render it inside that modal, as iOS requires.
 */
export type DatePicker = ComponentType<DatePickerProps>;
