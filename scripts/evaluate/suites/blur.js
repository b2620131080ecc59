import {groupBy} from 'es-toolkit';
import {BLURRY_THRESHOLD} from '../../../src/database/mediaPredicates';
import {selectKeeper} from '../../../src/services/grouping/selectKeeper';
import {readLabels, scanAssets} from '../scan/scanAssets';

export default async function evaluateBlur({datasetDirectory}) {
  const blurLabels = readLabels(datasetDirectory, 'blur');
  const searchLabels = readLabels(
    datasetDirectory,
    'search',
    Date.UTC(2021, 0),
  );
  const {itemsByAssetId} = await scanAssets(
    [...blurLabels, ...searchLabels].map(label => label.asset),
  );
  const getItem = label => itemsByAssetId.get(label.asset.assetId);
  const isFlagged = label =>
    getItem(label).sharpness !== null &&
    getItem(label).sharpness < BLURRY_THRESHOLD;

  const blurredLabels = blurLabels.filter(label => label.is_blurry);
  const foundCount = blurredLabels.filter(isFlagged).length;
  const scenes = Object.values(
    groupBy(
      blurLabels.filter(label => label.scene),
      label => label.scene,
    ),
  );
  const isSharpShotKept = labels =>
    selectKeeper(labels.map(getItem)).keeper ===
    getItem(labels.find(label => label.label === 'sharp'));

  return [
    {
      metric: `Blurry recall (of ${blurredLabels.length})`,
      value: foundCount / blurredLabels.length,
      min: 0.8,
    },
    {
      metric: 'Blurry precision',
      value: foundCount / blurLabels.filter(isFlagged).length,
      min: 0.9,
    },
    {
      metric: `search photos flagged (of ${searchLabels.length})`,
      value: searchLabels.filter(isFlagged).length / searchLabels.length,
      max: 0.015,
    },
    {
      metric: `scenes that the sharp shot wins (of ${scenes.length})`,
      value: scenes.filter(isSharpShotKept).length / scenes.length,
      min: 1,
    },
  ];
}
