import {range} from 'es-toolkit';
import {measureSignals} from '../../../src/services/sensitive/measureSignals';
import {createRandom} from './createRandom';

const OCCLUDED_COPY_COUNT = 2;
const OCCLUSION_PROBABILITY = 0.35;

/** Drops random segments, as a finger, glare or a failed detection would. */
function occludeRows(rows, random) {
  return rows
    .map(row => row.filter(() => !random.flipCoin(OCCLUSION_PROBABILITY)))
    .filter(row => row.length > 0);
}

/** Adds `signals` to each sample, and adds partly occluded copies of the sensitive training samples. */
export function measureSamples(samples, seed) {
  const random = createRandom(`${seed}/occlusion`);
  const occludedSamples = samples
    .filter(sample => sample.split === 'training' && sample.type !== null)
    .flatMap(sample =>
      range(OCCLUDED_COPY_COUNT).map(() => ({
        ...sample,
        rows: occludeRows(sample.rows, random),
      })),
    );
  return [...samples, ...occludedSamples].map(sample => ({
    ...sample,
    signals: measureSignals(sample.rows),
  }));
}
