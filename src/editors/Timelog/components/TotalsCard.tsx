import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../cards/joinDetails';
import {
  AppText,
  Card,
  SegmentedControl,
  useStyles,
} from '../../../components';
import { formatDuration } from '../../../i18n/formatDuration';
import { PERIOD_UNITS } from '../../../services/timelogs/periods';
import type { PeriodTotals } from '../../../services/timelogs/periodTotals';
import { createStyles } from '../styles/TotalsCard.styles';
import type { PeriodSelection } from '../viewmodel/usePeriodSelection';
import { BarChart } from './BarChart';
import { PeriodNavigator } from './PeriodNavigator';

interface StatisticProps {
  label: string;
  value: string;
}

function Statistic({ label, value }: StatisticProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails([label, value])}
      style={styles.statistic}
    >
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

interface TotalsCardProps {
  selection: PeriodSelection;
  totals: PeriodTotals;
  now: number;
}

export function TotalsCard({
  selection,
  totals,
  now,
}: TotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('timelog.period')}
        options={PERIOD_UNITS.map(value => ({
          value,
          label: t(`timelog.units.${value}`),
        }))}
        value={selection.period.unit}
        onChange={selection.selectUnit}
      />
      <PeriodNavigator selection={selection} />
      <View style={styles.statistics}>
        <Statistic
          label={t('timelog.total')}
          value={formatDuration(totals.durationMs)}
        />
        {totals.bucketUnit === 'hour' ? (
          <Statistic
            label={t('timelog.sessions')}
            value={t('common.number', { value: totals.sessions.length })}
          />
        ) : (
          <Statistic
            label={t('timelog.dailyAverage')}
            value={formatDuration(totals.dailyAverageMs)}
          />
        )}
      </View>
      <BarChart totals={totals} now={now} onSelectDay={selection.selectDay} />
    </Card>
  );
}
