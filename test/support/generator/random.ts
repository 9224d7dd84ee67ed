export type Random = ReturnType<typeof createRandom>;

/** A seeded linear congruential generator. Only its high bits are used. */
export function createRandom(seed: number) {
  let state = seed >>> 0;

  function nextFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  const nextInteger = (min: number, max: number) =>
    min + Math.floor(nextFraction() * (max - min + 1));

  const nextHex = (digitCount: number) =>
    nextInteger(0, 16 ** digitCount - 1)
      .toString(16)
      .padStart(digitCount, '0');

  return {
    nextFraction,
    nextInteger,
    nextBoolean: (probability: number) => nextFraction() < probability,
    nextId: () =>
      `${nextHex(8)}-${nextHex(4)}-4${nextHex(3)}-a${nextHex(3)}-${nextHex(6)}${nextHex(6)}`,
    pickItem: <Item>(items: readonly Item[]) => items[nextInteger(0, items.length - 1)]!,
  };
}
