import {groupBy, uniqBy} from 'es-toolkit';
import {createBurstFrame} from '../scan/imageVariants';
import {readLabels, scanAssets} from '../scan/scanAssets';

const SIMULATED_BURST_COUNT = 100;
const FRAME_INTERVAL_MS = 500;
const SHARP_FRAME_INDEX = 1;
const FRAME_OPTIONS = [
  {shiftX: 0, shiftY: 0.05, sigma: 2},
  {shiftX: 0.03, shiftY: 0.03, sigma: 0},
  {shiftX: 0.06, shiftY: 0, sigma: 4},
];

const spaceFrames = assets =>
  assets.map((asset, index) => ({
    ...asset,
    takenAt: assets[0].takenAt + index * FRAME_INTERVAL_MS,
  }));

async function createSimulatedBursts(labels) {
  const bursts = [];
  for (const {asset} of labels) {
    const frames = await Promise.all(
      FRAME_OPTIONS.map(options => createBurstFrame(asset.path, options)),
    );
    bursts.push(
      spaceFrames(
        frames.map((data, index) => ({
          assetId: `${index}/${asset.assetId}`,
          data,
          takenAt: asset.takenAt,
        })),
      ),
    );
  }
  return bursts;
}

/** Returns the share of frames that are in one group with another frame of their burst. */
function computeGroupedFraction(bursts, groups) {
  const isGrouped = (frame, frames) =>
    groups.some(
      ({members}) =>
        members.includes(frame.assetId) &&
        frames.some(
          other => other !== frame && members.includes(other.assetId),
        ),
    );
  return (
    bursts.flatMap(frames => frames.filter(frame => isGrouped(frame, frames)))
      .length / bursts.flat().length
  );
}

export default async function evaluateBursts({datasetDirectory}) {
  const searchLabels = readLabels(
    datasetDirectory,
    'search',
    Date.UTC(2021, 0),
  );
  const similarLabels = readLabels(
    datasetDirectory,
    'similar',
    Date.UTC(2022, 0),
  );
  const isRealFrame = label => ['burst', 'video_frames'].includes(label.kind);
  const simulatedBursts = await createSimulatedBursts(
    searchLabels.slice(-SIMULATED_BURST_COUNT),
  );
  const realBursts = Object.values(
    groupBy(similarLabels.filter(isRealFrame), label => label.group),
  ).map(labels => spaceFrames(labels.map(label => label.asset)));
  // Distinct photos, receipts and screens that were saved in the same second.
  const importedAssets = [
    ...searchLabels.slice(0, 100),
    ...readLabels(datasetDirectory, 'text'),
    ...uniqBy(
      similarLabels.filter(label => !isRealFrame(label)),
      label => label.group,
    ),
  ].map(label => ({...label.asset, takenAt: Date.UTC(2019, 0)}));
  const importedIds = new Set(importedAssets.map(asset => asset.assetId));
  const assets = [
    ...simulatedBursts.flat(),
    ...realBursts.flat(),
    ...importedAssets,
  ];

  const rows = [];
  for (const [stage, packs] of [
    ['scan', []],
    ['scan and index', ['search']],
  ]) {
    const {groups} = await scanAssets(assets, {packs});
    const keeperIds = new Set(groups.map(group => group.keeper));
    const blurredKeepers = simulatedBursts.flatMap(frames =>
      frames.filter(
        (frame, index) =>
          index !== SHARP_FRAME_INDEX && keeperIds.has(frame.assetId),
      ),
    );
    rows.push(
      {
        metric: `${stage}: shifted and blurred frames grouped`,
        value: computeGroupedFraction(simulatedBursts, groups),
        min: 0.9,
      },
      {
        metric: `${stage}: blurred frames elected as keeper`,
        value: blurredKeepers.length,
      },
      {
        metric: `${stage}: handheld and video frames grouped`,
        value: computeGroupedFraction(realBursts, groups),
      },
      {
        metric: `${stage}: groups among ${importedAssets.length} distinct imported files`,
        value: groups.filter(group => importedIds.has(group.keeper)).length,
        max: 0,
      },
    );
  }
  return rows;
}
