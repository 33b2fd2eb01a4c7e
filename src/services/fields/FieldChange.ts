import type { FieldKind } from '../../models/fields';

export type OptionChange =
  | { action: 'addOption'; option: string }
  | { action: 'renameOption'; option: string; nextOption: string }
  | { action: 'moveOption'; option: string; toIndex: number }
  | { action: 'removeOption'; option: string };

/** An edit of one field of a type, or of one column of a table. */
export type FieldChange =
  | { action: 'rename'; label: string }
  | { action: 'changeKind'; kind: FieldKind }
  | { action: 'move'; toIndex: number }
  | { action: 'delete' }
  | OptionChange;
