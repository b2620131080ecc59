import {splitWords} from '../../../../src/services/content/parseQuery';

// Words that relate or introduce subjects without naming one.
const FILLER_WORDS = `a an the some any all my our your his her their me of on
  in at with and to from by for near next beside under over above inside into
  during is are was were that this these those there show find search photo
  photos picture pictures pic pics image images shot shots taken riding
  holding wearing playing sitting standing lying walking flying s`.split(/\s+/);

function pluralize(phrase) {
  if (/[^aeiou]y$/.test(phrase)) {
    return `${phrase.slice(0, -1)}ies`;
  }
  return /(s|x|z|ch|sh)$/.test(phrase) ? `${phrase}es` : `${phrase}s`;
}

/** Maps every phrase that names a concept, singular or plural, to the concept's index. */
export function createLexicon(concepts) {
  const entries = concepts.flatMap(({words}, conceptId) =>
    words.map(word => [splitWords(word).join(' '), conceptId]),
  );
  const pluralEntries = entries.map(([phrase, conceptId]) => [
    pluralize(phrase),
    conceptId,
  ]);
  return {
    concepts: concepts.map(({name}) => name),
    // The last entry wins, so singulars and earlier concepts take precedence.
    phrases: Object.fromEntries([...entries, ...pluralEntries].reverse()),
    fillerWords: FILLER_WORDS,
  };
}
