import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, useStyles } from '../../components';
import { useCellFormatter } from '../../hooks/useCellFormatter';
import { useFormatters } from '../../hooks/useFormatters';
import { getLocalDay } from '../../models/dates';
import type { TableBody } from '../../models/objectTypes/table';
import { useReadTableQuery } from '../../store/tablesApi';
import {
  PreviewContent,
  PreviewLine,
  PreviewPlaceholder,
} from './PreviewParts';
import { MAX_PREVIEW_LINES, type PreviewProps } from './PreviewProps';
import { createStyles } from './styles/Preview.styles';

/** Shows each row's title beside its first formula column, or else its second column. */
export function TablePreview({
  object,
}: PreviewProps<TableBody>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const today = getLocalDay(useFormatters().now);
  const { data, error } = useReadTableQuery({
    tableId: object.id,
    rowLimit: MAX_PREVIEW_LINES,
    today,
  });
  const formatCell = useCellFormatter(data?.rows.flatMap(row => row.cells));

  if (data === undefined) {
    return (
      <PreviewPlaceholder message={error ? t('common.loadError.title') : ''} />
    );
  }
  if (data.rowCount === 0) {
    return <PreviewPlaceholder message={t('table.empty.title')} />;
  }
  const valueIndex = Math.max(
    1,
    data.columns.findIndex(({ kind }) => kind === 'formula'),
  );
  const column = data.columns.at(valueIndex);
  return (
    <PreviewContent>
      <View style={styles.line}>
        <AppText variant="captionMedium" style={styles.fill}>
          {t('table.rowCount', { count: data.rowCount })}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.value}
        >
          {column?.label}
        </AppText>
      </View>
      {data.rows.map(({ id, cells }) => (
        <PreviewLine
          key={id}
          label={String(cells[0] ?? t('objects.untitled'))}
          value={column && formatCell(cells[valueIndex], column)}
        />
      ))}
    </PreviewContent>
  );
}
