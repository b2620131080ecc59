/** A seeded xorshift32 source of fractions, quick enough for dropout masks. */
export function createFastRandom(seed) {
  let state = Math.imul(seed, 0x9e3779b1) || 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}

export function pickItems(items, count, random) {
  return Array.from(
    {length: count},
    () => items[Math.floor(random() * items.length)],
  );
}
