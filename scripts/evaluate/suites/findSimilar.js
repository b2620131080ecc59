import path from 'node:path';
import {mean} from 'es-toolkit';
import {createHeadlessApp} from '../../../dev/createHeadlessApp';
import {computeCosine} from '../../../src/services/content/vectors';
import {createBurstFrame} from '../scan/imageVariants';
import {readLabels} from '../scan/scanAssets';

const TOP_COUNT = 3;
const DUPLICATE_COSINE = 0.97;
const BURST_COSINE = 0.92;
const BURST_COUNT = 150;
const BURST_FRAMES = [
  {shiftX: 0, shiftY: 0.03, sigma: 0},
  {shiftX: 0.03, shiftY: 0.03, sigma: 2},
];

async function measureViewRecall({datasetDirectory, analyzeGallery}) {
  const {services} = await analyzeGallery({
    galleryDirectory: path.join(datasetDirectory, 'similar'),
  });
  const labels = readLabels(datasetDirectory, 'similar');
  const recalls = [];
  for (const label of labels.filter(({kind}) => kind === 'same_object')) {
    const otherViews = labels.filter(
      other => other !== label && other.group === label.group,
    );
    const hits = await services.search.findSimilarPhotos(
      await services.library.getItem(label.file),
    );
    const topItems = await services.search.getHitItems(
      hits.slice(0, TOP_COUNT),
    );
    recalls.push(
      ...otherViews.map(({file}) =>
        Number(topItems.some(item => item.assetId === file)),
      ),
    );
  }
  return mean(recalls);
}

async function countDuplicatePairs({datasetDirectory, analyzeGallery}) {
  const {services} = await analyzeGallery({
    galleryDirectory: path.join(datasetDirectory, 'search'),
  });
  const items = await services.library.listItems();
  const neighbors = await services.content.findNeighbors(
    items.map(item => item.mediaId),
    DUPLICATE_COSINE,
  );
  return neighbors.filter(pair => pair.mediaId < pair.neighborId).length;
}

async function measureBurstRecall({datasetDirectory}) {
  const {services, controls, close} = await createHeadlessApp({
    packs: ['search'],
  });
  const matches = [];
  const labels = readLabels(datasetDirectory, 'search').slice(0, BURST_COUNT);
  for (const {asset} of labels) {
    const frames = await Promise.all(
      BURST_FRAMES.map(async (options, index) => ({
        assetId: `${index}/${asset.assetId}`,
        data: await createBurstFrame(asset.path, options),
      })),
    );
    const items = await services.library.refreshItems(
      controls.addAssets(frames),
    );
    await Promise.all(items.map(services.content.indexItem));
    const vectors = await services.content.getEmbeddings(
      items.map(item => item.mediaId),
    );
    matches.push(Number(computeCosine(...vectors.values()) >= BURST_COSINE));
  }
  await close();
  return mean(matches);
}

export default async function evaluateFindSimilar(context) {
  return [
    {
      metric: "An object's other views in the top 3",
      value: await measureViewRecall(context),
      min: 0.9,
    },
    {
      metric: `Pairs of distinct photos at cosine ${DUPLICATE_COSINE}`,
      value: await countDuplicatePairs(context),
      max: 0,
    },
    {
      metric: `Shifted and blurred frames at cosine ${BURST_COSINE}`,
      value: await measureBurstRecall(context),
      min: 0.9,
    },
  ];
}
