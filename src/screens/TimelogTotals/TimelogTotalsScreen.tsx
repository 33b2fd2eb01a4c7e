import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TypeTile } from '../../cards/TypeTile';
import {
  AppText,
  Card,
  ListRow,
  QueryBoundary,
  RowList,
  Screen,
  ScreenHeader,
  SectionHeader,
  useStyles,
} from '../../components';
import { TotalsCard } from '../../editors/Timelog/components/TotalsCard';
import { useFormatters } from '../../hooks/useFormatters';
import { formatDuration } from '../../i18n/formatDuration';
import type { ScreenProps } from '../../navigation/types';
import type { TimelogTotal } from '../../services/timelogs/periodTotals';
import { createStyles } from './styles/TimelogTotalsScreen.styles';
import { useTimelogTotalsViewModel } from './viewmodel/useTimelogTotalsViewModel';

export function TimelogTotalsScreen({
  route,
}: ScreenProps<'TimelogTotals'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatNumber } = useFormatters();
  const { query, now, selection, totals, rows, openTimelog, goBack } =
    useTimelogTotalsViewModel(route.params.universeId);

  function renderRow({ id, title, durationMs }: TimelogTotal): ReactElement {
    return (
      <ListRow
        leading={<TypeTile typeId="timelog" />}
        title={title || t('objects.untitled')}
        subtitle={formatNumber(durationMs / totals.durationMs, {
          style: 'percent',
          maximumFractionDigits: 0,
        })}
        trailing={
          <AppText variant="bodyStrong">{formatDuration(durationMs)}</AppText>
        }
        hasChevron
        onPress={() => openTimelog(id)}
      />
    );
  }

  const listHeader = (
    <View style={styles.header}>
      <TotalsCard selection={selection} totals={totals} now={now} />
      <SectionHeader label={t('timelog.combined.byTimelog')} />
      {rows.length === 0 && (
        <Card>
          <AppText color="textSecondary">{t('timelog.emptyPeriod')}</AppText>
        </Card>
      )}
    </View>
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('timelog.combined.title')} onBack={goBack} />
      }
    >
      <QueryBoundary query={query}>
        {() => (
          <RowList items={rows} header={listHeader} renderRow={renderRow} />
        )}
      </QueryBoundary>
    </Screen>
  );
}
