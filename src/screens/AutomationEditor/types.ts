import type { IconColor, IconName } from '../../components';
import type { Workflow } from '../../models/automations/automation';
import type {
  ParameterDescriptor,
  ParameterKind,
} from '../../models/automations/ParameterDescriptor';
import type {
  Parameter,
  ValueParameter,
} from '../../models/automations/parameters';

export interface StepPosition {
  workflow: Workflow;
  stepIndex: number;
}

export interface ParameterContext<Kind extends ParameterKind = ParameterKind>
  extends StepPosition {
  descriptor: ParameterDescriptor & { kind: Kind };
}

export interface InputProps<
  Kind extends ParameterKind = ParameterKind,
  Value = ValueParameter,
> extends ParameterContext<Kind> {
  label: string;
  parameter: Parameter | undefined;
  /** Undefined removes the parameter. `isTyping` marks one keystroke of a longer edit. */
  onChange: (parameter: Value | undefined, isTyping?: boolean) => void;
}

/** How a value shows on a chip. */
export interface ValueLabel {
  label: string;
  icon?: IconName;
  iconColor?: IconColor;
}

/** A fixed value that a parameter can take. */
export interface FixedOption extends ValueLabel {
  value: string;
}

export interface ChipOption extends ValueLabel {
  id: string;
  isSelected: boolean;
  /** Offered only after the user expands the options. */
  isSecondary?: boolean;
  onSelect: () => void;
}
