// The linear congruential generator of Numerical Recipes.
const MULTIPLIER = 1664525;
const INCREMENT = 1013904223;
const MODULUS = 2 ** 32;

/** Returns a generator of pseudorandom numbers whose sequence depends only on seed. */
export function createRandom(seed) {
  let state = seed >>> 0;

  /** Returns a number in [0, 1). */
  function nextFraction() {
    state = (state * MULTIPLIER + INCREMENT) % MODULUS;
    return state / MODULUS;
  }

  /** Returns an integer in [0, count). */
  function nextIndex(count) {
    return Math.floor(nextFraction() * count);
  }

  return { nextFraction, nextIndex };
}
