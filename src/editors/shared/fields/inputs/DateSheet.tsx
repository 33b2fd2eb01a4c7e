import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BottomSheet,
  Button,
  Chip,
  ChipRow,
  ListRow,
  RowGroup,
  useStyles,
  type ModalProps,
} from '../../../../components';
import { useFormatters } from '../../../../hooks/useFormatters';
import {
  addDays,
  convertToLocalDate,
  getLocalDay,
  isInstant,
  replaceDay,
} from '../../../../models/dates';
import type { DatePickerProps } from '../../../../platform/DatePicker';
import { createStyles } from '../styles/ValueInput.styles';
import { ThemedDatePicker } from './ThemedDatePicker';
import { TrailingButton } from './TrailingButton';

const DEFAULT_HOUR = 9;

const QUICK_CHOICES = [
  { labelKey: 'time.today', dayOffset: 0 },
  { labelKey: 'time.tomorrow', dayOffset: 1 },
  { labelKey: 'fields.date.nextWeek', dayOffset: 7 },
] as const;

const FULL_DAY_FORMAT: Intl.DateTimeFormatOptions = {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
};

interface DateSheetProps extends ModalProps {
  title: string;
  /** A calendar day or an instant. */
  value: string | null;
  onChange: (value: string | null) => void;
}

function getPickerValue(dateText: string): Date {
  const date = convertToLocalDate(dateText);
  if (!isInstant(dateText)) {
    date.setHours(DEFAULT_HOUR);
  }
  return date;
}

export function DateSheet({
  value,
  onChange,
  ...sheetProps
}: DateSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { now, formatDate, formatTime } = useFormatters();
  const [pickerMode, setPickerMode] = useState<DatePickerProps['mode']>();
  const today = getLocalDay(now);
  const selectedDay = value === null ? null : getLocalDay(value);
  const hasTime = value !== null && isInstant(value);

  function changeAndClose(nextValue: string | null): void {
    onChange(nextValue);
    sheetProps.onClose();
  }

  function confirmPicker(date: Date): void {
    setPickerMode(undefined);
    onChange(
      pickerMode === 'time'
        ? date.toISOString()
        : replaceDay(value, getLocalDay(date)),
    );
  }

  return (
    <BottomSheet
      {...sheetProps}
      footer={
        value !== null && (
          <>
            <Button label={t('common.done')} onPress={sheetProps.onClose} />
            <Button
              variant="text"
              label={t('fields.date.clear')}
              onPress={() => changeAndClose(null)}
            />
          </>
        )
      }
    >
      <View style={styles.sheetContent}>
        <ChipRow>
          {QUICK_CHOICES.map(({ labelKey, dayOffset }) => {
            const day = addDays(today, dayOffset);
            return (
              <Chip
                key={labelKey}
                label={t(labelKey)}
                isSelected={day === selectedDay}
                onPress={() => changeAndClose(replaceDay(value, day))}
              />
            );
          })}
        </ChipRow>
        <RowGroup inset="icon">
          <ListRow
            icon="calendar-blank-outline"
            title={t('fields.date.day')}
            value={
              value === null
                ? t('fields.date.chooseDay')
                : formatDate(value, FULL_DAY_FORMAT)
            }
            hasChevron
            onPress={() => setPickerMode('date')}
          />
          <ListRow
            icon="clock-outline"
            title={t('fields.date.time')}
            value={hasTime ? formatTime(value) : t('fields.date.addTime')}
            hasChevron={!hasTime}
            trailingControl={
              hasTime && (
                <TrailingButton
                  icon="close"
                  label={t('fields.date.removeTime')}
                  onPress={() => onChange(selectedDay)}
                />
              )
            }
            onPress={() => setPickerMode('time')}
          />
        </RowGroup>
      </View>
      {pickerMode && (
        <ThemedDatePicker
          mode={pickerMode}
          value={getPickerValue(value ?? today)}
          onConfirm={confirmPicker}
          onCancel={() => setPickerMode(undefined)}
        />
      )}
    </BottomSheet>
  );
}
