import {foldText} from '../ocr/tokenizeText';
import {compactText} from './createPage';

/** Returns the smallest edit distance between `pattern` and any substring of `text`. */
function computeSubstringDistance(pattern, text) {
  let previousRow = new Array(text.length + 1).fill(0);
  for (let patternIndex = 0; patternIndex < pattern.length; patternIndex++) {
    const row = [patternIndex + 1];
    for (let textIndex = 0; textIndex < text.length; textIndex++) {
      const substitution =
        previousRow[textIndex] +
        (pattern[patternIndex] === text[textIndex] ? 0 : 1);
      row.push(
        Math.min(
          substitution,
          previousRow[textIndex + 1] + 1,
          row[textIndex] + 1,
        ),
      );
    }
    previousRow = row;
  }
  return Math.min(...previousRow);
}

// Bounds the work on long pages, where a fragment can occur hundreds of times.
const MAX_CANDIDATE_COUNT = 6;

function compilePhrase(phrase) {
  const letters = compactText(foldText(phrase));
  const maxErrorCount =
    (letters.length >= 8 ? 1 : 0) + (letters.length >= 13 ? 1 : 0);
  // With n errors, at least one of n + 1 fragments is intact, so indexOf finds every candidate.
  const fragmentLength = Math.floor(letters.length / (maxErrorCount + 1));
  const fragments = Array.from({length: maxErrorCount + 1}, (_, index) => ({
    offset: index * fragmentLength,
    text: letters.slice(index * fragmentLength, (index + 1) * fragmentLength),
  }));
  return {letters, maxErrorCount, fragments};
}

function containsPhrase(text, {letters, maxErrorCount, fragments}) {
  if (text.includes(letters)) {
    return true;
  }
  return fragments.some(fragment => {
    let index = text.indexOf(fragment.text);
    for (
      let attempt = 0;
      index >= 0 && attempt < MAX_CANDIDATE_COUNT;
      attempt++
    ) {
      const start = index - fragment.offset;
      const candidate = text.slice(
        Math.max(0, start - maxErrorCount),
        start + letters.length + maxErrorCount,
      );
      if (computeSubstringDistance(letters, candidate) <= maxErrorCount) {
        return true;
      }
      index = text.indexOf(fragment.text, index + 1);
    }
    return false;
  });
}

/** Splits a comma-separated vocabulary entry into its phrases. */
export function splitPhrases(phraseList) {
  return phraseList.split(',').map(phrase => phrase.trim());
}

/**
 * Returns a function that counts how many phrases of the comma-separated `phraseList` occur in compact
 * text. A phrase of 8 letters may have one OCR error, and one of 13 letters two.
 */
export function createPhraseCounter(phraseList) {
  let phrases = null;
  return text => {
    phrases ??= splitPhrases(phraseList).map(compilePhrase);
    return phrases.filter(phrase => containsPhrase(text, phrase)).length;
  };
}

/** Maps `value` linearly from the range `low`–`high` to 0–1, clamped. */
export function scaleToUnit(value, low, high) {
  return Math.min(1, Math.max(0, (value - low) / (high - low)));
}
