import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, Notice, useStyles, type IconName } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  convertToLocalDate,
  getLocalDay,
  isInstant,
  replaceDay,
} from '../../../models/dates';
import { DatePickerButton } from '../../shared/items/DatePickerButton';
import { createStyles } from '../styles/EventDateRow.styles';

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
  const { now, formatDate, formatDay } = useFormatters();
  const time = value === null ? now : convertToLocalDate(value).getTime();

  function getDayText(): string {
    if (value === null) {
      return t('fields.date.chooseDay');
    }
    return moment(value).isSame(now, 'year')
      ? formatDate(value, { weekday: 'short', day: 'numeric', month: 'short' })
      : formatDay(value);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        trailingControl={
          <View style={styles.buttons}>
            <DatePickerButton
              mode="date"
              label={t('calendar.event.date', { label })}
              time={time}
              text={getDayText()}
              onChange={pickedTime =>
                onChange(replaceDay(value, getLocalDay(pickedTime)))
              }
            />
            {value !== null && isInstant(value) && (
              <DatePickerButton
                mode="time"
                label={t('calendar.event.time', { label })}
                time={time}
                onChange={pickedTime =>
                  onChange(new Date(pickedTime).toISOString())
                }
              />
            )}
          </View>
        }
      />
      {error ? (
        <Notice tone="error" title={error} style={styles.error} />
      ) : null}
    </>
  );
}
