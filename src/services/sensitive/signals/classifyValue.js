import {foldText} from '../../ocr/tokenizeText';
import {splitPhrases} from '../matchPhrases';
import {
  ACTION_PATTERN,
  FUNCTION_WORD_PATTERN,
  INTERFACE_WORDS,
  PASSWORD_LABEL_PATTERN,
} from '../vocabulary/passwordPhrases';

const interfaceWords = new Set(splitPhrases(foldText(INTERFACE_WORDS)));

const NON_SECRET_PATTERNS = [
  /^(?:[*•●·.。_-]+|x+|o+|0+|e+)$/, // A mask, also as OCR reads it
  /@.+\.[a-z]{2,}$|^https?:|^www\.|\.(?:com|org|net)\b/, // An address
  /^\d{1,4}[./-]\d{1,2}[./-]\d{1,4}|^\d{1,2}:\d\d|\d\.\d+$/, // A date, time, price or version
  /^(?:\w\w[:-]){5}|^w(?:pa|ep)/, // A MAC address or security mode
  /^\d{1,2}-\d{1,3}(?!\d)|^\d{1,2}\+/, // A length, such as "8-20"
  /\(.*\)|[;:?]$|[\u3400-\u9fff]/, // Source code, a question or another label
];
const MIN_VALUE_LENGTH = 5;
const MAX_PASSPHRASE_WORD_COUNT = 5;

function isInterfaceWord(word) {
  const labelLength = PASSWORD_LABEL_PATTERN.exec(word)?.[0].length ?? 0;
  return (
    interfaceWords.has(word) ||
    ACTION_PATTERN.test(word) ||
    (labelLength > 0 && labelLength >= word.length - 1)
  );
}

/**
 * Classifies `text` as a possible secret: 'mixed' (letters with digits or symbols), 'digits', 'word' or
 * 'phrase'. Returns null when it cannot be one.
 */
export function classifyValue(text) {
  const value = foldText(text).replace(/^["'“]|["'”.,]$/g, '');
  if (NON_SECRET_PATTERNS.some(pattern => pattern.test(value))) {
    return null;
  }
  if (/^\d[\d -]{2,}\d$/.test(value)) {
    return 'digits';
  }
  const words = value.split(' ');
  if (
    value.length < MIN_VALUE_LENGTH ||
    !/[a-z]/.test(value) ||
    words.some(word => FUNCTION_WORD_PATTERN.test(word))
  ) {
    return null;
  }
  const isGroupedKey =
    /^(?:[a-z\d]{4,5}[ -]){2,}[a-z\d]{2,5}$/.test(value) &&
    !/[a-z]{4} [a-z]{4}/.test(value);
  // OCR often puts one space into a password.
  const isSingleToken =
    words.length === 1 || (words.length === 2 && !isInterfaceWord(words[0]));
  if ((isSingleToken || isGroupedKey) && /\d|[!#$%&*@_+=]./.test(value)) {
    return 'mixed';
  }
  if (
    words.length > MAX_PASSPHRASE_WORD_COUNT ||
    words.some(isInterfaceWord) ||
    /\d/.test(value)
  ) {
    return null;
  }
  return words.length === 1 ? 'word' : 'phrase';
}
