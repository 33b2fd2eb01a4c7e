import type { steps } from '../../i18n/en/steps';
import type {
  ParameterDescriptor,
  ParameterKey,
} from '../../models/automations/ParameterDescriptor';
import type {
  ObjectItem,
  StepValue,
  ValueKind,
} from '../../models/automations/values';
import type { BuiltInTypeId } from '../../models/objectTypes';
import type { Clipboard } from '../../platform/Clipboard';
import type { ExportService } from '../export/ExportService';
import type { DataStore } from '../objects/DataStore';
import type { TopicService } from '../topics/TopicService';
import type { StepArguments } from './StepArguments';
import type { ValueConverter } from './ValueConverter';

export type StepKind = keyof typeof steps.kinds;
export type StepCategory = keyof typeof steps.categories;

/** What steps use besides the database. */
export interface StepServices {
  clipboard: Clipboard;
  exportService: ExportService;
  topicService: TopicService;
}

export interface StepContext extends StepServices {
  args: StepArguments;
  converter: ValueConverter;
  universeId: string;
  currentTime: number;
  previousValue: StepValue;
  /** Aborted when the run times out. */
  signal: AbortSignal;
  runRead: DataStore['runRead'];
  /**
   * Adds the replaced versions to History, and rolls back after the timeout.
   * To stay atomic, a step calls it once, in its last `await`.
   */
  runWrite: DataStore['runWrite'];
}

export interface StepOutcome {
  value: StepValue;
  /** The default describes `value`. */
  summary?: string;
  /** The objects that received the value. */
  addedTo?: readonly ObjectItem[];
  /** Ends the run successfully. */
  shouldStop?: boolean;
}

export interface StepDefinition {
  /** The name, description and output label are in `steps.kinds.<kind>`. */
  kind: StepKind;
  category: StepCategory;
  /** A Material Design Icons name. */
  icon: string;
  /** The types that the step is made for. Empty for a general step. */
  objectTypeIds: readonly BuiltInTypeId[];
  /** In the order of the form. */
  parameters: readonly ParameterDescriptor[];
  /** `any` is known only during a run, and `previous` passes on the previous step's value. */
  output: ValueKind | 'any' | 'previous';
  /** The `objects`, `type` or `query` parameter that determines which objects the step passes on. */
  outputOriginKey?: ParameterKey;
  /** The types of the objects that the step passes on, when no parameter determines them. */
  outputTypeIds?: readonly string[];
  /** Throws a `UserFacingError` to fail with a message. */
  runStep(context: StepContext): Promise<StepOutcome>;
}
