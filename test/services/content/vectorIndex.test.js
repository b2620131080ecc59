import {range} from 'es-toolkit';
import {createEmbeddingRepository} from '../../../src/database/embeddingRepository';
import {BLOCK_ROW_COUNT} from '../../../src/services/content/createCodeMatrix';
import {createVectorIndex} from '../../../src/services/content/createVectorIndex';
import {
  VECTOR_SIZE,
  quantizeVector,
} from '../../../src/services/content/vectors';
import {createTestServices} from '../../support/createTestServices';

const SEARCH_OPTIONS = {minCosine: 0.2};

function createUnitVector(components) {
  const vector = new Float32Array(VECTOR_SIZE);
  vector.set(components.map(value => value / Math.hypot(...components)));
  return vector;
}

const X_AXIS = createUnitVector([1]);
const Y_AXIS = createUnitVector([0, 1]);
const getMediaIds = hits => hits.map(hit => hit.mediaId);

/** An index whose item with mediaId n has the vector `componentLists[n - 1]`. */
async function createIndex(componentLists) {
  const {platform, services} = await createTestServices({
    assets: componentLists.map((_, takenAt) => ({takenAt})),
  });
  await services.library.syncLibrary();
  const repository = createEmbeddingRepository(services.database);
  await repository.saveEmbeddings(
    componentLists.map(createUnitVector).map((vector, index) => ({
      mediaId: index + 1,
      modelVersion: 'test',
      vector,
      ...quantizeVector(vector),
    })),
  );
  return createVectorIndex(platform, repository);
}

test('ranks the vectors that reach minCosine', async () => {
  const index = await createIndex([[1, 2], [0.1, 1], [2, 1], [-1]]);

  const hits = await index.searchVectors([X_AXIS], SEARCH_OPTIONS);

  expect(hits).toEqual([
    {mediaId: 3, score: expect.closeTo(2 / Math.sqrt(5), 5)},
    {mediaId: 1, score: expect.closeTo(1 / Math.sqrt(5), 5)},
  ]);
});

test('ranks by a query that uses many axes', async () => {
  const components = range(1, 20);
  const index = await createIndex([[1], components, range(1, 12)]);

  const hits = await index.searchVectors(
    [createUnitVector(components)],
    SEARCH_OPTIONS,
  );

  expect(getMediaIds(hits)).toEqual([2, 3]);
});

test('requires every query to match', async () => {
  const index = await createIndex([[1], [0, 1], [1, 1]]);

  const hits = await index.searchVectors([X_AXIS, Y_AXIS], SEARCH_OPTIONS);

  expect(getMediaIds(hits)).toEqual([3]);
});

test('orders vectors with equal 8-bit codes by their float32 cosine', async () => {
  const index = await createIndex([
    [0.501, 1],
    [0.502, 1],
  ]);

  const hits = await index.searchVectors([X_AXIS], SEARCH_OPTIONS);

  expect(getMediaIds(hits)).toEqual([2, 1]);
});

test('returns no hits when nothing matches', async () => {
  const index = await createIndex([[0, 1]]);

  expect(await index.searchVectors([X_AXIS], SEARCH_OPTIONS)).toEqual([]);
});

test('returns no hits from an empty index', async () => {
  const index = await createIndex([]);

  expect(await index.searchVectors([X_AXIS], SEARCH_OPTIONS)).toEqual([]);
});

test('finds vectors on both sides of a block boundary', async () => {
  const index = await createIndex([
    ...range(BLOCK_ROW_COUNT - 1).map(() => [0, 1]),
    [1, 1],
    [1],
  ]);

  const [nearestHits] = await index.findNearest([X_AXIS], {
    ...SEARCH_OPTIONS,
    limit: 5,
  });
  const searchHits = await index.searchVectors([X_AXIS], SEARCH_OPTIONS);

  const expectedIds = [BLOCK_ROW_COUNT + 1, BLOCK_ROW_COUNT];
  expect(getMediaIds(nearestHits)).toEqual(expectedIds);
  expect(getMediaIds(searchHits)).toEqual(expectedIds);
});

test('replaces the vector of an item that is added again', async () => {
  const index = await createIndex([[1]]);
  await index.searchVectors([X_AXIS], SEARCH_OPTIONS);

  await index.addVector({mediaId: 1, modelVersion: 'test', vector: Y_AXIS});

  expect(
    await index.findNearest([X_AXIS, Y_AXIS], {...SEARCH_OPTIONS, limit: 5}),
  ).toEqual([[], [{mediaId: 1, score: expect.closeTo(1)}]]);
});

test('recounts matches after an eviction', async () => {
  const index = await createIndex([[1], [1, 1], [0, 1]]);
  const queries = new Map([['x', X_AXIS]]);
  expect(await index.countMatches(queries)).toEqual([
    {count: 2, mediaIds: [1, 2]},
  ]);

  await index.evictVectors([1]);

  expect(await index.countMatches(queries)).toEqual([
    {count: 1, mediaIds: [2]},
  ]);
});

test('finds nothing after clear', async () => {
  const index = await createIndex([[1]]);
  await index.searchVectors([X_AXIS], SEARCH_OPTIONS);

  await index.clear();

  expect(await index.searchVectors([X_AXIS], SEARCH_OPTIONS)).toEqual([]);
});
