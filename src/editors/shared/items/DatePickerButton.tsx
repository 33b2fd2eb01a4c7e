import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { joinDetails } from '../../../cards/joinDetails';
import { Button } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { truncateToMinute } from '../../../models/durations';
import { ThemedDatePicker } from '../fields/inputs/ThemedDatePicker';

interface DatePickerButtonProps {
  mode: 'date' | 'time';
  /** Read by screen readers, before the value. */
  label: string;
  /** Milliseconds since the epoch. */
  time: number;
  /** Replaces the value while none is set. `time` is then the picker's initial selection. */
  placeholder?: string;
  onChange: (time: number) => void;
}

export function DatePickerButton({
  mode,
  label,
  time,
  placeholder,
  onChange,
}: DatePickerButtonProps): ReactElement {
  const { formatDay, formatTime } = useFormatters();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const formatValue = mode === 'date' ? formatDay : formatTime;
  const text = placeholder ?? formatValue(time);

  function confirmDate(date: Date): void {
    setIsPickerVisible(false);
    onChange(
      mode === 'time' ? truncateToMinute(date.getTime()) : date.getTime(),
    );
  }

  return (
    <>
      <Button
        isCompact
        variant={placeholder ? 'text' : 'tinted'}
        label={text}
        aria-label={joinDetails([label, text])}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerVisible(true);
        }}
      />
      {isPickerVisible && (
        <ThemedDatePicker
          mode={mode}
          value={new Date(time)}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}
