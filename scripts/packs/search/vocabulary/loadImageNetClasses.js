import fs from 'node:fs';
import path from 'node:path';
import {minBy, xor} from 'es-toolkit';
import {extractEfficientNet, extractWordNet} from '../sourcePackages';

// WordNet's lexicographer files for top-level nouns, animals, artefacts, food,
// natural objects and plants.
const VISIBLE_CATEGORIES = [3, 5, 6, 13, 17, 20];
const LEMMA_MISMATCH_COST = 1e9;

const normalizeLemma = lemma => lemma.replaceAll('_', ' ').toLowerCase();

function readRecords(filePath) {
  return fs
    .readFileSync(filePath, 'utf8')
    .split('\n')
    .filter(line => /^\S/.test(line))
    .map(line => line.split(' | ')[0].trim().split(' '));
}

/** Maps each noun to its synsets, most frequent sense first. */
function readNounSenses(directory) {
  const synsets = new Map();
  for (const fields of readRecords(path.join(directory, 'data.noun'))) {
    const lemmaFields = fields.slice(4, 4 + 2 * parseInt(fields[3], 16));
    synsets.set(fields[0], {
      offset: Number(fields[0]),
      category: Number(fields[1]),
      lemmas: lemmaFields
        .filter((_, index) => index % 2 === 0)
        .map(normalizeLemma),
      parentIds: fields.filter((_, index) => fields[index - 1] === '@'),
    });
  }
  for (const synset of synsets.values()) {
    synset.parents = synset.parentIds.map(id => synsets.get(id));
  }
  return new Map(
    readRecords(path.join(directory, 'index.noun')).map(fields => [
      normalizeLemma(fields[0]),
      fields.slice(-Number(fields[2])).map(id => synsets.get(id)),
    ]),
  );
}

const listLineage = synset => [synset, ...synset.parents.flatMap(listLineage)];

/**
 * Returns the classifier's 1,000 classes. `words` are the labels whose most
 * frequent sense is the class; `groupWords` name the class or a hypernym of it.
 */
export async function loadImageNetClasses() {
  const senses = readNounSenses(path.join(await extractWordNet(), 'dict'));
  const labelsPath = path.join(
    await extractEfficientNet(),
    'misc/labels_map.json',
  );
  const getVisibleSense = word =>
    senses.get(word).find(sense => VISIBLE_CATEGORIES.includes(sense.category));

  let previousOffset = 0;
  return Object.values(JSON.parse(fs.readFileSync(labelsPath))).map(
    (labelText, classId) => {
      const labels = labelText.toLowerCase().split(', ');
      // Classes are mostly in WordNet order, which tells homonyms apart.
      const synset = minBy(
        labels.flatMap(label => senses.get(label) ?? []),
        sense =>
          xor(sense.lemmas, labels).length * LEMMA_MISMATCH_COST +
          Math.abs(sense.offset - previousOffset),
      );
      previousOffset = synset.offset;
      return {
        classId,
        label: labels[0],
        words: labels.filter(label => senses.get(label)?.[0] === synset),
        groupWords: listLineage(synset).flatMap(ancestor =>
          ancestor.lemmas.filter(lemma => getVisibleSense(lemma) === ancestor),
        ),
      };
    },
  );
}
