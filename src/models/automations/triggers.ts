import type { ObjectHeader } from '../records';
import type { Automation, Trigger, TriggerKind } from './automation';

export type TriggerOfKind<Kind extends TriggerKind> = Extract<
  Trigger,
  { kind: Kind }
>;
export type DropTrigger = TriggerOfKind<'boardDrop' | 'gridDrop'>;
export type Schedule = Pick<
  TriggerOfKind<'schedule'>,
  'weekdays' | 'hour' | 'minute'
>;

/** The `installationId` of a paused schedule, which no installation runs. */
export const NO_INSTALLATION_ID = '';

/** Returns other triggers unchanged. */
export function pauseSchedule(trigger: Trigger): Trigger {
  return trigger.kind === 'schedule'
    ? { ...trigger, installationId: NO_INSTALLATION_ID }
    : trigger;
}

export function hasButtonOn(
  { trigger, universeId }: Automation,
  object: Pick<ObjectHeader, 'id' | 'typeId' | 'universeId'>,
): boolean {
  switch (trigger.kind) {
    case 'objectButton':
      return trigger.objectId === object.id;
    case 'typeButton':
      return (
        trigger.typeId === object.typeId && universeId === object.universeId
      );
    default:
      return false;
  }
}

/** Returns the schedule's local time on an arbitrary day without a clock change, for display. */
export function getTimeOfDay({ hour, minute }: Schedule): number {
  return new Date(2024, 0, 10, hour, minute).getTime();
}
