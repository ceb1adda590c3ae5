/** A seeded Park–Miller generator of numbers in [0, 1), so that sample data is reproducible. */
export function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = ((Math.abs(seed) * 2_654_435 + 12_345) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return (state - 1) / (modulus - 1);
  };
}
