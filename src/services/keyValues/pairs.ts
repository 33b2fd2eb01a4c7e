import { upsertById } from '../../models/arrays';
import { UserFacingError } from '../../models/errors';
import type { KeyValueBody, Pair } from '../../models/objectTypes/keyValue';
import { foldText } from '../../models/text';

/** Keeps accents, because they can tell two words apart. */
function normalizeKey(key: string): string {
  return key.trim().normalize('NFC').toLowerCase();
}

function findPair(body: KeyValueBody, key: string): Pair | undefined {
  const normalizedKey = normalizeKey(key);
  return body.pairs.find(pair => normalizeKey(pair.key) === normalizedKey);
}

/** Ignores the case of `key`. Returns null when no pair has it. */
export function lookUpValue(body: KeyValueBody, key: string): string | null {
  return findPair(body, key)?.value ?? null;
}

export function removePair(body: KeyValueBody, pairId: string): KeyValueBody {
  return { pairs: body.pairs.filter(({ id }) => id !== pairId) };
}

/** Whether another pair has the key of `pair`. */
export function hasDuplicateKey(body: KeyValueBody, pair: Pair): boolean {
  return findPair(removePair(body, pair.id), pair.key) !== undefined;
}

/** Adds or updates a pair. Throws `UserFacingError` for an empty or duplicate key. */
export function savePair(body: KeyValueBody, input: Pair): KeyValueBody {
  const pair = { ...input, key: input.key.trim() };
  if (pair.key === '') {
    throw new UserFacingError(
      `Key is empty: pairId=${pair.id}`,
      'keyValue.errors.emptyKey',
    );
  }
  if (hasDuplicateKey(body, pair)) {
    throw new UserFacingError(
      `Key is not unique: pairId=${pair.id}`,
      'keyValue.errors.duplicateKey',
    );
  }
  return { pairs: upsertById(body.pairs, pair) };
}

/** Replaces the value of `key`, or appends a pair with `newPairId`. */
export function setValue(
  body: KeyValueBody,
  key: string,
  value: string,
  newPairId: string,
): KeyValueBody {
  const pair = findPair(body, key);
  return pair === undefined
    ? savePair(body, { id: newPairId, key, value })
    : { pairs: upsertById(body.pairs, { ...pair, value }) };
}

/** The pairs that a look-up cannot reach, because an earlier pair has their key. */
export function findDuplicatePairIds(body: KeyValueBody): Set<string> {
  const seenKeys = new Set<string>();
  const pairIds = new Set<string>();
  for (const pair of body.pairs) {
    const key = normalizeKey(pair.key);
    if (seenKeys.has(key)) {
      pairIds.add(pair.id);
    }
    seenKeys.add(key);
  }
  return pairIds;
}

/** Matches a part of the key or the value, ignoring case and accents. */
export function filterPairs(body: KeyValueBody, searchText: string): Pair[] {
  const foldedText = foldText(searchText.trim());
  return body.pairs.filter(({ key, value }) =>
    [key, value].some(text => foldText(text).includes(foldedText)),
  );
}
