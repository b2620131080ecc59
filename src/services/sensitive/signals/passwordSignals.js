import {countBy} from 'es-toolkit';
import {createPhraseCounter, scaleToUnit} from '../matchPhrases';
import {
  ACCOUNT_PATTERN,
  BACKUP_CODE_TITLES,
  PASSWORD_LABEL_PATTERN,
  PIN_LABEL_PATTERN,
  POSTAL_ADDRESS_PATTERN,
  SIGN_IN_PHRASES,
  WIFI_PATTERN,
} from '../vocabulary/passwordPhrases';
import {findLabeledValues} from './labeledValues';
import {measureRecoveryPhrase} from './recoveryPhrase';

const countSignInPhrases = createPhraseCounter(SIGN_IN_PHRASES);
const countBackupCodeTitles = createPhraseCounter(BACKUP_CODE_TITLES);

const CODE_PATTERN =
  /^(?:\d{1,2}[.)] ?|\W{1,2})?((?=.*\d)[a-z\d]{3,16}(?:[ -][a-z\d]{3,6}){0,7})$/;
const MIN_CODE_LENGTH = 6;
const MIN_RECOVERY_KEY_LENGTH = 24;

/** Rates 0–1 the evidence for a list of codes of one length, or for one long recovery key. */
function rateCodeList(page) {
  const lengths = page.segments
    .map(segment => CODE_PATTERN.exec(segment.folded)?.[1])
    .filter(
      code => code !== undefined && !/[a-z]{3} [a-z]{3}|^[a-z]{4,} /.test(code),
    )
    .map(code => code.replace(/[ -]/g, '').length)
    .filter(length => length >= MIN_CODE_LENGTH);
  const largestCount = Math.max(
    0,
    ...Object.values(countBy(lengths, length => length)),
  );
  return lengths.some(length => length >= MIN_RECOVERY_KEY_LENGTH)
    ? 1
    : scaleToUnit(largestCount, 1, 5);
}

export function measurePasswordSignals(page) {
  const values = findLabeledValues(page, PASSWORD_LABEL_PATTERN);
  const hasValue = values.length > 0;
  return {
    ...measureRecoveryPhrase(page),
    strongPasswordValue: Number(
      values.some(value => ['mixed', 'digits'].includes(value.kind)),
    ),
    passwordValue: Number(hasValue),
    separatedPasswordValue: Number(values.some(value => value.hasSeparator)),
    wifiCredentials: Number(hasValue && WIFI_PATTERN.test(page.foldedText)),
    accountCredentials: Number(
      hasValue && ACCOUNT_PATTERN.test(page.foldedText),
    ),
    pinValue: Number(
      !POSTAL_ADDRESS_PATTERN.test(page.foldedText) &&
        findLabeledValues(page, PIN_LABEL_PATTERN).some(
          value => value.kind === 'digits',
        ),
    ),
    backupCodeList:
      countBackupCodeTitles(page.letters) > 0 ? rateCodeList(page) : 0,
    signInWords: scaleToUnit(countSignInPhrases(page.letters), 0, 2),
  };
}
