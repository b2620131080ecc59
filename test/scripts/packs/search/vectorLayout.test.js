import {range} from 'es-toolkit';
import {
  DEDICATED_AMPLITUDE,
  OFFSET_VALUE,
  createSharedCode,
  createTextVectors,
} from '../../../../scripts/packs/search/encoder/vectorLayout';
import {
  MIN_SEARCH_COSINE,
  VECTOR_SIZE,
  computeCosine,
} from '../../../../src/services/content/vectors';

test('maps the threshold amplitude to the search cosine', () => {
  const textVector = createTextVectors([{objectId: 0}]);
  const imageVector = new Float32Array(VECTOR_SIZE);
  imageVector.set([OFFSET_VALUE, DEDICATED_AMPLITUDE.threshold]);

  expect(computeCosine(textVector, imageVector)).toBeCloseTo(
    MIN_SEARCH_COSINE,
    6,
  );
});

test('keeps the overlap of shared codes under 0.15', () => {
  const code = createSharedCode(100);

  const overlaps = range(101, 1500).map(index =>
    createSharedCode(index).reduce(
      (sum, value, axis) => sum + value * code[axis],
      0,
    ),
  );

  expect(Math.max(...overlaps.map(Math.abs))).toBeLessThan(0.15);
});
