import type { TFunction } from 'i18next';
import type { IconName } from '../../../components';
import type { ColumnKind } from '../../../models/objectTypes/table';
import { FIELD_KIND_ICONS } from '../../shared/fields/fieldKinds';

export const COLUMN_KINDS: readonly ColumnKind[] = [
  'text',
  'number',
  'formula',
  'select',
  'date',
  'bool',
  'link',
  'image',
];

export const COLUMN_KIND_ICONS: Record<ColumnKind, IconName> = {
  ...FIELD_KIND_ICONS,
  formula: 'function-variant',
};

export function getKindName(kind: ColumnKind, t: TFunction): string {
  return kind === 'formula'
    ? t('table.formula.title')
    : t(`fields.kinds.${kind}`);
}

export function hasNumberFormat(kind: ColumnKind): boolean {
  return kind === 'number' || kind === 'formula';
}
