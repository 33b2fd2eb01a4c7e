import { v5 as createUuidV5 } from 'uuid';
import {
  createObjectsParameter,
  type ValueParameter,
} from '../../src/models/automations/parameters';
import { addDays } from '../../src/models/dates';
import { createFieldKey, type LinkValue } from '../../src/models/fields';

const ID_NAMESPACE = '3d0b6f0e-52c1-4a7e-8f34-9b1e7c60a2d5';
/** Arbitrary. The app moves it to the day on which a template is used. */
const REFERENCE_DAY = '2027-01-15';

export const PREVIOUS = { source: 'previous' } as const;
export const TRIGGER = { source: 'trigger' } as const;

/** Ids derive from names, so that generating the files again changes nothing. */
export function getId(name: string): string {
  return createUuidV5(name, ID_NAMESPACE);
}

/** `ownerName` is the name of a custom type or the title of a table. */
export function getFieldKey(ownerName: string, label: string): string {
  return createFieldKey(getId(`${ownerName}.${label}`));
}

export function createLinkValue(title: string): LinkValue {
  return { objectId: getId(title) };
}

export function createObjectParameter(title: string): ValueParameter {
  return createObjectsParameter([getId(title)]);
}

export function getDay(dayOffset: number): string {
  return addDays(REFERENCE_DAY, dayOffset);
}

/** `localTime` has the form `14:00`. */
export function getInstant(dayOffset: number, localTime: string): string {
  return `${getDay(dayOffset)}T${localTime}:00.000Z`;
}
