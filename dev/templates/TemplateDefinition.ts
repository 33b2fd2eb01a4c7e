import type { Trigger } from '../../src/models/automations/automation';
import type { FieldValues } from '../../src/models/fields';
import type { CustomType } from '../../src/models/records';
import type { TemplateSummary } from '../../src/models/templates';
import type { StepInput } from '../buildSteps';
import type { Picture } from '../sampleData/drawPicture';

export interface ObjectInput {
  typeId: string;
  /** Unique in its template, because the object's id derives from it. */
  title: string;
  containerId?: string;
  isPinned?: boolean;
  fields?: FieldValues;
  body?: unknown;
}

export type TypeInput = Pick<
  CustomType,
  'id' | 'name' | 'icon' | 'color' | 'fields'
>;

/** The source of one file in `content/templates/`. */
export interface TemplateDefinition
  extends Omit<TemplateSummary, 'objectCount'> {
  objectTypes?: TypeInput[];
  /** In the order that the preview shows them. */
  objects: ObjectInput[];
  links: [fromTitle: string, kind: string, toTitle: string][];
  savedQueries: { name: string; text: string }[];
  automations: { name: string; trigger: Trigger; steps: StepInput[] }[];
  /** By asset key. */
  pictures?: Record<string, Picture>;
}
