/** Calls `computeValue` once per key. Keys must be immutable. */
export function cacheByIdentity<Key extends object, Value extends object>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return key => {
    const value = cache.get(key) ?? computeValue(key);
    cache.set(key, value);
    return value;
  };
}
