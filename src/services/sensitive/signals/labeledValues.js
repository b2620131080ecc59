import {foldText} from '../../ocr/tokenizeText';
import {splitPhrases} from '../matchPhrases';
import {
  ACTION_PATTERN,
  CONNECTOR_PATTERN,
  INTERFACE_WORDS,
  PASSWORD_LABEL_PATTERN,
} from '../vocabulary/passwordPhrases';

const interfaceWords = new Set(splitPhrases(foldText(INTERFACE_WORDS)));

// E-mail addresses, URLs, dates, times, MAC addresses, security modes and lengths such as "8-20".
const NON_SECRET_PATTERN =
  /@.+\.[a-z]{2,}$|^https?:|^www\.|\.(?:com|org|net)\b|^\d{1,4}[./-]\d{1,2}[./-]\d{1,4}|^\d{1,2}:\d\d|^(?:\w\w[:-]){5}|^w(?:pa|ep)|^\d{1,2}-\d{1,3}(?!\d)|[()[\]{};]/;
const MASK_PATTERN = /^(?:[*•●·.。_-]+|x+|o+|0+|e+)$/;
const MAX_LABEL_COUNT = 12;

/** Classifies `text` as a 'mixed', 'digits' or 'word' value, or returns null when it cannot be a secret. */
function classifyValue(text) {
  const value = text.replace(/^["'“]|["'”.,]$/g, '');
  const folded = foldText(value);
  if (
    MASK_PATTERN.test(folded) ||
    NON_SECRET_PATTERN.test(folded) ||
    /[\u3400-\u9fff]|[:?]$/.test(folded)
  ) {
    return null;
  }
  if (/^\d[\d -]{2,}\d$/.test(folded)) {
    return 'digits';
  }
  const isGroupedKey =
    /^(?:[a-z\d]{4,5}[ -]){2,}[a-z\d]{2,5}$/.test(folded) && /\d/.test(folded);
  const words = folded.split(' ');
  // OCR often puts one space into a password, before a digit or a symbol.
  const isSingleToken =
    words.length === 1 ||
    (words.length === 2 &&
      /[\d!#$%&*@_]/.test(words[1]) &&
      !interfaceWords.has(words[0]));
  if (folded.length < 5 || !(isSingleToken || isGroupedKey)) {
    return null;
  }
  if (/[a-z]/.test(folded) && /\d|[!#$%&*@_+=]./.test(folded)) {
    return 'mixed';
  }
  const isInterfaceText =
    interfaceWords.has(folded) ||
    ACTION_PATTERN.test(folded) ||
    PASSWORD_LABEL_PATTERN.test(folded);
  return isInterfaceText ? null : 'word';
}

function findRightNeighbor(page, label) {
  const row = page.rows[label.rowIndex];
  return row[row.indexOf(label) + 1];
}

function findLowerNeighbor(page, label) {
  return page.rows
    .slice(label.rowIndex + 1, label.rowIndex + 4)
    .flat()
    .find(
      segment =>
        segment.y - label.y < 3.5 * Math.max(label.height, segment.height) &&
        segment.left < label.left + label.width + label.height &&
        segment.left + segment.width > label.left,
    );
}

function readLabeledValue(page, segment, match) {
  const prefix = segment.folded.slice(0, match.index);
  const suffix = segment.folded.slice(match.index + match[0].length);
  const connector = CONNECTOR_PATTERN.exec(suffix)[0];
  const remainder = suffix.slice(connector.length);
  const hasSeparator = /^\s*[:=]/.test(remainder);
  if (ACTION_PATTERN.test(prefix) && !hasSeparator) {
    return null;
  }
  const inlineText = remainder.replace(/^[\s:=-]+/, '');
  if (inlineText.length > 1) {
    // After a separator or "is", the value may be followed by the rest of a sentence.
    const firstWordKind =
      hasSeparator || connector !== ''
        ? classifyValue(inlineText.split(' ')[0])
        : null;
    const kind =
      classifyValue(inlineText) ??
      (firstWordKind === 'word' ? null : firstWordKind);
    return (
      kind && {
        kind,
        hasSeparator: hasSeparator || connector !== '',
        isFaint: false,
      }
    );
  }
  const neighbor = [
    findRightNeighbor(page, segment),
    findLowerNeighbor(page, segment),
  ].find(candidate => candidate && classifyValue(candidate.text));
  return (
    neighbor && {
      kind: classifyValue(neighbor.text),
      hasSeparator,
      isFaint: neighbor.contrast < 0.65 * segment.contrast,
    }
  );
}

/**
 * Finds the values that follow a label matching `labelPattern`: in its segment, to its right or below it.
 * Returns `{kind, hasSeparator, isFaint}` for each, never the value. Placeholder text is faint.
 */
export function findLabeledValues(page, labelPattern) {
  return page.segments
    .map(segment => ({segment, match: labelPattern.exec(segment.folded)}))
    .filter(({match}) => match)
    .slice(0, MAX_LABEL_COUNT)
    .map(({segment, match}) => readLabeledValue(page, segment, match))
    .filter(Boolean);
}
