export const VECTOR_SIZE = 512;
export const MIN_SEARCH_COSINE = 0.2;
/** A code stores each component as `ZERO_POINT + round(value / scale)`. */
export const ZERO_POINT = 128;

const MAX_CODE_MAGNITUDE = 127;

export function quantizeVector(vector) {
  let maxMagnitude = 0;
  for (let index = 0; index < VECTOR_SIZE; index++) {
    maxMagnitude = Math.max(maxMagnitude, Math.abs(vector[index]));
  }
  const scale = maxMagnitude / MAX_CODE_MAGNITUDE;
  const code = new Uint8Array(VECTOR_SIZE);
  for (let index = 0; index < VECTOR_SIZE; index++) {
    code[index] = ZERO_POINT + Math.round(vector[index] / scale);
  }
  return {code, scale};
}

/** The cosine of two unit vectors. */
export function computeCosine(first, second) {
  let sum = 0;
  for (let index = 0; index < VECTOR_SIZE; index++) {
    sum += first[index] * second[index];
  }
  return sum;
}
