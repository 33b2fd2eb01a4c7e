import type { ObjectHeader } from '../records';

export type ObjectIdentity = Pick<ObjectHeader, 'id' | 'typeId' | 'title'>;
export type ObjectItem = ObjectIdentity & { kind: 'object' };

export type ValueItem =
  | ObjectItem
  | { kind: 'text'; text: string }
  | { kind: 'number'; number: number }
  | { kind: 'bool'; isTrue: boolean }
  /** A calendar day or an instant. */
  | { kind: 'date'; date: string }
  | { kind: 'duration'; durationMs: number }
  | { kind: 'shape'; id: string }
  | { kind: 'image'; assetKey: string };

export type ValueKind = ValueItem['kind'];

/** What one step passes to the next. A single value is a list of one, and no value is an empty list. */
export type StepValue = readonly ValueItem[];

export function createObjectItem({
  id,
  typeId,
  title,
}: ObjectIdentity): ObjectItem {
  return { kind: 'object', id, typeId, title };
}

export function createTextValue(text: string): StepValue {
  return text === '' ? [] : [{ kind: 'text', text }];
}
