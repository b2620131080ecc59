import path from 'node:path';
import sharp from 'sharp';
import {readLabels, scanAssets} from '../scan/scanAssets';

const PANORAMA_SIZE = {width: 40000, height: 5000};

export default async function evaluateFormats({
  datasetDirectory,
  workDirectory,
}) {
  const labels = readLabels(datasetDirectory, 'formats');
  const orientationLabels = labels.filter(
    label => label.feature === 'orientation',
  );
  const panoramaPath = path.join(workDirectory, 'panorama.jpg');
  await sharp(orientationLabels[0].asset.path)
    .resize({...PANORAMA_SIZE, fit: 'fill', kernel: 'linear'})
    .jpeg({optimiseCoding: false})
    .toFile(panoramaPath);
  // The same pixels with the EXIF orientation applied and removed.
  const uprightAssets = await Promise.all(
    orientationLabels.map(async ({asset}) => ({
      assetId: `upright/${asset.assetId}`,
      data: await sharp(asset.path).autoOrient().jpeg().toBuffer(),
    })),
  );

  const {itemsByAssetId} = await scanAssets([
    ...labels.map(label => label.asset),
    {assetId: 'panorama', path: panoramaPath},
  ]);
  const isFailed = assetId => itemsByAssetId.get(assetId)?.scanState !== 'done';
  let uprightCount = 0;
  for (const [index, {asset}] of orientationLabels.entries()) {
    uprightCount += (await scanAssets([asset, uprightAssets[index]])).groups
      .length;
  }

  return [
    {
      metric: `files that fail the scan (of ${labels.length})`,
      value: labels.filter(label => isFailed(label.asset.assetId)).length,
      max: 0,
    },
    {
      metric: 'EXIF orientations that match their upright copy',
      value: uprightCount,
      min: orientationLabels.length,
    },
    {
      metric: '200 MP panoramas that fail the scan (of 1)',
      value: Number(isFailed('panorama')),
      max: 0,
    },
  ];
}
