import {BLURRY_THRESHOLD} from '../../database/mediaPredicates';

// Neighbours along a diagonal are further apart, so their differences are larger.
const DIRECTION_WEIGHTS = [1, 1, 0.5, 0.5];
const SHARPEST_TILE_COUNT = 3;
// White noise adds 6 times its variance to a second derivative's energy, and
// the lower quartile of the tiles underestimates that variance.
const NOISE_GAIN = 8;
const NOISE_QUANTILE = 0.25;
// Keeps compression artefacts in a flat tile from scoring as sharp edges.
const VARIANCE_FLOOR = 400;
// The edge energy that scores exactly BLURRY_THRESHOLD.
const BLURRY_EDGE_ENERGY = 0.14;
const HALF_SCORE_EDGE_ENERGY =
  (BLURRY_EDGE_ENERGY * (1 - BLURRY_THRESHOLD)) / BLURRY_THRESHOLD;
const MIN_EDGE_ENERGY = 0.001;

/**
 * Returns a score between 0 and 1 from the variance of the Laplacian's terms,
 * relative to local contrast. Only the sharpest tiles count, so a defocused
 * background does not lower it, and only the weakest direction counts, because
 * camera shake leaves the edges along its path sharp.
 *
 * `tileEnergies` has one plane per direction, followed by the noise plane.
 */
export function computeSharpness(tileEnergies, tileVariances) {
  const tileCount = tileVariances.length;
  const getPlane = index =>
    tileEnergies.slice(index * tileCount, (index + 1) * tileCount);
  const noiseEnergy =
    NOISE_GAIN *
    getPlane(DIRECTION_WEIGHTS.length).sort()[
      Math.floor(tileCount * NOISE_QUANTILE)
    ];

  const directionEnergies = DIRECTION_WEIGHTS.map((weight, direction) => {
    const energySum = getPlane(direction)
      .map(
        (energy, tile) =>
          (energy - noiseEnergy) / (tileVariances[tile] + VARIANCE_FLOOR),
      )
      .sort()
      .slice(-SHARPEST_TILE_COUNT)
      .reduce((sum, energy) => sum + energy);
    return (weight * energySum) / SHARPEST_TILE_COUNT;
  });
  const edgeEnergy = Math.max(Math.min(...directionEnergies), MIN_EDGE_ENERGY);
  return edgeEnergy / (edgeEnergy + HALF_SCORE_EDGE_ENERGY);
}

/** Returns how many times more edge energy the `first` sharpness score stands for than the `second`. */
export function computeSharpnessRatio(first, second) {
  return (first * (1 - second)) / (second * (1 - first));
}
