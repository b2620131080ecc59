import {scaleToUnit} from '../matchPhrases';

// Characters that OCR returns for the filler "<" and for digits of the OCR-B typeface.
const FILLER_PATTERN = /[«‹〈《(く人>＜]/g;
const DIGIT_REPLACEMENTS = {
  O: 0,
  Q: 0,
  D: 0,
  I: 1,
  L: 1,
  Z: 2,
  S: 5,
  G: 6,
  B: 8,
};
const DIGIT = '[0-9OQDILZSGB]';
// ICAO 9303: birth date, check digit, sex, expiry date, check digit.
const DATES_PATTERN = new RegExp(
  `(${DIGIT}{6})(${DIGIT})[MFXHNK<](${DIGIT}{6})(${DIGIT})`,
);
const DAMAGED_DATA_PATTERN = /\d[A-Z0<]{1,3}\d{5,8}[MF]\d{5,8}/;
const NAME_LINE_PATTERN = /^.{0,2}P[A-Z<][A-Z0<]{4,}<[A-Z0<]*<[A-Z<]*/;
const MIN_LINE_LENGTH = 16;

/** Computes the ICAO 9303 check digit of a field. */
export function computeCheckDigit(field) {
  const weights = [7, 3, 1];
  const getValue = character =>
    character === '<' ? 0 : parseInt(character, 36);
  return (
    [...field].reduce(
      (total, character, index) =>
        total + getValue(character) * weights[index % 3],
      0,
    ) % 10
  );
}

function restoreDigits(text) {
  return text.replace(/[A-Z]/g, letter => DIGIT_REPLACEMENTS[letter] ?? letter);
}

function isDate(digits) {
  return /^\d\d(?:0[1-9]|1[0-2])(?:0[1-9]|[12]\d|3[01])$/.test(digits);
}

/** Returns how many dates are plausible and how many check digits are right in a zone's data line. */
function verifyDataLine(line) {
  const match = DATES_PATTERN.exec(line);
  if (!match || match[0].replace(/\D/g, '').length < 9) {
    return {dateCount: 0, checkCount: 0};
  }
  const [birthDate, birthCheck, expiryDate, expiryCheck] = match
    .slice(1)
    .map(restoreDigits);
  const fields = [
    [birthDate, birthCheck],
    [expiryDate, expiryCheck],
  ];
  // The document number and its check digit precede the three letters of the nationality.
  if (match.index >= 13) {
    fields.push([
      line.slice(match.index - 13, match.index - 4),
      restoreDigits(line[match.index - 4]),
    ]);
  }
  return {
    dateCount: [birthDate, expiryDate].filter(isDate).length,
    checkCount: fields.filter(
      ([field, check]) => String(computeCheckDigit(field)) === check,
    ).length,
  };
}

/** Returns the row as zone characters, or an empty string when it is ordinary text. */
function normalizeLine(text) {
  const characters = text.replace(FILLER_PATTERN, '<').replace(/\s/g, '');
  const zoneCharacterCount = characters.replace(/[^A-Z0-9<ck]/g, '').length;
  const isZoneLike =
    characters.length >= MIN_LINE_LENGTH &&
    zoneCharacterCount >= 0.8 * characters.length;
  return isZoneLike ? characters.toUpperCase().replace(/[^A-Z0-9<]/g, '') : '';
}

export function measureMachineReadableZone(page) {
  // A row can include a caption beside the zone, and a zone line can break into several segments.
  const texts = [
    ...page.rowTexts,
    ...page.segments.map(segment => segment.text),
  ];
  const lines = texts.map(normalizeLine).filter(line => line !== '');
  const results = lines.map(verifyDataLine);
  const fillerCounts = lines
    .filter(line => /[A-Z0-9]<+[A-Z0-9]/.test(line))
    .map(line => line.split('<').length - 1);
  return {
    zoneNameLine: Number(
      lines.some(line => NAME_LINE_PATTERN.test(line) && line.includes('<<')),
    ),
    zoneDataLine: Number(
      results.some(({dateCount}) => dateCount > 0) ||
        lines.some(line => DAMAGED_DATA_PATTERN.test(line)),
    ),
    zoneCheckDigits: scaleToUnit(
      Math.max(0, ...results.map(result => result.checkCount)),
      0.5,
      3,
    ),
    zoneFillers: scaleToUnit(Math.max(0, ...fillerCounts), 1, 6),
  };
}
