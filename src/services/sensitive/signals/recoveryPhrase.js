import {wordlist} from '@scure/bip39/wordlists/english.js';
import {createPhraseCounter, scaleToUnit} from '../matchPhrases';
import {RECOVERY_TITLES} from '../vocabulary/passwordPhrases';

const seedWords = new Set(wordlist);
const countRecoveryTitles = createPhraseCounter(RECOVERY_TITLES);

// A word with an optional position, such as "7. gloom".
const LIST_ENTRY_PATTERN = /(?:(\d{1,2})\W{0,2})?([a-z]{3,8})(?![a-z])/g;
const LIST_SEGMENT_PATTERN =
  /^\W*(?:\d{1,2}\W{0,2}[a-z]{3,8}\W*)+\d{0,2}\W*$|^\W*[a-z]{3,8}(?:\W+\d{1,2})?\W*$/;

/** Counts the BIP-39 words in `word`: 1, 2 when OCR lost the space between two, or 0. */
function countSeedWords(word) {
  if (seedWords.has(word)) {
    return 1;
  }
  for (let length = 3; word.length >= 8 && length <= 8; length++) {
    if (
      seedWords.has(word.slice(0, length)) &&
      seedWords.has(word.slice(length))
    ) {
      return 2;
    }
  }
  return 0;
}

/** Returns the length of the longest run of distinct BIP-39 words, bridging one misread word. */
function measureLongestRun(page) {
  let longestLength = 0;
  let before = 0;
  let after = 0;
  let previousWord = '';
  for (const word of page.foldedText.match(/[a-z]{2,}/g) ?? []) {
    const count = word === previousWord ? 0 : countSeedWords(word);
    [before, after] = count > 0 ? [before, after + count] : [after, 0];
    longestLength = Math.max(longestLength, after, before + after - 2);
    previousWord = word;
  }
  return longestLength;
}

/** Lists the words that stand alone or after a number, as `{word, isNumbered, isLowerCase}`. */
function listEntries(page) {
  return page.rows.flatMap(row =>
    row.flatMap((segment, index) => {
      const followsNumber =
        index > 0 && /^\d{1,2}\W?$/.test(row[index - 1].text);
      const matches = LIST_SEGMENT_PATTERN.test(segment.folded)
        ? [...segment.folded.matchAll(LIST_ENTRY_PATTERN)]
        : [];
      return matches.map(([, position, word]) => ({
        word,
        isNumbered: followsNumber || position !== undefined,
        isLowerCase: segment.text.includes(word),
      }));
    }),
  );
}

export function measureRecoveryPhrase(page) {
  const entries = listEntries(page);
  const seedEntries = entries.filter(entry => seedWords.has(entry.word));
  const countDistinct = selection =>
    new Set(selection.map(entry => entry.word)).size;
  // About half of the words of an everyday list are BIP-39 words.
  const purity = scaleToUnit(
    seedEntries.length / Math.max(1, entries.length),
    0.5,
    0.8,
  );
  const longestRun = measureLongestRun(page);
  const seedWordRun = scaleToUnit(longestRun, 6, 12);
  const seedWordList = purity * scaleToUnit(countDistinct(seedEntries), 4, 11);
  const lowerCaseEntries = entries.filter(entry => entry.isLowerCase);
  const hasTitle = countRecoveryTitles(page.letters) > 0;
  const countNumbered = selection =>
    countDistinct(selection.filter(entry => entry.isNumbered));
  // Other wordlists are recognized by the title and the numbering alone.
  const foreignPhrase = hasTitle
    ? scaleToUnit(countNumbered(lowerCaseEntries), 7, 11)
    : 0;
  return {
    seedWordRun,
    seedWordSet: Math.max(seedWordList, scaleToUnit(longestRun, 9, 12)),
    numberedSeedWords: Math.max(
      purity * scaleToUnit(countNumbered(seedEntries), 2, 7),
      foreignPhrase,
    ),
    titledWordList: hasTitle
      ? Math.max(
          seedWordRun,
          scaleToUnit(countDistinct(lowerCaseEntries), 2, 7),
        )
      : 0,
  };
}
