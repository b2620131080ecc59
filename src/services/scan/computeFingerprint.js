import {median, range, sum} from 'es-toolkit';
import {SIGNATURE_LENGTH} from '../../database/fingerprintRepository';

const SPECTRUM_SIDE = 16;
const HASH_SIDE = 8;
// The lowest 8 × 8 frequencies without the mean. Multiplying by 29 (coprime with
// 64) spreads each row over the bands of the hash index, which evens out its buckets.
const HASH_OFFSETS = range(1, HASH_SIDE ** 2)
  .map(index => (index * 29) % HASH_SIDE ** 2)
  .map(
    index =>
      Math.floor(index / HASH_SIDE) * SPECTRUM_SIDE + (index % HASH_SIDE),
  );
// Scattered frequencies above those of the hash. A local change, such as
// different text, moves them all, so they order photos that share a hash.
const SIGNATURE_OFFSETS = range(SIGNATURE_LENGTH).map(
  index =>
    (4 + index) * SPECTRUM_SIDE + 4 + ((index * 5 + 6) % SIGNATURE_LENGTH),
);
const SIGNATURE_SCALE = 100;
const BACKGROUND_BIN_WIDTH = 4;

function packBits(bits) {
  return bits.reduce((value, isSet) => value * 2 + Number(isSet), 0);
}

/** Returns the largest share of `samples` whose luma is nearly equal. */
function computeBackgroundFraction(samples) {
  const counts = new Uint16Array(256 / BACKGROUND_BIN_WIDTH + 1);
  for (let index = 0; index < samples.length; index++) {
    const bin = Math.floor(samples[index] / BACKGROUND_BIN_WIDTH);
    counts[bin]++;
    counts[bin + 1]++;
  }
  return Math.max(...counts) / samples.length;
}

/** Derives what grouping needs from the outputs of the measuring graph. */
export function computeFingerprint({
  spectrum,
  samples,
  lumaVariance,
  chromaEnergy,
}) {
  const coefficients = HASH_OFFSETS.map(offset => spectrum.data[offset]);
  const threshold = median(coefficients);
  const bits = coefficients.map(coefficient => coefficient > threshold);
  return {
    hashHigh: packBits(bits.slice(32)),
    hashLow: packBits(bits.slice(0, 32)),
    signature: SIGNATURE_OFFSETS.map(offset =>
      Math.round(spectrum.data[offset] * SIGNATURE_SCALE),
    ),
    contrast: Math.sqrt(lumaVariance.data[0]),
    saturation: Math.sqrt(chromaEnergy.data[0]),
    backgroundFraction: computeBackgroundFraction(samples.data),
  };
}

function countBits(value) {
  let count = 0;
  for (let bits = value; bits !== 0; bits &= bits - 1) {
    count++;
  }
  return count;
}

export function computeHammingDistance(first, second) {
  return (
    countBits(first.hashHigh ^ second.hashHigh) +
    countBits(first.hashLow ^ second.hashLow)
  );
}

export function computeSignatureDistance(first, second) {
  const squares = first.signature.map(
    (value, index) => (value - second.signature[index]) ** 2,
  );
  return Math.sqrt(sum(squares)) / SIGNATURE_SCALE;
}
