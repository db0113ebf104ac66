import { hash } from 'node:crypto';

/** Returns a number in [0, 1) that depends only on `key`, so every run generates the same data. */
export function getRandomFraction(key: string): number {
  return hash('md5', key, 'buffer').readUInt32BE(0) / 2 ** 32;
}

export function getRandomNumber(key: string, minimum: number, maximum: number): number {
  return minimum + getRandomFraction(key) * (maximum - minimum);
}

/** Both bounds are inclusive. */
export function getRandomInteger(key: string, minimum: number, maximum: number): number {
  return Math.floor(getRandomNumber(key, minimum, maximum + 1));
}

export function getRandomItem<Item>(key: string, items: readonly Item[]): Item {
  return items[getRandomInteger(key, 0, items.length - 1)] as Item;
}
