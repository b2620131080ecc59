import {uniq} from 'es-toolkit';
import coreConcepts from '../coreConcepts.json';
import {COCO_OBJECTS} from './cocoObjects';
import definitions from './conceptDefinitions.json';

/** Classes with the label `word` or, when there is none, its hyponyms. */
function findClassIds(classes, word) {
  const labelled = classes.filter(({label}) => label === word);
  const members = labelled.length
    ? labelled
    : classes.filter(({groupWords}) => groupWords.includes(word));
  if (members.length === 0) {
    throw new Error(`No ImageNet class or hypernym is named "${word}"`);
  }
  return members.map(({classId}) => classId);
}

function createCoreConcept(classes, name) {
  const definition = definitions[name] ?? {};
  const classIds = definition.classes
    ? definition.classes.flatMap(word => findClassIds(classes, word))
    : classes
        .filter(({label, groupWords}) => [label, ...groupWords].includes(name))
        .map(({classId}) => classId);
  return {
    name,
    words: [name, ...(definition.synonyms ?? [])],
    captionWords: definition.captionWords ?? [],
    objectId: COCO_OBJECTS.indexOf(name),
    classIds: uniq(classIds),
    anyOf: definition.anyOf ?? [],
    allOf: definition.allOf ?? [],
  };
}

/** Every concept that search could know, most useful first, with its evidence. */
export function createCoreConcepts(classes) {
  return uniq([...coreConcepts, ...COCO_OBJECTS]).map(name =>
    createCoreConcept(classes, name),
  );
}

function createClassConcepts(classes, usedWords) {
  return classes
    .filter(({label, words}) => words.includes(label) && !usedWords.has(label))
    .map(({classId, label, words}) => ({
      name: label,
      words: words.filter(word => !usedWords.has(word)),
      objectId: -1,
      classIds: [classId],
      anyOf: [],
      allOf: [],
    }));
}

/**
 * The concepts that the encoder can detect: those with an object, a class, a
 * tag in `tagNames` or a combination of such concepts. An absent `objectId` or
 * `tagId` is -1.
 */
export function createConcepts(classes, tagNames) {
  const core = createCoreConcepts(classes);
  const concepts = [
    ...core,
    ...createClassConcepts(classes, new Set(core.flatMap(({words}) => words))),
  ].map(concept => ({...concept, tagId: tagNames.indexOf(concept.name)}));
  const conceptsByName = new Map(
    concepts.map(concept => [concept.name, concept]),
  );

  function isDetectable(name) {
    const {objectId, tagId, classIds, anyOf, allOf} = conceptsByName.get(name);
    return (
      objectId >= 0 ||
      tagId >= 0 ||
      classIds.length > 0 ||
      anyOf.some(isDetectable) ||
      (allOf.length > 0 && allOf.every(isDetectable))
    );
  }

  return concepts
    .filter(({name}) => isDetectable(name))
    .map(concept => ({
      ...concept,
      anyOf: concept.anyOf.filter(isDetectable),
      allOf: concept.allOf.every(isDetectable) ? concept.allOf : [],
    }));
}
