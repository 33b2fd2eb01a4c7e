import { getOwnValue, isJsonEqual, isJsonObject } from '../../models/json';
import type { DataObject } from '../../models/records';
import { mergeText } from './mergeText';

type JsonObject = Record<string, unknown>;

/** Bodies hold prose under this key. Any other string, such as a date or an id, is atomic. */
const PROSE_KEY = 'text';

function getElementKey(element: unknown): string {
  return isJsonObject(element) && typeof element.id === 'string'
    ? element.id
    : JSON.stringify(element);
}

/** Returns null when the elements have no identity: they repeat, or they are coordinates. */
function indexElements(elements: unknown[]): Map<string, unknown> | null {
  if (elements.some(element => typeof element === 'number')) {
    return null;
  }
  const elementsByKey = new Map(
    elements.map(element => [getElementKey(element), element]),
  );
  return elementsByKey.size === elements.length ? elementsByKey : null;
}

function isReordered(
  base: Map<string, unknown>,
  changed: Map<string, unknown>,
): boolean {
  return !isJsonEqual(
    [...base.keys()].filter(key => changed.has(key)),
    [...changed.keys()].filter(key => base.has(key)),
  );
}

/** Returns the keys of both maps. One that `primary` lacks follows its predecessor in `secondary`. */
function interleaveKeys(
  primary: Map<string, unknown>,
  secondary: Map<string, unknown>,
): string[] {
  const leadingKeys: string[] = [];
  const successorsByKey = new Map<string, string[]>();
  let successors = leadingKeys;
  for (const key of secondary.keys()) {
    if (primary.has(key)) {
      successors = [];
      successorsByKey.set(key, successors);
    } else {
      successors.push(key);
    }
  }
  return leadingKeys.concat(
    [...primary.keys()].flatMap(key => [
      key,
      ...(successorsByKey.get(key) ?? []),
    ]),
  );
}

function mergeArrays(
  baseElements: unknown[],
  preferredElements: unknown[],
  otherElements: unknown[],
): unknown[] {
  const base = indexElements(baseElements);
  const preferred = indexElements(preferredElements);
  const other = indexElements(otherElements);
  if (base === null || preferred === null || other === null) {
    return preferredElements;
  }
  const keys = isReordered(base, preferred)
    ? interleaveKeys(preferred, other)
    : interleaveKeys(other, preferred);
  // An element that either side removed stays removed.
  return keys
    .filter(key => !base.has(key) || (preferred.has(key) && other.has(key)))
    .map(key => mergeValues(base.get(key), preferred.get(key), other.get(key)));
}

function mergeProperties(
  base: JsonObject,
  preferred: JsonObject,
  other: JsonObject,
): JsonObject {
  const entries = Object.keys({ ...preferred, ...other }).map(key => [
    key,
    mergeValues(
      getOwnValue(base, key),
      getOwnValue(preferred, key),
      getOwnValue(other, key),
      key === PROSE_KEY,
    ),
  ]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

function mergeValues(
  base: unknown,
  preferred: unknown,
  other: unknown,
  isProse = false,
): unknown {
  if (isJsonEqual(base, other)) {
    return preferred;
  }
  if (Array.isArray(base) && Array.isArray(preferred) && Array.isArray(other)) {
    return isJsonEqual(base, preferred)
      ? other
      : mergeArrays(base, preferred, other);
  }
  if (isJsonObject(base) && isJsonObject(preferred) && isJsonObject(other)) {
    return mergeProperties(base, preferred, other);
  }
  if (isJsonEqual(base, preferred)) {
    return other;
  }
  if (
    isProse &&
    typeof base === 'string' &&
    typeof preferred === 'string' &&
    typeof other === 'string'
  ) {
    return mergeText(base, preferred, other);
  }
  return preferred;
}

/**
 * A three-way merge of two descendants of `base`. Where both changed the same
 * value, `preferred` wins. Parts that `other` did not change keep their
 * identity, so memoized components do not render again.
 */
export function mergeObjects(
  base: DataObject,
  preferred: DataObject,
  other: DataObject,
): DataObject {
  return mergeValues(base, preferred, other) as DataObject;
}
