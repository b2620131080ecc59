import {createHash} from 'node:crypto';

const UPPER_CASE_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const ALPHABETS = {
  '#': '0123456789',
  A: UPPER_CASE_LETTERS,
  a: UPPER_CASE_LETTERS.toLowerCase(),
  X: `${UPPER_CASE_LETTERS}0123456789`,
  x: `${UPPER_CASE_LETTERS.toLowerCase()}0123456789`,
  h: '0123456789abcdef',
};

/** Creates a deterministic random source from the string `seed`, by hashing a counter. */
export function createRandom(seed) {
  let counter = 0;
  const getFraction = () =>
    createHash('sha256')
      .update(`${seed}:${counter++}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;
  const getNumber = (min, max) => min + getFraction() * (max - min);
  const getInteger = (min, max) => Math.floor(getNumber(min, max + 1));
  const pickItem = items => items[getInteger(0, items.length - 1)];
  return {
    getNumber,
    getInteger,
    pickItem,
    flipCoin: (probability = 0.5) => getFraction() < probability,
    pickItems: (items, count) =>
      items
        .map(item => ({item, order: getFraction()}))
        .sort((first, second) => first.order - second.order)
        .slice(0, count)
        .map(({item}) => item),
    /** Replaces each placeholder of `pattern` (a key of ALPHABETS) with a random character. */
    fillPattern: pattern =>
      pattern.replace(/[#AaXxh]/g, placeholder =>
        pickItem(ALPHABETS[placeholder]),
      ),
  };
}
