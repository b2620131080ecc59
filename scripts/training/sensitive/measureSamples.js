import {range} from 'es-toolkit';
import {measureSignals} from '../../../src/services/sensitive/measureSignals';
import {createRandom} from './createRandom';

const OCCLUDED_COPY_COUNT = 3;
const OCCLUSION_PROBABILITY = 0.45;
const NUMBER_RETENTION_PROBABILITY = 0.8;
const PAGE_OFFSET = 4000;

/** Drops random rows, as a finger, glare or a failed detection would. The row with most digits usually stays. */
function occludeRows(rows, random) {
  const digitCounts = rows.map(
    row =>
      row
        .map(segment => segment.text)
        .join('')
        .replace(/[^\d<]/g, '').length,
  );
  const numberRowIndex = random.flipCoin(NUMBER_RETENTION_PROBABILITY)
    ? digitCounts.indexOf(Math.max(...digitCounts))
    : -1;
  return rows.filter(
    (row, index) =>
      index === numberRowIndex || !random.flipCoin(OCCLUSION_PROBABILITY),
  );
}

function appendRows(rows, otherRows) {
  return [
    ...rows,
    ...otherRows.map(row =>
      row.map(segment => ({...segment, y: segment.y + PAGE_OFFSET})),
    ),
  ];
}

/**
 * Adds `signals` to each sample, and augments the training split: sensitive samples get partly occluded
 * copies, and look-alikes are joined in pairs, whose signals coincide by chance as on a busy page.
 */
export function measureSamples(samples, seed) {
  const random = createRandom(`${seed}/augmentation`);
  const training = samples.filter(sample => sample.split === 'training');
  const lookAlikes = training.filter(sample => sample.type === null);
  const occludedSamples = training
    .filter(sample => sample.type !== null)
    .flatMap(sample =>
      range(OCCLUDED_COPY_COUNT).map(() => ({
        ...sample,
        rows: occludeRows(sample.rows, random),
      })),
    );
  const joinedSamples = lookAlikes.map(sample => ({
    ...sample,
    rows: appendRows(sample.rows, random.pickItem(lookAlikes).rows),
  }));
  return [...samples, ...occludedSamples, ...joinedSamples].map(sample => ({
    ...sample,
    signals: measureSignals(sample.rows),
  }));
}
