import {createEmbeddingRepository} from '../../database/embeddingRepository';
import {readPixels, toPixelTensor} from '../library/readPixels';
import {createSearchModel} from './createSearchModel';
import {createVectorIndex} from './createVectorIndex';
import {listCompletions, parseQuery} from './parseQuery';
import {MIN_SEARCH_COSINE} from './vectors';

const MIN_SIMILAR_COSINE = 0.45;
const MAX_SIMILAR_COUNT = 60;
const DEFAULT_NEIGHBOR_COUNT = 8;
const MIN_SUGGESTION_CANDIDATE_COUNT = 120;

/** Gives each suggestion its best item that no earlier suggestion shows, if it has one. */
function assignCovers(suggestions) {
  const usedIds = new Set();
  return suggestions.map(({name, count, mediaIds}) => {
    const mediaId = mediaIds.find(id => !usedIds.has(id)) ?? mediaIds[0];
    usedIds.add(mediaId);
    return {name, count, mediaId};
  });
}

/** Embeds photos and video frames, and finds them by concept or by likeness. */
export function createContentService({platform, database, events, packs}) {
  const repository = createEmbeddingRepository(database);
  const index = createVectorIndex(platform, repository);
  let model = null;

  async function getModel() {
    const pack = packs.getInstalledPack('search');
    if (!pack) {
      throw new Error('Pack "search" is not installed');
    }
    if (model?.version !== pack.version) {
      const previousModel = model;
      model = createSearchModel(platform, pack);
      await previousModel?.release();
    }
    return model;
  }

  const getLexicon = async () => (await getModel()).getLexicon();
  const encodeConcepts = async names =>
    (await getModel()).encodeConcepts(names);
  const getVector = async mediaId =>
    (await repository.getVectors([mediaId])).get(mediaId);
  const handleLibraryChange = ({removedMediaIds}) =>
    index.evictVectors(removedMediaIds);

  return {
    async indexItem({mediaId, assetId}) {
      const {inputSize, version, encodeImage} = await getModel();
      const pixels = await readPixels(platform.gallery, assetId, {
        width: inputSize,
        height: inputSize,
        fit: 'fill',
      });
      const vector = await encodeImage(toPixelTensor(pixels));
      await index.addVector({mediaId, modelVersion: version, vector});
    },

    getEmbeddings: repository.getVectors,

    /** For each indexed item of `mediaIds`, its nearest `limit` other items that reach `minCosine`. */
    async findNeighbors(
      mediaIds,
      minCosine,
      {limit = DEFAULT_NEIGHBOR_COUNT} = {},
    ) {
      const vectors = await repository.getVectors(mediaIds);
      if (vectors.size === 0) {
        return [];
      }
      const hitLists = await index.findNearest([...vectors.values()], {
        minCosine,
        limit: limit + 1,
      });
      return [...vectors.keys()].flatMap((mediaId, queryIndex) =>
        hitLists[queryIndex]
          .filter(hit => hit.mediaId !== mediaId)
          .slice(0, limit)
          .map(hit => ({mediaId, neighborId: hit.mediaId, cosine: hit.score})),
      );
    },

    parseQuery: async text => parseQuery(await getLexicon(), text),

    /** Items that show every one of `concepts`, best first. */
    async searchConcepts(concepts) {
      const queries = await encodeConcepts(concepts);
      if (queries.size === 0 || !concepts.every(name => queries.has(name))) {
        return [];
      }
      return index.searchVectors([...queries.values()], {
        minCosine: MIN_SEARCH_COSINE,
      });
    },

    async findSimilar(mediaId) {
      const vector = await getVector(mediaId);
      if (!vector) {
        return [];
      }
      const hits = await index.searchVectors([vector], {
        minCosine: MIN_SIMILAR_COSINE,
        limit: MAX_SIMILAR_COUNT + 1,
      });
      return hits.filter(hit => hit.mediaId !== mediaId);
    },

    /** Concepts in this gallery that complete `prefix`, most frequent first, each with a cover item. */
    async suggestConcepts(prefix, limit) {
      const names = listCompletions(await getLexicon(), prefix).slice(
        0,
        Math.max(limit, MIN_SUGGESTION_CANDIDATE_COUNT),
      );
      const matches = await index.countMatches(await encodeConcepts(names));
      const suggestions = matches
        .map((match, nameIndex) => ({name: names[nameIndex], ...match}))
        .filter(({count}) => count > 0)
        .sort((first, second) => second.count - first.count)
        .slice(0, limit);
      return assignCovers(suggestions);
    },

    clearIndex: index.clear,

    start: () => events.on('libraryChanged', handleLibraryChange),

    async stop() {
      events.off('libraryChanged', handleLibraryChange);
      const previousModel = model;
      model = null;
      await Promise.all([previousModel?.release(), index.release()]);
    },
  };
}
