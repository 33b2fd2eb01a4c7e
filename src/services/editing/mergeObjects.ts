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
  concurrentElements: unknown[],
): unknown[] {
  const base = indexElements(baseElements);
  const preferred = indexElements(preferredElements);
  const concurrent = indexElements(concurrentElements);
  if (base === null || preferred === null || concurrent === null) {
    return preferredElements;
  }
  const keys = isReordered(base, preferred)
    ? interleaveKeys(preferred, concurrent)
    : interleaveKeys(concurrent, preferred);
  // An element that either side removed stays removed.
  return keys
    .filter(
      key => !base.has(key) || (preferred.has(key) && concurrent.has(key)),
    )
    .map(key =>
      mergeValues(base.get(key), preferred.get(key), concurrent.get(key)),
    );
}

function mergeProperties(
  base: JsonObject,
  preferred: JsonObject,
  concurrent: JsonObject,
): JsonObject {
  const entries = Object.keys({ ...preferred, ...concurrent }).map(key => [
    key,
    mergeValues(
      getOwnValue(base, key),
      getOwnValue(preferred, key),
      getOwnValue(concurrent, key),
      key === PROSE_KEY,
    ),
  ]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

function mergeValues(
  base: unknown,
  preferred: unknown,
  concurrent: unknown,
  isProse = false,
): unknown {
  if (isJsonEqual(base, concurrent)) {
    return preferred;
  }
  if (
    Array.isArray(base) &&
    Array.isArray(preferred) &&
    Array.isArray(concurrent)
  ) {
    return isJsonEqual(base, preferred)
      ? concurrent
      : mergeArrays(base, preferred, concurrent);
  }
  if (
    isJsonObject(base) &&
    isJsonObject(preferred) &&
    isJsonObject(concurrent)
  ) {
    return mergeProperties(base, preferred, concurrent);
  }
  if (isJsonEqual(base, preferred)) {
    return concurrent;
  }
  if (
    isProse &&
    typeof base === 'string' &&
    typeof preferred === 'string' &&
    typeof concurrent === 'string'
  ) {
    return mergeText(base, preferred, concurrent);
  }
  return preferred;
}

/**
 * A three-way merge of two descendants of `base`. Where both changed the same
 * value, `preferred` wins. Parts that `concurrent` did not change keep their
 * identity, so memoized components do not render again.
 */
export function mergeObjects(
  base: DataObject,
  preferred: DataObject,
  concurrent: DataObject,
): DataObject {
  return mergeValues(base, preferred, concurrent) as DataObject;
}
