import {deburr, uniq} from 'es-toolkit';

// A shorter prefix would offer "rock" for "b", through "boulder".
const MIN_SYNONYM_PREFIX_LENGTH = 3;
const MAX_PHRASE_WORD_COUNT = 4;
// An amount such as 42.10 is one word.
const WORD_PATTERN = /(?:\d[.,](?=\d)|[\p{L}\p{M}\p{N}])+/gu;

export function splitWords(text) {
  return deburr(text.toLowerCase()).match(WORD_PATTERN) ?? [];
}

function matchLongestPhrase(lexicon, words, startIndex) {
  const maxCount = Math.min(MAX_PHRASE_WORD_COUNT, words.length - startIndex);
  for (let wordCount = maxCount; wordCount > 0; wordCount--) {
    const phrase = words.slice(startIndex, startIndex + wordCount).join(' ');
    if (Object.hasOwn(lexicon.phrases, phrase)) {
      return {concept: lexicon.concepts[lexicon.phrases[phrase]], wordCount};
    }
  }
  return null;
}

/** Splits English `text` into concept names and the words that `lexicon` lacks. */
export function parseQuery(lexicon, text) {
  const words = splitWords(text);
  const concepts = [];
  const unknownWords = [];
  let index = 0;
  while (index < words.length) {
    const match = matchLongestPhrase(lexicon, words, index);
    if (match) {
      concepts.push(match.concept);
    } else if (!lexicon.fillerWords.includes(words[index])) {
      unknownWords.push(words[index]);
    }
    index += match?.wordCount ?? 1;
  }
  return {concepts: uniq(concepts), unknownWords: uniq(unknownWords)};
}

/** Concepts with a phrase that starts with `prefix`, most useful first. */
export function listCompletions(lexicon, prefix) {
  const start = splitWords(prefix).join(' ');
  if (start.length < MIN_SYNONYM_PREFIX_LENGTH) {
    return lexicon.concepts.filter(name => name.startsWith(start));
  }
  const conceptIds = new Set(
    Object.keys(lexicon.phrases)
      .filter(phrase => phrase.startsWith(start))
      .map(phrase => lexicon.phrases[phrase]),
  );
  return lexicon.concepts.filter((_, conceptId) => conceptIds.has(conceptId));
}
