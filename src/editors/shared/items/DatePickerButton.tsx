import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { joinDetails } from '../../../cards/joinDetails';
import { AppText, Touchable, useStyles } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { truncateToMinute } from '../../../models/durations';
import { ThemedDatePicker } from '../fields/inputs/ThemedDatePicker';
import { createStyles } from './styles/DatePickerButton.styles';

interface DatePickerButtonProps {
  mode: 'date' | 'time';
  /** Read by screen readers, before the value. */
  label: string;
  /** Milliseconds since the epoch. */
  time: number;
  /** Replaces the formatted `time` on the button. */
  text?: string;
  onChange: (time: number) => void;
}

export function DatePickerButton({
  mode,
  label,
  time,
  text,
  onChange,
}: DatePickerButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const { formatDay, formatTime } = useFormatters();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const formatValue = mode === 'date' ? formatDay : formatTime;
  const buttonText = text ?? formatValue(time);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  function confirmDate(date: Date): void {
    setIsPickerVisible(false);
    onChange(
      mode === 'time' ? truncateToMinute(date.getTime()) : date.getTime(),
    );
  }

  return (
    <>
      <Touchable
        feedback="fade"
        aria-label={joinDetails([label, buttonText])}
        onPress={openPicker}
        style={styles.target}
      >
        <View style={styles.button}>
          <AppText variant="secondaryMedium" style={styles.text}>
            {buttonText}
          </AppText>
        </View>
      </Touchable>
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
