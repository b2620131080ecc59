import fs from 'node:fs';
import path from 'node:path';
import {SIGNAL_CATALOG} from '../../../src/services/sensitive/signalCatalog';
import {renderVariant, VARIANT_NAMES} from '../sensitive/imageVariants';

const MIN_RECALL = 0.9;
const MAX_FALSE_POSITIVE_RATE = 0.005;
const NEGATIVE_SETS = ['search', 'text', 'similar'];
const STAGES = ['scan', 'text'];

async function writeVariantGallery(
  variantName,
  sourceDirectory,
  items,
  outputDirectory,
) {
  const variantItems = items.map(item => ({
    ...item,
    file: `${item.file.replace('/', '-')}.jpg`,
  }));
  fs.mkdirSync(outputDirectory, {recursive: true});
  for (const [index, {file}] of items.entries()) {
    const image = await renderVariant(
      variantName,
      path.join(sourceDirectory, file),
      file,
    );
    fs.writeFileSync(
      path.join(outputDirectory, variantItems[index].file),
      image,
    );
  }
  return variantItems;
}

async function evaluateGallery(name, {services}, items) {
  const flags = await services.sensitive.listFlags();
  const flaggedTypes = new Map(
    flags.map(({item, type}) => [item.assetId, type]),
  );
  const countCorrect = selection =>
    selection.filter(
      ({file, type}) => (flaggedTypes.get(file) ?? null) === type,
    ).length;
  const positives = items.filter(item => item.type !== null);
  const negatives = items.filter(item => item.type === null);
  return [
    {
      metric: `${name}: found with the right type`,
      value: countCorrect(positives) / positives.length,
      min: MIN_RECALL,
    },
    ...Object.keys(SIGNAL_CATALOG).map(type => {
      const selection = items.filter(item => item.type === type);
      return {
        metric: `${name}: ${type} found, of ${selection.length}`,
        value: countCorrect(selection),
      };
    }),
    {
      metric: `${name}: look-alikes flagged, of ${negatives.length}`,
      value: negatives.length - countCorrect(negatives),
      max: 0,
    },
  ];
}

async function evaluateNegatives(datasetDirectory, analyzeGallery) {
  let photoCount = 0;
  let flagCount = 0;
  for (const setName of NEGATIVE_SETS) {
    const {services} = await analyzeGallery({
      galleryDirectory: path.join(datasetDirectory, setName),
      stages: STAGES,
    });
    photoCount += await services.library.countItems();
    flagCount += await services.sensitive.countFlags();
  }
  return {
    metric: `Flagged share of ${photoCount} ordinary images`,
    value: flagCount / photoCount,
    max: MAX_FALSE_POSITIVE_RATE,
  };
}

export default async function evaluateSensitive({
  datasetDirectory,
  workDirectory,
  analyzeGallery,
}) {
  const sourceDirectory = path.join(datasetDirectory, 'sensitive');
  const {items} = JSON.parse(
    fs.readFileSync(path.join(sourceDirectory, 'labels.json'), 'utf8'),
  );
  const rows = await evaluateGallery(
    'original',
    await analyzeGallery({galleryDirectory: sourceDirectory, stages: STAGES}),
    items,
  );
  for (const variantName of VARIANT_NAMES) {
    const galleryDirectory = path.join(workDirectory, variantName);
    const variantItems = await writeVariantGallery(
      variantName,
      sourceDirectory,
      items,
      galleryDirectory,
    );
    rows.push(
      ...(await evaluateGallery(
        variantName,
        await analyzeGallery({galleryDirectory, stages: STAGES}),
        variantItems,
      )),
    );
  }
  return [...rows, await evaluateNegatives(datasetDirectory, analyzeGallery)];
}
