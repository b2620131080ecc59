import {FEATURE_NAMES} from '../../packs/search/encoder/denseNetwork';

// Keeps an almost constant feature from being amplified.
const MIN_DEVIATION = 0.05;

/** Joins backbone outputs into the trained networks' input. */
export function joinFeatures(outputs) {
  return Float32Array.from(FEATURE_NAMES.flatMap(name => [...outputs[name]]));
}

/** Standardises each column of `rows` in place and returns the statistics. */
export function standardizeFeatures(rows) {
  const size = rows[0].length;
  const sums = new Float64Array(size);
  const squareSums = new Float64Array(size);
  for (const row of rows) {
    for (let column = 0; column < size; column++) {
      sums[column] += row[column];
      squareSums[column] += row[column] ** 2;
    }
  }
  const mean = Float32Array.from(sums, sum => sum / rows.length);
  const deviation = Float32Array.from(squareSums, (sum, column) =>
    Math.sqrt(
      Math.max(sum / rows.length - mean[column] ** 2, MIN_DEVIATION ** 2),
    ),
  );
  for (const row of rows) {
    for (let column = 0; column < size; column++) {
      row[column] = (row[column] - mean[column]) / deviation[column];
    }
  }
  return {mean, deviation};
}
