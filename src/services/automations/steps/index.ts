import type { StepCategory, StepDefinition } from '../StepDefinition';
import { CLIPBOARD_STEPS } from './clipboardSteps';
import { COLLECTION_STEPS } from './collectionSteps';
import { DATA_STEPS } from './dataSteps';
import { DATE_STEPS } from './dateSteps';
import { DIAGRAM_STEPS } from './diagramSteps';
import { FIELD_STEPS } from './fieldSteps';
import { FILE_STEPS } from './fileSteps';
import { LINK_STEPS } from './linkSteps';
import { LOGIC_STEPS } from './logicSteps';
import { OBJECT_STEPS } from './objectSteps';
import { TEXT_STEPS } from './textSteps';
import { TIMELINE_STEPS } from './timelineSteps';
import { TIMELOG_STEPS } from './timelogSteps';
import { TOPIC_STEPS } from './topicSteps';

/** In the order that screens list them. */
export const STEP_DEFINITIONS: readonly StepDefinition[] = [
  ...TIMELOG_STEPS,
  ...TIMELINE_STEPS,
  ...DATE_STEPS,
  ...OBJECT_STEPS,
  ...FIELD_STEPS,
  ...LINK_STEPS,
  ...TEXT_STEPS,
  ...TOPIC_STEPS,
  ...CLIPBOARD_STEPS,
  ...COLLECTION_STEPS,
  ...DATA_STEPS,
  ...DIAGRAM_STEPS,
  ...FILE_STEPS,
  ...LOGIC_STEPS,
];

export const STEP_CATEGORIES: readonly StepCategory[] = [
  ...new Set(STEP_DEFINITIONS.map(({ category }) => category)),
];

/** Returns undefined for a step from a newer version of the app. */
export function findStepDefinition(kind: string): StepDefinition | undefined {
  return STEP_DEFINITIONS.find(definition => definition.kind === kind);
}
