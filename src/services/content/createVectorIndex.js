import {sumBy} from 'es-toolkit';
import {createExclusiveRunner} from '../../utils/createExclusiveRunner';
import {loadCodeMatrix} from './createCodeMatrix';
import {createQueryFeeds, openRanker} from './openRanker';
import {MIN_SEARCH_COSINE, computeCosine, quantizeVector} from './vectors';

// The order of the first screens of results comes from the float32 vectors.
const EXACT_HIT_COUNT = 120;
const EXAMPLE_COUNT = 4;

const compareHits = (first, second) => second.score - first.score;

/** Stores vectors and searches them. The codes are loaded into memory on first use. */
export function createVectorIndex(platform, repository) {
  const runExclusive = createExclusiveRunner();
  let matrix = null;
  let ranker = null;

  function runLoaded(task) {
    return runExclusive(async () => {
      ranker ??= await openRanker(platform);
      matrix ??= await loadCodeMatrix(repository);
      return task();
    });
  }

  async function refineOrder(hits, queries) {
    const topHits = hits.slice(0, EXACT_HIT_COUNT);
    const vectors = await repository.getVectors(
      topHits.map(hit => hit.mediaId),
    );
    const exactHits = [...vectors].map(([mediaId, vector]) => ({
      mediaId,
      score: Math.min(...queries.map(query => computeCosine(query, vector))),
    }));
    return exactHits.sort(compareHits).concat(hits.slice(EXACT_HIT_COUNT));
  }

  async function cacheMatches(block, queriesByKey) {
    const keys = [...queriesByKey.keys()].filter(key => !block.cache.has(key));
    if (keys.length > 0) {
      const results = await ranker.findNearestRows(
        block,
        createQueryFeeds(keys.map(key => queriesByKey.get(key))),
        {minCosine: MIN_SEARCH_COSINE, limit: EXAMPLE_COUNT},
      );
      keys.forEach((key, index) => block.cache.set(key, results[index]));
    }
  }

  return {
    addVector: ({mediaId, modelVersion, vector}) =>
      runExclusive(async () => {
        const {code, scale} = quantizeVector(vector);
        await repository.saveEmbeddings([
          {mediaId, modelVersion, vector, code, scale},
        ]);
        matrix?.removeRow(mediaId);
        matrix?.appendRows({mediaIds: [mediaId], scales: [scale], codes: code});
      }),

    /** For items whose rows the database has already deleted. */
    evictVectors: mediaIds =>
      runExclusive(() => mediaIds.forEach(id => matrix?.removeRow(id))),

    /** Items whose cosine with every query reaches `minCosine`, best first, at most `limit` if given. */
    searchVectors: (queries, options) =>
      runLoaded(async () =>
        refineOrder(
          await ranker.rankRows(matrix.blocks, queries, options),
          queries,
        ),
      ),

    /** For each query, its best `limit` hits that reach `minCosine`. */
    findNearest: (queries, options) =>
      runLoaded(async () => {
        const feeds = createQueryFeeds(queries);
        const hitLists = queries.map(() => []);
        for (const block of matrix.blocks) {
          const results = await ranker.findNearestRows(block, feeds, options);
          results.forEach(({hits}, index) => hitLists[index].push(...hits));
        }
        return hitLists.map(hits =>
          hits.sort(compareHits).slice(0, options.limit),
        );
      }),

    /** For each query of the map, the `count` of search results and the `mediaIds` of the best few. */
    countMatches: queriesByKey =>
      runLoaded(async () => {
        for (const block of matrix.blocks) {
          await cacheMatches(block, queriesByKey);
        }
        return [...queriesByKey.keys()].map(key => {
          const results = matrix.blocks.map(block => block.cache.get(key));
          const hits = results.flatMap(result => result.hits);
          return {
            count: sumBy(results, result => result.matchCount),
            mediaIds: hits
              .sort(compareHits)
              .slice(0, EXAMPLE_COUNT)
              .map(hit => hit.mediaId),
          };
        });
      }),

    clear: () =>
      runExclusive(async () => {
        await repository.deleteAll();
        matrix = null;
      }),

    release: () =>
      runExclusive(async () => {
        await ranker?.release();
        ranker = null;
        matrix = null;
      }),
  };
}
