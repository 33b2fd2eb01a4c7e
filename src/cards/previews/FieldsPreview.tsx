import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCellFormatter } from '../../hooks/useCellFormatter';
import { useCellReader } from '../../hooks/useCellReader';
import { useFieldFormatter } from '../../hooks/useFieldFormatter';
import { useObjectTypes } from '../../hooks/useObjectTypes';
import { useRowColumns } from '../../hooks/useRowColumns';
import { getFieldValue, listVisibleFields } from '../../models/fields';
import {
  PreviewContent,
  PreviewLine,
  PreviewPlaceholder,
} from './PreviewParts';
import { MAX_PREVIEW_LINES, type PreviewProps } from './PreviewProps';

interface FieldLine {
  key: string;
  label: string;
  text: string;
}

/** The stored and computed cells of a table's row, after its title. */
function useCellLines(object: PreviewProps['object']): FieldLine[] {
  const columns = useRowColumns([object])(object);
  const reader = useCellReader(columns);
  const cells = columns.map(({ id }) => reader.readCell(object, id));
  const formatCell = useCellFormatter(cells);
  return columns
    .map((column, index) => ({
      key: column.id,
      label: column.label,
      text: formatCell(cells[index], column),
    }))
    .slice(1);
}

export function FieldsPreview({ object }: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const type = useObjectTypes().getType(object.typeId);
  const fields = listVisibleFields(type.fields, object.fields);
  const values = fields.map(({ key }) => getFieldValue(object.fields, key));
  const { formatFieldValue } = useFieldFormatter(values);
  const lines = useCellLines(object)
    .concat(
      fields.map(({ key, label }, index) => ({
        key,
        label,
        text: formatFieldValue(values[index]),
      })),
    )
    .filter(line => line.text !== '')
    .slice(0, MAX_PREVIEW_LINES);

  if (lines.length === 0) {
    return <PreviewPlaceholder message={t('previews.noValues')} />;
  }
  return (
    <PreviewContent>
      {lines.map(({ key, label, text }) => (
        <PreviewLine key={key} label={label} value={text} />
      ))}
    </PreviewContent>
  );
}
