// Letters without a canonical decomposition, mapped to what the recognizer reads in their place.
const LETTER_REPLACEMENTS = {
  ß: 'b',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
};
const REPLACED_LETTER_PATTERN = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);
// A number with its separators, a Latin word, a word in an alphabet that OCR cannot read, an ideograph, or "%".
const TOKEN_PATTERN =
  /\d+(?:[.,]\d+)*|[a-z]+|[\u0370-\u1fff\u3040-\u30ff]+|[\u3400-\u9fff%]/g;
const GROUPED_AMOUNT_PATTERN =
  /^\d{1,3}(?:,\d{3})+\.\d{1,2}$|^\d{1,3}(?:\.\d{3})+,\d{1,2}$/;

/** Removes case, accents and full-width forms. */
export function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(REPLACED_LETTER_PATTERN, letter => LETTER_REPLACEMENTS[letter]);
}

function splitNumber(token) {
  const parts = token.split(/[.,]/);
  if (GROUPED_AMOUNT_PATTERN.test(token)) {
    return `${parts.slice(0, -1).join('')}.${parts[parts.length - 1]}`;
  }
  // Two parts are a decimal, which stays whole. More are a date or a version.
  return parts.length === 2 ? parts.join('.') : parts;
}

/** Splits `text` into search tokens, also at letter-digit boundaries and between ideographs. */
export function tokenizeText(text) {
  return (foldText(text).match(TOKEN_PATTERN) ?? []).flatMap(splitNumber);
}

const MAX_TERM_COUNT = 12;
const MAX_TERM_LENGTH = 16;

/** Splits `query` at whitespace into terms, longest first. The tokens of a term must be adjacent in a line. */
export function tokenizeQuery(query) {
  return query
    .split(/\s+/)
    .map(word => tokenizeText(word).slice(0, MAX_TERM_LENGTH))
    .filter(tokens => tokens.length > 0)
    .sort((first, second) => second.join('').length - first.join('').length)
    .slice(0, MAX_TERM_COUNT);
}
