import { z } from 'zod';
import { MILLISECONDS_PER_HOUR } from '../durations';
import { baseRecordSchema } from '../records';
import { listReferences, parameterSchema } from './parameters';

export const MAX_STEP_COUNT = 200;
export const SNOOZE_DURATION_MS = MILLISECONDS_PER_HOUR;

const triggerSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('manual') }),
  z.object({ kind: z.literal('objectButton'), objectId: z.string() }),
  /** On every object of the type in the automation's universe. */
  z.object({ kind: z.literal('typeButton'), typeId: z.string() }),
  z.object({
    kind: z.literal('boardDrop'),
    objectId: z.string(),
    columnId: z.string(),
  }),
  z.object({
    kind: z.literal('gridDrop'),
    objectId: z.string(),
    /** From the grid's `trackIds`. */
    rowId: z.int(),
    colId: z.int(),
  }),
  z.object({ kind: z.literal('shortcut') }),
  z.object({
    kind: z.literal('schedule'),
    /** From 0 for Sunday. A daily schedule has all seven. */
    weekdays: z.array(z.int().min(0).max(6)).min(1),
    /** In the local time of the installation. */
    hour: z.int().min(0).max(23),
    minute: z.int().min(0).max(59),
    /** The only installation of the app that runs the schedule. */
    installationId: z.string(),
  }),
]);

const stepSchema = z.object({
  id: z.string().min(1),
  /** Any string, so that a step from a newer app survives an edit in this one. */
  kind: z.string(),
  category: z.string(),
  params: z.record(z.string(), parameterSchema.optional()),
});

export const automationSchema = baseRecordSchema.extend({
  universeId: z.guid(),
  name: z.string(),
  trigger: triggerSchema,
  steps: z.array(stepSchema),
  snoozeUntil: z.int().nullable(),
});

export type Trigger = z.infer<typeof triggerSchema>;
export type TriggerKind = Trigger['kind'];
export type Step = z.infer<typeof stepSchema>;
export type Automation = z.infer<typeof automationSchema>;

/** The part of a stored or unsaved automation that determines what its steps can refer to. */
export type Workflow = Pick<Automation, 'universeId' | 'trigger' | 'steps'>;

/** Whether a run receives the object that holds the button, or the dropped one. */
export function hasTriggerObject(trigger: Trigger): boolean {
  return 'objectId' in trigger || 'typeId' in trigger;
}

export function usesTriggerObject({ steps }: Workflow): boolean {
  return steps
    .flatMap(step => Object.values(step.params))
    .flatMap(listReferences)
    .some(reference => reference.source === 'trigger');
}

export function isSnoozed(
  { snoozeUntil }: Pick<Automation, 'snoozeUntil'>,
  currentTime: number,
): boolean {
  return snoozeUntil !== null && currentTime < snoozeUntil;
}
