const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same seed always gives the same sequence. */
export function createRandom(seed: number) {
  let state = seed;

  /** Returns an integer from 0 to `bound - 1`. */
  function pickInteger(bound: number) {
    state = (state * MULTIPLIER) % MODULUS;
    return state % bound;
  }

  function pickItem<Item>(items: readonly Item[]) {
    return items[pickInteger(items.length)];
  }

  function createList<Item>(maxLength: number, createItem: () => Item) {
    return Array.from({ length: pickInteger(maxLength + 1) }, createItem);
  }

  return { pickInteger, pickItem, createList };
}

export type Random = ReturnType<typeof createRandom>;
