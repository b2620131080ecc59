import coreConcepts from '../../../../scripts/packs/search/coreConcepts.json';
import {createConcepts} from '../../../../scripts/packs/search/vocabulary/createConcepts';
import {createLexicon} from '../../../../scripts/packs/search/vocabulary/createLexicon';
import {loadImageNetClasses} from '../../../../scripts/packs/search/vocabulary/loadImageNetClasses';
import {parseQuery} from '../../../../src/services/content/parseQuery';

let classes;

beforeAll(async () => {
  classes = await loadImageNetClasses();
});

const findConcept = (name, tagNames = []) =>
  createConcepts(classes, tagNames).find(concept => concept.name === name);
const listLabels = name =>
  findConcept(name).classIds.map(classId => classes[classId].label);

test('gives a hypernym the classes of its hyponyms', () => {
  expect(listLabels('dog')).toContain('beagle');
});

test('keeps the bird "kite" out of the toy "kite"', () => {
  expect(listLabels('kite')).not.toContain('kite');
});

test('leaves out a concept that has no evidence', () => {
  expect(findConcept('waterfall')).toBeUndefined();
});

test('includes a concept that has a tag', () => {
  expect(findConcept('waterfall', ['waterfall'])).toMatchObject({tagId: 0});
});

test('parses every core name as that concept', () => {
  const lexicon = createLexicon(createConcepts(classes, coreConcepts));

  const parsedNames = coreConcepts.flatMap(
    name => parseQuery(lexicon, name).concepts,
  );

  expect(parsedNames).toEqual(coreConcepts);
});
