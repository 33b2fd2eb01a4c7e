import type {
  FieldDefinition,
  FieldValue,
  ScalarValue,
} from '../../../../models/fields';
import type { ColorName } from '../../../../theme';

/** An input fills its parent's width. It draws no label and no frame. */
export interface ValueInputProps<Value = FieldValue> {
  /** `label` names the input for screen readers and titles its sheet. */
  field: Omit<FieldDefinition, 'key'>;
  value: Value;
  /** A cleared value is null. `isTyping` marks one keystroke of a longer edit. */
  onChange: (value: Value, isTyping?: boolean) => void;
  align: 'left' | 'right';
  /** Applies to the inputs that are typed into. */
  autoFocus?: boolean;
  /** Applies to a date. */
  valueColor?: ColorName;
  /** Applies to a number while its input does not have the focus. */
  formatNumber?: (value: number) => string;
  /** Without it, a tap on a link opens the picker. */
  onOpenObject?: (objectId: string) => void;
}

export type ScalarInputProps = ValueInputProps<ScalarValue | null>;
