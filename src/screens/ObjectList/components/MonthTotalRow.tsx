import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  IconTile,
  ListRow,
  RowGroup,
  useStyles,
} from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useNow';
import { formatDuration } from '../../../i18n/formatDuration';
import { getLocalDay } from '../../../models/dates';
import {
  createMonthPeriod,
  getPeriodInterval,
} from '../../../services/timelogs/periods';
import { computeCombinedTotals } from '../../../services/timelogs/periodTotals';
import { useListTimelogsQuery } from '../../../store/timelogsApi';
import { createStyles } from '../styles/MonthTotalRow.styles';

/** The current month's time in all timelogs of a universe. */
export function MonthTotalRow({
  universeId,
}: {
  universeId: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { openScreen } = useAppNavigation();
  const now = useNow();
  const period = createMonthPeriod(getLocalDay(now));
  const { data: timelogs } = useListTimelogsQuery({
    universeId,
    startTime: getPeriodInterval(period).start,
  });
  const totals = timelogs && computeCombinedTotals(timelogs, period, now);

  return (
    <View style={styles.container}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="chart-bar" color="primary" />}
          title={t('timelog.combined.thisMonth')}
          subtitle={t('timelog.combined.title')}
          trailing={
            totals && (
              <AppText variant="heading">
                {formatDuration(totals.durationMs)}
              </AppText>
            )
          }
          hasChevron
          onPress={() => openScreen('TimelogTotals', { universeId })}
        />
      </RowGroup>
    </View>
  );
}
