import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFieldFormatter } from '../../hooks/useFieldFormatter';
import { useObjectTypes } from '../../hooks/useObjectTypes';
import {
  getFieldValue,
  isEmptyValue,
  listVisibleFields,
} from '../../models/fields';
import {
  PreviewContent,
  PreviewLine,
  PreviewPlaceholder,
} from './PreviewParts';
import { MAX_PREVIEW_LINES, type PreviewProps } from './PreviewProps';

export function FieldsPreview({ object }: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const type = useObjectTypes().getType(object.typeId);
  const lines = listVisibleFields(type.fields, object.fields)
    .map(field => ({
      ...field,
      value: getFieldValue(object.fields, field.key),
    }))
    .filter(({ value }) => !isEmptyValue(value))
    .slice(0, MAX_PREVIEW_LINES);
  const { formatFieldValue } = useFieldFormatter(lines.map(line => line.value));

  if (lines.length === 0) {
    return <PreviewPlaceholder message={t('previews.noValues')} />;
  }
  return (
    <PreviewContent>
      {lines.map(({ key, label, value }) => (
        <PreviewLine key={key} label={label} value={formatFieldValue(value)} />
      ))}
    </PreviewContent>
  );
}
