import {range} from 'es-toolkit';
import nearestGraph from '../../assets/graphs/rankingNearest.generated';
import scoreGraph from '../../assets/graphs/rankingScore.generated';
import sortGraph from '../../assets/graphs/rankingSort.generated';
import sparseScoreGraph from '../../assets/graphs/rankingSparseScore.generated';
import {createBundledSession} from '../createBundledSession';
import {BLOCK_ROW_COUNT} from './createCodeMatrix';
import {VECTOR_SIZE, quantizeVector} from './vectors';

// Beyond this, gathering the used axes takes longer than the whole product.
const MAX_SPARSE_AXIS_COUNT = 6;

const createFloatTensor = (data, dims = [data.length]) => ({
  type: 'float32',
  data,
  dims,
});

const createIntegerTensor = values => ({
  type: 'int32',
  data: Int32Array.from(values),
  dims: [values.length],
});

const createCodeTensor = data => ({
  type: 'uint8',
  data,
  dims: [data.length / VECTOR_SIZE, VECTOR_SIZE],
});

const createBlockFeeds = block => ({
  codes: createCodeTensor(block.codes),
  scales: createFloatTensor(block.scales),
});

const createLimitFeeds = ({minCosine, limit}) => ({
  minCosine: createFloatTensor(Float32Array.of(minCosine)),
  limit: createIntegerTensor([limit]),
});

/** Quantises query vectors for `findNearestRows`. */
export function createQueryFeeds(vectors) {
  const codes = new Uint8Array(vectors.length * VECTOR_SIZE);
  const scales = new Float32Array(vectors.length);
  vectors.forEach((vector, index) => {
    const {code, scale} = quantizeVector(vector);
    codes.set(code, index * VECTOR_SIZE);
    scales[index] = scale;
  });
  return {
    queryCodes: createCodeTensor(codes),
    queryScales: createFloatTensor(scales, [vectors.length, 1]),
  };
}

/** Opens the ONNX graphs that compare queries with a code matrix. */
export async function openRanker(platform) {
  const sessions = await Promise.all(
    [scoreGraph, sparseScoreGraph, sortGraph, nearestGraph].map(graph =>
      createBundledSession(platform, graph),
    ),
  );
  const [scoreSession, sparseScoreSession, sortSession, nearestSession] =
    sessions;

  /** Returns a function from a block to its scores. Most concepts use only two axes. */
  function createBlockScorer(queries) {
    const axes = range(VECTOR_SIZE).filter(axis =>
      queries.some(query => query[axis] !== 0),
    );
    const feeds = createQueryFeeds(queries);
    const isSparse = axes.length <= MAX_SPARSE_AXIS_COUNT;
    if (isSparse) {
      feeds.axes = createIntegerTensor(axes);
    }
    const session = isSparse ? sparseScoreSession : scoreSession;
    return async block =>
      (await session.run({...feeds, ...createBlockFeeds(block)})).scores.data;
  }

  return {
    /** `[{mediaId, score}]`, best first; the score is the lowest cosine over the queries. */
    async rankRows(blocks, queries, {minCosine, limit}) {
      if (blocks.length === 0) {
        return [];
      }
      const scoreBlock = createBlockScorer(queries);
      const scores = new Float32Array(blocks.length * BLOCK_ROW_COUNT);
      const mediaIds = new Int32Array(scores.length);
      for (const [index, block] of blocks.entries()) {
        scores.set(await scoreBlock(block), index * BLOCK_ROW_COUNT);
        mediaIds.set(block.mediaIds, index * BLOCK_ROW_COUNT);
      }
      const {topRows, topScores} = await sortSession.run({
        scores: createFloatTensor(scores),
        ...createLimitFeeds({minCosine, limit: limit ?? scores.length}),
      });
      const [rows, rowScores] = [topRows.data, topScores.data];
      const hits = [];
      for (let rank = 0; rank < rows.length; rank++) {
        hits.push({mediaId: mediaIds[rows[rank]], score: rowScores[rank]});
      }
      return hits;
    },

    /** For each query, `matchCount` rows of `block` reach `minCosine`, and `hits` has the best `limit`. */
    async findNearestRows(block, queryFeeds, {minCosine, limit}) {
      const {topRows, topCosines, matchCounts} = await nearestSession.run({
        ...queryFeeds,
        ...createBlockFeeds(block),
        ...createLimitFeeds({minCosine, limit}),
      });
      return Array.from(matchCounts.data, (matchCount, queryIndex) => ({
        matchCount,
        hits: Array.from({length: Math.min(matchCount, limit)}, (_, rank) => ({
          mediaId: block.mediaIds[topRows.data[queryIndex * limit + rank]],
          score: topCosines.data[queryIndex * limit + rank],
        })),
      }));
    },

    release: () => Promise.all(sessions.map(session => session.release())),
  };
}
