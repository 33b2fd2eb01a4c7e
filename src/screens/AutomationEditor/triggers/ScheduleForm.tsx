import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWeekdays } from '../../../cards/automations/useWeekdays';
import {
  AppText,
  Button,
  Chip,
  ListRow,
  RowGroup,
  SegmentedControl,
  useStyles,
} from '../../../components';
import { DatePickerButton } from '../../../editors/shared/items/DatePickerButton';
import { toggleElement } from '../../../models/arrays';
import {
  getTimeOfDay,
  type Schedule,
} from '../../../models/automations/triggers';
import { createStyles } from './styles/Triggers.styles';

const FREQUENCIES = ['daily', 'weekly'] as const;
const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const DEFAULT_SCHEDULE: Schedule = {
  weekdays: ALL_WEEKDAYS,
  hour: 9,
  minute: 0,
};

interface ScheduleFormProps {
  initialSchedule?: Schedule;
  onSubmit: (schedule: Schedule) => void;
}

export function ScheduleForm({
  initialSchedule = DEFAULT_SCHEDULE,
  onSubmit,
}: ScheduleFormProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const weekdays = useWeekdays();
  const [schedule, setSchedule] = useState(initialSchedule);
  const [isDaily, setIsDaily] = useState(
    initialSchedule.weekdays.length === ALL_WEEKDAYS.length,
  );
  const [weeklyDays, setWeeklyDays] = useState(
    isDaily ? [weekdays[0].index] : initialSchedule.weekdays,
  );
  const selectedDays = ALL_WEEKDAYS.filter(
    index => isDaily || weeklyDays.includes(index),
  );

  function toggleDay(index: number): void {
    setWeeklyDays(days => toggleElement(days, index));
  }

  function setTime(time: number): void {
    const date = new Date(time);
    setSchedule({
      ...schedule,
      hour: date.getHours(),
      minute: date.getMinutes(),
    });
  }

  return (
    <View style={styles.form}>
      <SegmentedControl
        label={t('triggers.schedule.repeat')}
        options={FREQUENCIES.map(value => ({
          value,
          label: t(`triggers.schedule.${value}`),
        }))}
        value={isDaily ? 'daily' : 'weekly'}
        onChange={frequency => setIsDaily(frequency === 'daily')}
      />
      {!isDaily && (
        <View
          role="group"
          aria-label={t('triggers.schedule.days')}
          style={styles.days}
        >
          {weekdays.map(({ index, name, shortName }) => (
            <Chip
              key={index}
              role="checkbox"
              label={shortName}
              aria-label={name}
              isSelected={weeklyDays.includes(index)}
              onPress={() => toggleDay(index)}
              style={styles.day}
            />
          ))}
        </View>
      )}
      {selectedDays.length === 0 && (
        <AppText role="alert" variant="caption" color="error">
          {t('triggers.schedule.needsDay')}
        </AppText>
      )}
      <RowGroup>
        <ListRow
          icon="clock-outline"
          title={t('triggers.schedule.time')}
          trailingControl={
            <DatePickerButton
              mode="time"
              label={t('triggers.schedule.time')}
              time={getTimeOfDay(schedule)}
              onChange={setTime}
            />
          }
        />
      </RowGroup>
      <AppText variant="caption" color="textSecondary">
        {t('triggers.schedule.explanation')}
      </AppText>
      <Button
        label={t('common.save')}
        disabled={selectedDays.length === 0}
        onPress={() => onSubmit({ ...schedule, weekdays: selectedDays })}
      />
    </View>
  );
}
