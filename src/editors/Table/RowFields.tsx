import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListRow,
  QueryBoundary,
  SectionHeader,
  SkeletonRows,
} from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCellFormatter } from '../../hooks/useCellFormatter';
import { useCellReader } from '../../hooks/useCellReader';
import {
  convertToField,
  type TableColumn,
} from '../../models/objectTypes/table';
import type { TextBody } from '../../models/objectTypes/textBody';
import { useListTableColumnsQuery } from '../../store/tablesApi';
import type { EditorProps } from '../EditorProps';
import { FieldRow, type FieldRowProps } from '../shared/fields/FieldRow';
import { FieldsCard } from '../shared/fields/FieldsCard';
import { useFieldsBinding } from '../shared/fields/useFieldsBinding';
import { COLUMN_KIND_ICONS } from './components/columnKinds';

function ColumnsCard({
  columns,
  ...props
}: EditorProps<TextBody> & { columns: TableColumn[] }): ReactElement {
  const binding = useFieldsBinding(props);
  const reader = useCellReader(columns);
  const formatCell = useCellFormatter();

  function renderRow(rowProps: FieldRowProps): ReactElement {
    const column = columns.find(({ id }) => id === rowProps.field.key);
    return column?.kind === 'formula' ? (
      <ListRow
        icon={COLUMN_KIND_ICONS.formula}
        title={column.label}
        subtitle={column.formula}
        value={formatCell(reader.readCell(props.object, column.id), column)}
      />
    ) : (
      <FieldRow
        {...rowProps}
        formatNumber={column && (value => formatCell(value, column))}
      />
    );
  }

  return (
    <FieldsCard
      {...binding}
      definitions={columns.slice(1).map(convertToField)}
      renderRow={renderRow}
    />
  );
}

/** The fields of a row that is opened by itself: its table's columns, then its own extra fields. */
export function RowFields({
  tableId,
  ...props
}: EditorProps<TextBody> & { tableId: string }): ReactElement {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const columnsQuery = useListTableColumnsQuery([tableId]);

  return (
    <>
      <SectionHeader
        label={t('fields.title')}
        action={{
          label: t('table.row.openTable'),
          onPress: () => openScreen('ObjectEditor', { objectId: tableId }),
        }}
      />
      <QueryBoundary query={columnsQuery} skeleton={<SkeletonRows />}>
        {columnsByTableId => (
          <ColumnsCard {...props} columns={columnsByTableId[tableId] ?? []} />
        )}
      </QueryBoundary>
    </>
  );
}
