import {computeCosine} from '../../../src/services/content/vectors';
import {createTestServices} from '../../support/createTestServices';
import {PHOTOS, createPhoto} from '../../support/images';

/** Indexes `photos`, a map from assetId to a JPEG, and returns the app with each asset's mediaId. */
async function indexPhotos(photos) {
  const app = await createTestServices({
    packs: ['search'],
    assets: Object.entries(photos).map(([assetId, data]) => ({assetId, data})),
  });
  const {library, content} = app.services;
  content.start();
  await library.syncLibrary();
  const mediaIds = {};
  for (const item of await library.listItems()) {
    await content.indexItem(item);
    mediaIds[item.assetId] = item.mediaId;
  }
  return {app, content, mediaIds};
}

async function indexSamplePhotos(...names) {
  const photos = {};
  for (const name of names) {
    photos[name] = await createPhoto(PHOTOS[name]);
  }
  return indexPhotos(photos);
}

async function indexBurst() {
  return indexPhotos({
    sharp: await createPhoto(PHOTOS.temple),
    blurred: await createPhoto(PHOTOS.temple, {blurSigma: 2}),
    other: await createPhoto(PHOTOS.bird),
  });
}

const getMediaIds = hits => hits.map(hit => hit.mediaId);

test.each(['bird', 'bicycle', 'mountain', 'waterfall'])(
  'finds only the %s photo by that word',
  async name => {
    const {content, mediaIds} = await indexSamplePhotos(name, 'people');

    const hits = await content.searchConcepts([name]);

    expect(getMediaIds(hits)).toEqual([mediaIds[name]]);
  },
);

test('finds nothing when one of two concepts is absent', async () => {
  const {content} = await indexSamplePhotos('bird');

  expect(await content.searchConcepts(['bird', 'pizza'])).toEqual([]);
});

test('finds nothing for a name outside the vocabulary', async () => {
  const {content} = await indexSamplePhotos('bird');

  expect(await content.searchConcepts(['bird', 'zzz'])).toEqual([]);
});

test('finds an indexed photo after a restart', async () => {
  const {app, mediaIds} = await indexSamplePhotos('bird');

  await app.restart();

  const hits = await app.services.content.searchConcepts(['bird']);
  expect(getMediaIds(hits)).toEqual([mediaIds.bird]);
});

test('stops suggesting the subject of a removed photo', async () => {
  const {app, content} = await indexSamplePhotos('bird');
  await content.suggestConcepts('bird', 5);

  await app.services.library.removeItems(['bird']);

  expect(await content.suggestConcepts('bird', 5)).toEqual([]);
});

test('suggests only the completions that the gallery contains', async () => {
  const {content, mediaIds} = await indexSamplePhotos('bird');

  expect(await content.suggestConcepts('bi', 5)).toEqual([
    {name: 'bird', count: 1, mediaId: mediaIds.bird},
  ]);
});

test('gives the first two suggestions different covers', async () => {
  const {content} = await indexPhotos({
    small: await createPhoto(PHOTOS.bird, {width: 600}),
    large: await createPhoto(PHOTOS.bird),
  });

  const [first, second] = await content.suggestConcepts('', 2);

  expect(first.mediaId).not.toBe(second.mediaId);
});

test('stores a unit vector of 512 components', async () => {
  const {content, mediaIds} = await indexSamplePhotos('city');

  const [vector] = (await content.getEmbeddings([mediaIds.city])).values();

  expect(vector).toHaveLength(512);
  expect(computeCosine(vector, vector)).toBeCloseTo(1, 5);
});

test('reports a blurred frame as the only neighbour of the sharp one', async () => {
  const {content, mediaIds} = await indexBurst();

  const neighbors = await content.findNeighbors([mediaIds.sharp], 0.92);

  expect(neighbors).toMatchObject([
    {mediaId: mediaIds.sharp, neighborId: mediaIds.blurred},
  ]);
});

test('finds similar photos without the photo itself', async () => {
  const {content, mediaIds} = await indexBurst();

  const hits = await content.findSimilar(mediaIds.sharp);

  expect(getMediaIds(hits)).toEqual([mediaIds.blurred]);
});

test('loads the encoder again after a failed attempt', async () => {
  const {app, mediaIds} = await indexSamplePhotos('bird');
  await app.restart();
  const {content, library} = app.services;
  const item = await library.getItem('bird');
  jest
    .spyOn(app.platform.inference, 'createSession')
    .mockRejectedValueOnce(new Error('Out of memory'));
  await expect(content.indexItem(item)).rejects.toThrow('Out of memory');

  await content.indexItem(item);

  const hits = await content.searchConcepts(['bird']);
  expect(getMediaIds(hits)).toEqual([mediaIds.bird]);
});
