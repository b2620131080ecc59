import {createPhraseCounter, scaleToUnit} from '../matchPhrases';
import {
  OTHER_DOCUMENT_PHRASES,
  PASSPORT_FIELDS,
  PASSPORT_TITLES,
  STATE_TITLES,
} from '../vocabulary/passportPhrases';
import {measureMachineReadableZone} from './machineReadableZone';

const countTitles = createPhraseCounter(PASSPORT_TITLES);
const countStateTitles = createPhraseCounter(STATE_TITLES);
const countOtherDocumentPhrases = createPhraseCounter(OTHER_DOCUMENT_PHRASES);
const fieldCounters = Object.values(PASSPORT_FIELDS).map(createPhraseCounter);

// "12.08.1974", "12 08 1974", "12 AUG 1974" and "12 AUG/AOUT 74"; the group is the year.
const DATE_PATTERN =
  /[0-3]\d(?:[ ./-]?[01]\d[ ./-]?(?=19|20)|[ \d月/]{0,5}[a-z]{3,5}\.?(?: ?\/ ?[a-z0]{3,5})? ?)((?:19|20)?\d\d)(?!\d)/g;
const DOCUMENT_NUMBER_PATTERN =
  /^(?=(?:\D*\d){4})[A-Z0-9]{1,2} ?[A-Z0-9]{6,8}$/;
const VALIDITY_YEARS = [5, 10];

const ISO_DATE_PATTERN = /((?:19|20)\d\d)[.年-][01]?\d[.月-][0-3]?\d/g;

function listYears(page) {
  return [
    ...page.foldedText.matchAll(DATE_PATTERN),
    ...page.foldedText.matchAll(ISO_DATE_PATTERN),
  ]
    .slice(0, 12)
    .map(match => Number(match[1]) % 100);
}

export function measurePassportSignals(page) {
  const years = listYears(page);
  const fieldCount = fieldCounters.filter(
    countField => countField(page.labelLetters) > 0,
  ).length;
  const passportTitle = Number(countTitles(page.labelLetters) > 0);
  const passportFields = scaleToUnit(fieldCount, 1, 6);
  const passportDates = scaleToUnit(years.length, 0, 2);
  const hasSegment = pattern =>
    page.segments.some(segment => pattern.test(segment.text));
  return {
    ...measureMachineReadableZone(page),
    passportTitle,
    passportFields,
    filledPassportFields: passportFields * passportDates,
    titleWithDates: passportTitle * passportDates,
    validityPeriod: Number(
      years.some(year =>
        VALIDITY_YEARS.some(period => years.includes((year + period) % 100)),
      ),
    ),
    documentNumber: Number(hasSegment(DOCUMENT_NUMBER_PATTERN)),
    typeAndCountryCode: Number(
      page.rowTexts.some(text => /(?:^| )P[A-Z]? [A-Z]{3}(?: |$)/.test(text)),
    ),
    stateTitle: Number(countStateTitles(page.labelLetters) > 0),
    otherDocumentWords: scaleToUnit(
      countOtherDocumentPhrases(page.letters),
      0,
      2,
    ),
  };
}
