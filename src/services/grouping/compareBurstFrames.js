import {computeHammingDistance} from '../scan/computeFingerprint';
import {
  canBeConsecutiveFrames,
  hasSameBurstId,
  isIdenticalPhoto,
  RULED_OUT,
} from './pairRules';

// Unrelated hashes differ in about 31 bits, and such pairs are not decoded.
const MAX_FRAME_HAMMING_DISTANCE = 24;
const MIN_FRAME_CORRELATION = 0.6;

/** Returns `{isMatch}` from the system burst id, or from the capture times and the pixels. */
export async function compareBurstFrames(comparer, first, second) {
  if (hasSameBurstId(first, second)) {
    return {isMatch: true};
  }
  if (
    !canBeConsecutiveFrames(first, second) ||
    isIdenticalPhoto(first, second) ||
    computeHammingDistance(first, second) > MAX_FRAME_HAMMING_DISTANCE
  ) {
    return RULED_OUT;
  }
  return {
    isMatch:
      (await comparer.measureAlignedCorrelation(first, second)) >=
      MIN_FRAME_CORRELATION,
  };
}
