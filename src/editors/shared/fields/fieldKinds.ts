import type { IconName } from '../../../components';
import type { FieldKind } from '../../../models/fields';

export const FIELD_KIND_ICONS: Record<FieldKind, IconName> = {
  text: 'format-text',
  number: 'pound',
  bool: 'toggle-switch-outline',
  date: 'calendar-blank-outline',
  image: 'image-outline',
  link: 'link-variant',
  select: 'form-dropdown',
};

/** An extra field has no definition that could hold the options of a select. */
export const EXTRA_FIELD_KINDS: readonly FieldKind[] = [
  'text',
  'number',
  'bool',
  'date',
  'link',
  'image',
];

export const DEFINED_FIELD_KINDS: readonly FieldKind[] = [
  ...EXTRA_FIELD_KINDS,
  'select',
];
