import {parseArgs} from 'node:util';
import {writeNetwork} from '../../packs/search/encoder/denseNetwork';
import {createCoreConcepts} from '../../packs/search/vocabulary/createConcepts';
import {loadImageNetClasses} from '../../packs/search/vocabulary/loadImageNetClasses';
import {calibrateDetector} from './calibrateDetector';
import {createFastRandom} from './createFastRandom';
import {fitInstanceProjection} from './fitInstanceProjection';
import {fitTagHead} from './fitTagHead';
import {listIaprSamples} from './listPhotoSamples';
import {loadTrainingSet} from './loadTrainingSet';
import {standardizeFeatures} from './standardizeFeatures';

const SEED = 1;
const OPTIONS = {
  'iapr-directory': {type: 'string'},
  'weather-directory': {type: 'string'},
};

async function trainTagHead({
  'iapr-directory': iaprDirectory,
  'weather-directory': weatherDirectory,
}) {
  if (!iaprDirectory || !weatherDirectory) {
    throw new Error(
      'Both --iapr-directory and --weather-directory are required',
    );
  }
  const concepts = createCoreConcepts(await loadImageNetClasses());
  await calibrateDetector(listIaprSamples(iaprDirectory, concepts));
  const samples = await loadTrainingSet(
    {iaprDirectory, weatherDirectory, seed: SEED},
    concepts,
  );
  console.log(`Loaded ${samples.length} samples`);
  const statistics = standardizeFeatures(
    samples
      .flatMap(sample => [sample.features, sample.variantFeatures])
      .filter(Boolean),
  );
  writeNetwork('instanceProjection', {
    ...statistics,
    ...(await fitInstanceProjection(samples, createFastRandom(SEED))),
  });
  writeNetwork('tagHead', {
    ...statistics,
    ...(await fitTagHead(samples, concepts, createFastRandom(SEED))),
  });
}

trainTagHead(parseArgs({options: OPTIONS}).values);
