import type { ParseKeys } from 'i18next';
import type { steps } from '../../i18n/en/steps';
import type { BuiltInTypeId } from '../objectTypes';

export type ParameterKey = keyof typeof steps.parameters;

export interface ChoiceOption {
  value: string;
  labelKey: ParseKeys;
}

/** Each comment gives the stored form. `ownerKey` names the `objects` parameter that the options come from. */
type ParameterControl =
  /** Fixed: a list of links. With `isFixed`, exactly one object and never a reference. */
  | { kind: 'objects'; typeIds?: readonly BuiltInTypeId[]; isFixed?: boolean }
  /** Fixed: a type id. */
  | { kind: 'type' }
  /** Fixed: a field key. */
  | { kind: 'field'; ownerKey: ParameterKey; isWritten?: boolean }
  /** Fixed: a value of the field that the parameter `fieldKey` names. Null clears the field. */
  | { kind: 'fieldValue'; fieldKey: ParameterKey }
  /** Fixed: the id of a board's column. */
  | { kind: 'column'; ownerKey: ParameterKey }
  /** Fixed: a list of shape ids. */
  | { kind: 'shapes'; ownerKey: ParameterKey }
  /** The source `cells`. */
  | { kind: 'cells'; ownerKey: ParameterKey }
  /** Fixed: a link kind. */
  | { kind: 'relation' }
  /** Fixed: the value of an option. */
  | { kind: 'choice'; options: readonly ChoiceOption[] }
  /** Fixed: an integer from `min` to `max`. */
  | { kind: 'number'; min: number; max: number }
  /** Fixed: a calendar day or an instant. */
  | { kind: 'date' }
  /** The source `text`. Each reference becomes one literal. */
  | { kind: 'query' }
  /** The source `text`. */
  | { kind: 'text' }
  /** A reference to a value of any kind. */
  | { kind: 'reference' };

/** What a form needs to render one parameter of a step. */
export type ParameterDescriptor = ParameterControl & {
  /** The key in `Step.params`. The label is `steps.parameters.<key>`. */
  key: ParameterKey;
  /** The word before the value in a step's summary, from `steps.prefixes`. */
  prefix?: keyof typeof steps.prefixes;
  /** Makes the parameter optional, and says what omitting it means, from `steps.placeholders`. */
  placeholder?: keyof typeof steps.placeholders;
  /** The fixed value of a new step. */
  defaultValue?: string | number;
  /** A new step takes it from the previous step or the trigger, when that value fits. */
  isInput?: boolean;
  /** The parameter applies only while the choice `key` has one of `values`. */
  condition?: { key: ParameterKey; values: readonly string[] };
};

export type ParameterKind = ParameterDescriptor['kind'];
