import fs from 'node:fs';
import path from 'node:path';
import {uniq} from 'es-toolkit';
import {parseQuery} from '../../../src/services/content/parseQuery';
import {createLexicon} from '../../packs/search/vocabulary/createLexicon';

// Consecutive IAPR photos often show one scene, so they stay in one split.
const IAPR_GROUP_SIZE = 50;
const WEATHER_TAGS = {
  rain: 'rain',
  rainbow: 'rainbow',
  snow: 'snow',
  fogsmog: 'fog',
  lightning: 'storm',
};
const MAX_WEATHER_PHOTO_COUNT = 300;

const listPhotos = directory =>
  fs
    .readdirSync(directory, {recursive: true})
    .filter(name => name.endsWith('.jpg'))
    .sort();

function readCaption(annotationPath) {
  // A few photos of the collection have no annotation.
  if (!fs.existsSync(annotationPath)) {
    return '';
  }
  const annotation = fs.readFileSync(annotationPath, 'latin1');
  return annotation.match(/<DESCRIPTION>(.*)<\/DESCRIPTION>/s)?.[1] ?? '';
}

/** IAPR TC-12 photos, each tagged with the `concepts` that its description names. */
export function listIaprSamples(directory, concepts) {
  const lexicon = createLexicon(concepts);
  return listPhotos(path.join(directory, 'images')).map(name => {
    const caption = readCaption(
      path.join(
        directory,
        'annotations_complete_eng',
        name.replace('.jpg', '.eng'),
      ),
    );
    const impliedTags = concepts
      .filter(({captionWords}) =>
        captionWords.some(word => new RegExp(`\\b${word}`).test(caption)),
      )
      .map(concept => concept.name);
    return {
      tags: uniq([...parseQuery(lexicon, caption).concepts, ...impliedTags]),
      groupId: Math.floor(path.basename(name, '.jpg') / IAPR_GROUP_SIZE),
      readImage: () => fs.readFileSync(path.join(directory, 'images', name)),
    };
  });
}

/** WEAPD photos. Their labels say nothing about any tag outside `knownTags`. */
export function listWeatherSamples(directory) {
  return Object.entries(WEATHER_TAGS).flatMap(([className, tag]) =>
    listPhotos(path.join(directory, className))
      .slice(0, MAX_WEATHER_PHOTO_COUNT)
      .map((name, index) => ({
        tags: [tag],
        knownTags: Object.values(WEATHER_TAGS),
        groupId: index,
        readImage: () => fs.readFileSync(path.join(directory, className, name)),
      })),
  );
}
