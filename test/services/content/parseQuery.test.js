import {createLexicon} from '../../../scripts/packs/search/vocabulary/createLexicon';
import {
  listCompletions,
  parseQuery,
} from '../../../src/services/content/parseQuery';

const lexicon = createLexicon(
  [
    ['dog', 'puppy'],
    ['beach'],
    ['hot dog'],
    ['bear'],
    ['cafe'],
    ['t-shirt'],
    ['glass'],
    ['glasses'],
  ].map(words => ({name: words[0], words})),
);

test.each([
  ['a plural', 'beaches', ['beach']],
  ['a synonym', 'puppy', ['dog']],
  ['the plural of a synonym', 'puppies', ['dog']],
  ['filler words', 'show me photos of my dog', ['dog']],
  ['several concepts', 'dog on the beach', ['dog', 'beach']],
  ['a phrase before its words', 'hot dogs', ['hot dog']],
  ['a repeated concept', 'dog puppy', ['dog']],
  ['case, accents and punctuation', ' CAFÉ! ', ['cafe']],
  ['a hyphenated name', 'T-shirts', ['t-shirt']],
  ['a name that looks like a plural', 'glasses', ['glasses']],
  ['an empty query', '', []],
])('parses %s', (_, query, concepts) => {
  expect(parseQuery(lexicon, query)).toEqual({concepts, unknownWords: []});
});

test.each([
  ['an unknown word', 'purple dog', ['purple']],
  ['a misspelling', 'beech', ['beech']],
  ['a negation', 'beach without dog', ['without']],
  ['an amount as one word', 'dog 42.10', ['42.10']],
  ['another script', 'собака', ['собака']],
  ['a property of Object.prototype', 'constructor', ['constructor']],
])('reports %s', (_, query, unknownWords) => {
  expect(parseQuery(lexicon, query).unknownWords).toEqual(unknownWords);
});

test('completes a prefix in vocabulary order', () => {
  expect(listCompletions(lexicon, 'Bea')).toEqual(['beach', 'bear']);
});

test('completes the prefix of a synonym to its concept', () => {
  expect(listCompletions(lexicon, 'pup')).toEqual(['dog']);
});

test('completes a prefix of one or two letters only to concept names', () => {
  expect(listCompletions(lexicon, 'p')).toEqual([]);
});
