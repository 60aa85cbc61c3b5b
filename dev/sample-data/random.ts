import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const FRACTION_STEPS = 2 ** 30;

export interface Random {
  /** From `min` (default 0) up to, but not including, `max` (default 1). */
  getNumber(min?: number, max?: number): number;
  /** From `min` to `max`, both included. */
  getInteger(min: number, max: number): number;
  /** Normally distributed around 0. */
  getGaussian(standardDeviation: number): number;
  getBoolean(probability: number): boolean;
  /** `items` must not be empty. */
  pickItem<Item>(items: readonly Item[]): Item;
}

/** The same `seed` always gives the same sequence. */
export function createRandom(seed: string): Random {
  const digest = new DataView(sha256(utf8ToBytes(seed)).buffer);
  const generator = xoroshiro128plus(digest.getInt32(0, true));
  // The first outputs of this generator follow the seed closely.
  generator.unsafeJump?.();

  function getInteger(min: number, max: number): number {
    return unsafeUniformIntDistribution(min, max, generator);
  }
  function getNumber(min = 0, max = 1): number {
    return min + ((max - min) * getInteger(0, FRACTION_STEPS - 1)) / FRACTION_STEPS;
  }
  return {
    getInteger,
    getNumber,
    getGaussian: (standardDeviation) =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(1 - getNumber())) *
      Math.cos(getNumber(0, 2 * Math.PI)),
    getBoolean: (probability) => getNumber() < probability,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
  };
}
