const ACCENT_PATTERN = /[\u0300-\u036f]/g;
// Arabic vowel signs, hamza marks and tatweel, which typists use freely.
const ARABIC_MARK_PATTERN = /[\u064b-\u065f\u0670\u0640]/g;
const LETTER_FOLDS = {
  ß: 'ss',
  ı: 'i',
  đ: 'd',
  ł: 'l',
  œ: 'oe',
  ґ: 'г',
  ة: 'ه',
  ى: 'ي',
};
const LETTER_FOLD_PATTERN = new RegExp(
  `[${Object.keys(LETTER_FOLDS).join('')}]`,
  'g',
);
const KATAKANA_OFFSET = 0x60;
const ARABIC_ZERO = 0x660;

// A unit is a number, one character of a script without spaces, or a word.
const UNSPACED_CHARACTERS = '\\u3005\\u3041-\\u30fa\\u30fc\\u3400-\\u9fff';
const UNIT_PATTERN = new RegExp(
  `\\d+(?:[.,]\\d+)*|[${UNSPACED_CHARACTERS}]|(?:(?![${UNSPACED_CHARACTERS}])[\\p{L}\\p{M}])+`,
  'gu',
);
const UNSPACED_PATTERN = new RegExp(`^[${UNSPACED_CHARACTERS}]`);

// Korean compounds are typed with or without a space.
const HANGUL_PATTERN = /^[\uac00-\ud7af]/;

/** Removes the differences that typing introduces: case, accents, and katakana against hiragana. */
export function foldText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENT_PATTERN, '')
    .replace(ARABIC_MARK_PATTERN, '')
    .normalize('NFC')
    .replace(LETTER_FOLD_PATTERN, letter => LETTER_FOLDS[letter])
    .replace(/[\u30a1-\u30f6]/g, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
    );
}

/** The accents of `text` in sorted order, since Vietnamese typists put a tone mark on either vowel. */
export function extractAccents(text) {
  return (
    text
      .toLowerCase()
      .normalize('NFD')
      .match(/[\u0300-\u036fđł]/g) ?? []
  )
    .sort()
    .join('');
}

/** Splits `text` into units. A phrase's index key is the folded `key` and the `separator` of each unit. */
export function splitUnits(text) {
  const normalizedText = text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669]/g, digit => digit.charCodeAt(0) - ARABIC_ZERO);
  return (normalizedText.match(UNIT_PATTERN) ?? []).map(unit => ({
    text: unit,
    key: foldText(unit),
    isUnspaced: UNSPACED_PATTERN.test(unit),
    separator:
      UNSPACED_PATTERN.test(unit) || HANGUL_PATTERN.test(unit) ? '' : ' ',
  }));
}
