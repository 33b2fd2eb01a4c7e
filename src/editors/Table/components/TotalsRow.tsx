import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable, useStyles } from '../../../components';
import { useCellFormatter } from '../../../hooks/useCellFormatter';
import { isErrorValue } from '../../../services/formulas/values';
import { computeTotal } from '../../../services/tables/totals';
import { createStyles } from '../styles/Grid.styles';
import type { ColumnFrame } from '../viewmodel/gridLayout';
import type { TableViewProps } from '../viewmodel/useTableViewModel';
import { FrozenBand, type GridPartProps } from './FrozenBand';

function TotalCell({
  viewModel,
  frame: { column, width },
}: TableViewProps & { frame: ColumnFrame }): ReactElement {
  const { rows, reader, isComplete } = viewModel;
  const { id, label, total: kind } = column;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const formatCell = useCellFormatter();
  const total = useMemo(
    () =>
      isComplete && kind !== 'none'
        ? computeTotal(
            kind,
            rows.map(row => reader.readCell(row, id)),
          )
        : null,
    [id, isComplete, kind, reader, rows],
  );
  const text =
    kind === 'count' && typeof total === 'number'
      ? t('common.number', { value: total })
      : formatCell(total, column);

  return (
    <Touchable
      aria-label={t('table.total.label', {
        label,
        value: text || t('table.total.kinds.none'),
      })}
      onPress={() => viewModel.openColumnModal(id, 'total')}
      style={[styles.bandCell, { width }]}
    >
      {kind === 'none' && (
        <View style={styles.totalHint}>
          <Icon name="sigma" size={16} color="controlOutline" />
        </View>
      )}
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        style={styles.number}
      >
        {t(`table.total.shortKinds.${kind}`)}
      </AppText>
      <AppText
        variant="secondaryStrong"
        color={isErrorValue(total) ? 'error' : 'text'}
        numberOfLines={1}
        style={styles.number}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

export function TotalsRow({
  viewModel,
  viewport,
}: GridPartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const count = viewModel.allRows.length;
  const visibleCount = viewModel.rows.length;
  const countText =
    visibleCount === count
      ? t('table.rowCount', { count })
      : t('table.filteredRowCount', { count, visibleCount });

  return (
    <FrozenBand
      viewport={viewport}
      style={styles.totals}
      frozenCell={
        <View
          style={[
            styles.bandCell,
            styles.frozenCell,
            { width: viewport.layout.frozenWidth },
          ]}
        >
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {viewModel.isComplete ? countText : t('common.loading')}
          </AppText>
          <AppText variant="secondaryStrong" numberOfLines={1}>
            {t('table.total.title')}
          </AppText>
        </View>
      }
    >
      {viewport.scrollingFrames.map(frame => (
        <TotalCell key={frame.column.id} viewModel={viewModel} frame={frame} />
      ))}
    </FrozenBand>
  );
}
