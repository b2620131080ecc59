import {VECTOR_SIZE} from './vectors';

export const BLOCK_ROW_COUNT = 4096;

const createBlock = () => ({
  mediaIds: new Int32Array(BLOCK_ROW_COUNT),
  scales: new Float32Array(BLOCK_ROW_COUNT),
  codes: new Uint8Array(BLOCK_ROW_COUNT * VECTOR_SIZE),
  // Results computed from this block, dropped when one of its rows changes.
  cache: new Map(),
});

/**
 * The library's 8-bit vectors in fixed-size blocks that ONNX Runtime reads
 * without a copy. An unused row has scale 0, so its cosine is always 0.
 */
export function createCodeMatrix() {
  const blocks = [];
  const rowsByMediaId = new Map();
  let rowCount = 0;

  const getBlock = row => blocks[Math.floor(row / BLOCK_ROW_COUNT)];

  function removeRow(mediaId) {
    const row = rowsByMediaId.get(mediaId);
    if (row !== undefined) {
      getBlock(row).scales[row % BLOCK_ROW_COUNT] = 0;
      getBlock(row).cache = new Map();
      rowsByMediaId.delete(mediaId);
    }
  }

  /** Appends one row, or a page that starts a block. */
  function appendRows({mediaIds, scales, codes}) {
    const offset = rowCount % BLOCK_ROW_COUNT;
    if (offset === 0) {
      blocks.push(createBlock());
    }
    const block = getBlock(rowCount);
    block.mediaIds.set(mediaIds, offset);
    block.codes.set(codes, offset * VECTOR_SIZE);
    block.scales.set(scales, offset);
    block.cache = new Map();
    for (const mediaId of mediaIds) {
      rowsByMediaId.set(mediaId, rowCount++);
    }
  }

  return {blocks, appendRows, removeRow};
}

export async function loadCodeMatrix(repository) {
  const matrix = createCodeMatrix();
  let afterMediaId = 0;
  for (;;) {
    const page = await repository.listCodes({
      afterMediaId,
      limit: BLOCK_ROW_COUNT,
    });
    if (page.mediaIds.length > 0) {
      matrix.appendRows(page);
    }
    if (page.mediaIds.length < BLOCK_ROW_COUNT) {
      return matrix;
    }
    afterMediaId = page.mediaIds[BLOCK_ROW_COUNT - 1];
  }
}
