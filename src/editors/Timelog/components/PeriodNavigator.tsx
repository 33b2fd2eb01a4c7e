import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, IconButton, useStyles } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { convertToLocalDate, getLocalDay } from '../../../models/dates';
import {
  setPeriodBound,
  shiftPeriod,
} from '../../../services/timelogs/periods';
import { DatePickerButton } from '../../shared/items/DatePickerButton';
import { createStyles } from '../styles/TotalsCard.styles';
import type { PeriodSelection } from '../viewmodel/usePeriodSelection';

export function PeriodNavigator({
  selection: { period, isCurrent, hasNextPeriod, setPeriod },
}: {
  selection: PeriodSelection;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatDate, formatDay, formatRelativeDay } = useFormatters();
  const { unit, firstDay, lastDay } = period;

  function formatPeriod(): string {
    if (unit === 'day') {
      return formatRelativeDay(firstDay);
    }
    if (unit === 'month') {
      return formatDate(firstDay, { month: 'long', year: 'numeric' });
    }
    return isCurrent
      ? t('timelog.thisWeek')
      : t('timelog.span', {
          start: formatDay(firstDay),
          end: formatDay(lastDay),
        });
  }

  function renderBound(bound: 'firstDay' | 'lastDay'): ReactElement {
    return (
      <DatePickerButton
        mode="date"
        label={t(`timelog.${bound}`)}
        time={convertToLocalDate(period[bound]).getTime()}
        onChange={time =>
          setPeriod(setPeriodBound(period, bound, getLocalDay(time)))
        }
      />
    );
  }

  return (
    <View style={styles.navigator}>
      <IconButton
        icon="chevron-left"
        color="textSecondary"
        label={t(`timelog.previous.${unit}`)}
        onPress={() => setPeriod(shiftPeriod(period, -1))}
      />
      <View style={styles.period}>
        {unit === 'range' ? (
          <>
            {renderBound('firstDay')}
            <Icon name="arrow-right" size={16} />
            {renderBound('lastDay')}
          </>
        ) : (
          <AppText
            aria-live="polite"
            variant="bodyStrong"
            style={styles.periodLabel}
          >
            {formatPeriod()}
          </AppText>
        )}
      </View>
      <IconButton
        icon="chevron-right"
        color="textSecondary"
        label={t(`timelog.next.${unit}`)}
        disabled={!hasNextPeriod}
        onPress={() => setPeriod(shiftPeriod(period, 1))}
      />
    </View>
  );
}
