import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import {
  AppText,
  Icon,
  OptionSheet,
  Touchable,
  useStyles,
} from '../../../components';
import { FIELD_KIND_ICONS } from '../../../editors/shared/fields/fieldKinds';
import { CellContent } from '../../../editors/Table/components/CellContent';
import { useCellFormatter } from '../../../hooks/useCellFormatter';
import type { FieldKind } from '../../../models/fields';
import {
  buildColumn,
  TITLE_COLUMN_ID,
} from '../../../models/objectTypes/table';
import type { CsvColumn } from '../../../services/csv/CsvTable';
import { createStyles } from '../styles/TableCard.styles';
import type { TableChoiceProps } from './TableChoiceProps';

/** Leaves part of a column visible on common phone widths, which shows that the grid scrolls. */
const COLUMN_WIDTH = 132;

const CSV_KINDS: readonly FieldKind[] = [
  'text',
  'number',
  'date',
  'bool',
  'select',
];
const NOTION_KINDS: readonly FieldKind[] = [...CSV_KINDS, 'link', 'image'];

interface ColumnHeaderProps {
  column: CsvColumn;
  /** Undefined for the title column, whose kind is fixed. */
  onPress?: () => void;
}

function ColumnHeader({
  column: { label, kind },
  onPress,
}: ColumnHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const kindName = t(`fields.kinds.${kind}`);
  const labelText = (
    <AppText variant="secondaryStrong" numberOfLines={1}>
      {label}
    </AppText>
  );

  if (onPress === undefined) {
    return (
      <View style={styles.header}>
        {labelText}
        <AppText variant="caption" color="textSecondary">
          {t('fileImport.table.rowTitle')}
        </AppText>
      </View>
    );
  }
  return (
    <Touchable
      role="button"
      aria-label={t('fileImport.table.columnKind', { label, kind: kindName })}
      onPress={onPress}
      style={styles.header}
    >
      {labelText}
      <View style={styles.kind}>
        <Icon name={FIELD_KIND_ICONS[kind]} size={14} color="primaryStrong" />
        <AppText
          variant="captionMedium"
          color="primaryStrong"
          numberOfLines={1}
          style={styles.kindName}
        >
          {kindName}
        </AppText>
        <Icon name="chevron-down" size={14} color="primaryStrong" />
      </View>
    </Touchable>
  );
}

/** The first rows as the table will show them. A column's header changes its kind. */
export function PreviewGrid({
  table,
  onChange,
}: TableChoiceProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const width = COLUMN_WIDTH * useWindowDimensions().fontScale;
  const formatCell = useCellFormatter();
  const { columns, firstRows } = table.preview;
  const [editedColumn, setEditedColumn] = useState(columns[0]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function editColumn(column: CsvColumn): void {
    setEditedColumn(column);
    setIsSheetVisible(true);
  }

  function renderColumn(column: CsvColumn, columnIndex: number): ReactElement {
    const isTitle = columnIndex === 0;
    const displayColumn = buildColumn(
      isTitle ? TITLE_COLUMN_ID : String(columnIndex),
      {
        ...column,
        // Links and images are still names.
        kind: CSV_KINDS.includes(column.kind) ? column.kind : 'text',
      },
    );
    return (
      <View
        key={column.sourceIndex}
        style={[styles.column, { width }, !isTitle && styles.nextColumn]}
      >
        <ColumnHeader
          column={column}
          onPress={isTitle ? undefined : () => editColumn(column)}
        />
        {firstRows.map((values, rowIndex) => (
          <View key={rowIndex} style={styles.cell}>
            <CellContent
              column={displayColumn}
              value={values[columnIndex]}
              text={formatCell(values[columnIndex], column)}
              isHighlighted={false}
            />
          </View>
        ))}
      </View>
    );
  }

  return (
    <>
      <ScrollView horizontal contentContainerStyle={styles.grid}>
        {columns.map(renderColumn)}
      </ScrollView>
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={editedColumn.label}
        subtitle={t('fileImport.table.kindHint')}
        options={(table.notionTitleIndex === null
          ? CSV_KINDS
          : NOTION_KINDS
        ).map(kind => ({
          value: kind,
          label: t(`fields.kinds.${kind}`),
          icon: FIELD_KIND_ICONS[kind],
        }))}
        value={editedColumn.kind}
        onChange={kind =>
          onChange({
            kinds: { ...table.choices.kinds, [editedColumn.sourceIndex]: kind },
          })
        }
      />
    </>
  );
}
