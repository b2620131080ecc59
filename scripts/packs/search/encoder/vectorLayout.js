import {range, sortBy} from 'es-toolkit';
import {
  MIN_SEARCH_COSINE,
  VECTOR_SIZE,
} from '../../../../src/services/content/vectors';

// A vector is [offset, dedicated concepts, shared concepts, instance].
// The offset axis is constant. It lifts every photo to just under the search
// threshold, so concepts need little of the vector's length and the instance
// axes, which tell photos apart, keep most of it.
export const OFFSET_VALUE = 0.25;
export const INSTANCE_SIZE = 128;
const CODE_PRIME = 47;
export const SHARED_SIZE = 2 * CODE_PRIME;
const DEDICATED_SIZE = VECTOR_SIZE - 1 - SHARED_SIZE - INSTANCE_SIZE;

// An absent concept has amplitude 0 and a present one `min` to `max`;
// `threshold` is the amplitude whose cosine is MIN_SEARCH_COSINE.
export const DEDICATED_AMPLITUDE = {threshold: 0.035, min: 0.045, max: 0.18};
export const SHARED_AMPLITUDE = {threshold: 0.06, min: 0.085, max: 0.15};
/** With more, their codes' overlap could add up to a false match. */
export const MAX_SHARED_CONCEPT_COUNT = 3;

/** A chirp of prime length: any two have a dot product of at most 1 / √47. */
export function createSharedCode(index) {
  const quadratic = Math.floor(index / CODE_PRIME);
  const linear = index % CODE_PRIME;
  return range(CODE_PRIME).flatMap(x => {
    const angle = (2 * Math.PI * (quadratic * x * x + linear * x)) / CODE_PRIME;
    return [Math.cos(angle), Math.sin(angle)].map(
      value => value / Math.sqrt(CODE_PRIME),
    );
  });
}

/** Concepts that often occur together get an axis each. ImageNet classes exclude one another, so they can share. */
export function assignAxes(concepts) {
  const canCoOccur = ({objectId, tagId, anyOf, allOf, classIds}) =>
    objectId >= 0 ||
    tagId >= 0 ||
    anyOf.length + allOf.length > 0 ||
    classIds.length > 20;
  const conceptIds = sortBy(range(concepts.length), [
    conceptId => (canCoOccur(concepts[conceptId]) ? 0 : 1),
  ]);
  return {
    dedicatedIds: conceptIds.slice(0, DEDICATED_SIZE),
    sharedIds: conceptIds.slice(DEDICATED_SIZE),
  };
}

function createTextVector(code, codeOffset, {threshold}) {
  const angle =
    Math.atan2(threshold, OFFSET_VALUE) +
    Math.acos(MIN_SEARCH_COSINE / Math.hypot(OFFSET_VALUE, threshold));
  const vector = new Float32Array(VECTOR_SIZE);
  vector[0] = Math.cos(angle);
  vector.set(
    code.map(value => value * Math.sin(angle)),
    codeOffset,
  );
  return vector;
}

/** The unit vector of each concept, as a matrix [concept, VECTOR_SIZE]. */
export function createTextVectors(concepts) {
  const {dedicatedIds, sharedIds} = assignAxes(concepts);
  const vectors = new Float32Array(concepts.length * VECTOR_SIZE);
  dedicatedIds.forEach((conceptId, index) =>
    vectors.set(
      createTextVector([1], 1 + index, DEDICATED_AMPLITUDE),
      conceptId * VECTOR_SIZE,
    ),
  );
  sharedIds.forEach((conceptId, index) =>
    vectors.set(
      createTextVector(
        createSharedCode(index),
        1 + DEDICATED_SIZE,
        SHARED_AMPLITUDE,
      ),
      conceptId * VECTOR_SIZE,
    ),
  );
  return vectors;
}
