import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import {
  AppText,
  ListRow,
  Notice,
  Touchable,
  useStyles,
  type IconName,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  convertToLocalDate,
  getLocalDay,
  isInstant,
  replaceDay,
} from '../../../models/dates';
import type { DatePickerProps } from '../../../platform/DatePicker';
import { ThemedDatePicker } from '../../shared/fields/inputs/ThemedDatePicker';
import { createStyles } from '../styles/EventDateRow.styles';

type PickerMode = DatePickerProps['mode'];

interface EventDateRowProps {
  icon: IconName;
  label: string;
  /** A calendar day or an instant. `onChange` receives the same form. */
  value: string | null;
  error?: string;
  onChange: (value: string) => void;
}

export function EventDateRow({
  icon,
  label,
  value,
  error,
  onChange,
}: EventDateRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { now, formatDate, formatDay, formatTime } = useFormatters();
  const [pickerMode, setPickerMode] = useState<PickerMode | null>(null);

  function getDayText(): string {
    if (value === null) {
      return t('fields.date.chooseDay');
    }
    return moment(value).isSame(now, 'year')
      ? formatDate(value, { weekday: 'short', day: 'numeric', month: 'short' })
      : formatDay(value);
  }

  function openPicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setPickerMode(mode);
  }

  function confirmPicker(date: Date): void {
    setPickerMode(null);
    onChange(
      pickerMode === 'date'
        ? replaceDay(value, getLocalDay(date))
        : date.toISOString(),
    );
  }

  function renderButton(mode: PickerMode, text: string): ReactElement {
    return (
      <Touchable
        feedback="fade"
        aria-label={t(`calendar.event.${mode}`, { label, value: text })}
        onPress={() => openPicker(mode)}
        style={styles.target}
      >
        <View style={styles.button}>
          <AppText variant="secondaryMedium" style={styles.buttonText}>
            {text}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        trailingControl={
          <View style={styles.buttons}>
            {renderButton('date', getDayText())}
            {value !== null &&
              isInstant(value) &&
              renderButton('time', formatTime(value))}
          </View>
        }
      />
      {error ? (
        <Notice tone="error" title={error} style={styles.error} />
      ) : null}
      {pickerMode && (
        <ThemedDatePicker
          mode={pickerMode}
          value={convertToLocalDate(value ?? getLocalDay(now))}
          onConfirm={confirmPicker}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </>
  );
}
