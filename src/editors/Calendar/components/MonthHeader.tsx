import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Icon,
  IconButton,
  Touchable,
  useStyles,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { convertToLocalDate, getLocalDay } from '../../../models/dates';
import { ThemedDatePicker } from '../../shared/fields/inputs/ThemedDatePicker';
import { createStyles } from '../styles/MonthView.styles';
import type { DaySelection } from '../viewmodel/useDaySelection';
import { MONTH_FORMAT } from './dateFormats';

export function MonthHeader({
  selection: { selectedDay, monthIndex, selectDay, selectMonth },
}: {
  selection: DaySelection;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatDate } = useFormatters();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function confirmDate(date: Date): void {
    setIsPickerVisible(false);
    selectDay(getLocalDay(date));
  }

  return (
    <View style={styles.header}>
      <Touchable
        feedback="fade"
        onPress={() => setIsPickerVisible(true)}
        style={styles.monthButton}
      >
        <AppText aria-live="polite" variant="heading" style={styles.monthName}>
          {formatDate(selectedDay, MONTH_FORMAT)}
        </AppText>
        <View aria-hidden>
          <Icon name="menu-down" size={20} color="textSecondary" />
        </View>
      </Touchable>
      <IconButton
        icon="chevron-left"
        color="textSecondary"
        label={t('calendar.previousMonth')}
        onPress={() => selectMonth(monthIndex - 1)}
      />
      <IconButton
        icon="chevron-right"
        color="textSecondary"
        label={t('calendar.nextMonth')}
        onPress={() => selectMonth(monthIndex + 1)}
      />
      {isPickerVisible && (
        <ThemedDatePicker
          mode="date"
          value={convertToLocalDate(selectedDay)}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerVisible(false)}
        />
      )}
    </View>
  );
}
