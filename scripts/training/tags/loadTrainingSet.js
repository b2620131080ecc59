import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {createRandom} from '../sensitive/createRandom';
import {
  listBackgroundPaths,
  writeFontConfiguration,
} from '../sensitive/loadAssets';
import {createFeatureExtractor} from './createFeatureExtractor';
import {listDocumentSamples} from './listDocumentSamples';
import {listIaprSamples, listWeatherSamples} from './listPhotoSamples';
import {renderVariant} from './renderVariant';
import {joinFeatures} from './standardizeFeatures';

const FONT_DIRECTORY = path.resolve(__dirname, '../../../build/tagFonts');
const VARIANT_INTERVAL = 7;

// WEAPD has files named .jpg in formats that sharp cannot read.
const isDecodable = image =>
  sharp(image)
    .metadata()
    .then(
      () => true,
      () => false,
    );

/**
 * Returns samples `{tags, knownTags, groupId, features}`. Every seventh also has
 * the `variantFeatures` of another shot of its scene.
 */
export async function loadTrainingSet(options, concepts) {
  const {iaprDirectory, weatherDirectory, seed} = options;
  fs.mkdirSync(FONT_DIRECTORY, {recursive: true});
  process.env.FONTCONFIG_FILE = await writeFontConfiguration(FONT_DIRECTORY);
  const backgroundPaths = await listBackgroundPaths();
  const extractOutputs = await createFeatureExtractor();
  const extractFeatures = async image =>
    joinFeatures(await extractOutputs(image));

  const sources = [
    ...listDocumentSamples({seed, backgroundPaths}),
    ...listWeatherSamples(weatherDirectory),
    ...listIaprSamples(iaprDirectory, concepts),
  ];
  const samples = [];
  for (const [index, {readImage, ...labels}] of sources.entries()) {
    const image = await readImage();
    if (!(await isDecodable(image))) {
      continue;
    }
    const sample = {...labels, features: await extractFeatures(image)};
    if (index % VARIANT_INTERVAL === 0) {
      sample.variantFeatures = await extractFeatures(
        await renderVariant(image, createRandom(`${seed}/variant/${index}`)),
      );
    }
    samples.push(sample);
  }
  return samples;
}
