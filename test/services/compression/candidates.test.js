import {
  compressCandidates,
  createVideoAsset,
  mockTranscoder,
} from '../../support/compressionFixtures';
import {createTestServices} from '../../support/createTestServices';

const VIDEO = {
  type: 'video',
  bytes: 300e6,
  width: 1920,
  height: 1080,
  durationMs: 120000,
};
const PHOTO = {bytes: 4e6, width: 4000, height: 3000};

async function listCandidates(kind, assets) {
  const {services} = await createTestServices({assets});
  await services.library.syncLibrary();
  return services.compression.listCandidates(kind);
}

async function createVideoApp(transcoderOptions) {
  const app = await createTestServices({
    isPro: true,
    assets: [createVideoAsset()],
  });
  mockTranscoder(app, transcoderOptions);
  return app;
}

test('lists videos by size, each estimated at a third of its size', async () => {
  const candidates = await listCandidates('video', [
    {...VIDEO, bytes: 150e6},
    VIDEO,
    PHOTO,
  ]);

  expect(candidates.map(candidate => candidate.estimatedBytes)).toEqual([
    100e6, 50e6,
  ]);
});

test('estimates a photo at half of its size', async () => {
  expect(await listCandidates('photo', [PHOTO, VIDEO])).toMatchObject([
    {estimatedBytes: 2e6},
  ]);
});

test.each([
  ['has a low bitrate', {bytes: 35e6}],
  ['is slow motion', {isSlowMotion: true}],
  ['is only in iCloud', {isCloudOnly: true}],
  ['is undeletable', {isDeletable: false}],
  ['exceeds 2 GiB', {bytes: 3e9}],
  ['has unknown dimensions', {width: 0, height: 0}],
])('omits a video that %s', async (description, fields) => {
  expect(await listCandidates('video', [{...VIDEO, ...fields}])).toEqual([]);
});

test.each([
  {fileName: 'a.heic'},
  {fileName: 'a.dng'},
  {fileName: 'a.png'},
  {fileName: 'a.gif'},
  {fileName: 'PXL_1.MP.jpg'},
  {isLivePhoto: true},
  {burstId: 'burst-1'},
  {bytes: 0.9e6},
])('omits a photo with %j', async fields => {
  expect(await listCandidates('photo', [{...PHOTO, ...fields}])).toEqual([]);
});

test('omits the JPEG of a RAW+JPEG pair', async () => {
  expect(
    await listCandidates('photo', [
      {...PHOTO, fileName: 'a.jpg'},
      {...PHOTO, fileName: 'a.dng'},
    ]),
  ).toEqual([]);
});

test('totals the candidates in the summary', async () => {
  const {services} = await createTestServices({assets: [PHOTO, PHOTO, VIDEO]});
  await services.library.syncLibrary();

  expect(await services.compression.getSummary('photo')).toMatchObject({
    count: 2,
    savingBytes: 4e6,
    phase: 'idle',
  });
});

test('offers neither a copy nor its kept original again', async () => {
  const app = await createTestServices({
    isPro: true,
    assets: [createVideoAsset({movie: {mediaBytes: 36e6}})],
  });
  mockTranscoder(app, {output: {mediaBytes: 12e6}});
  const {jobs} = await compressCandidates(app, 'video', {keepOriginal: true});
  const {width, height, durationMs} = VIDEO;
  app.controls.updateAsset(jobs[0].resultAssetId, {
    width,
    height,
    durationMs: durationMs / 24,
  });
  await app.services.library.syncLibrary();

  await app.services.compression.closeBatch('video');

  expect(await app.services.compression.listCandidates('video')).toEqual([]);
});

test('offers an original again once its copy is deleted', async () => {
  const app = await createVideoApp();
  const {jobs} = await compressCandidates(app, 'video', {keepOriginal: true});

  app.controls.removeAssets([jobs[0].resultAssetId]);
  await app.services.library.syncLibrary();

  expect(await app.services.compression.listCandidates('video')).toMatchObject([
    {assetId: app.assetIds[0]},
  ]);
});

test('does not offer a skipped item again', async () => {
  const app = await createVideoApp({output: {mediaBytes: 11e6}});

  await compressCandidates(app, 'video');

  expect(await app.services.compression.listCandidates('video')).toEqual([]);
});

test('offers a failed item again', async () => {
  const app = await createVideoApp({output: {codec: 'avc1'}});

  await compressCandidates(app, 'video');

  expect(await app.services.compression.listCandidates('video')).toHaveLength(
    1,
  );
});

test('emits compressionChanged on start for a library that was listed earlier', async () => {
  const {services} = await createTestServices({assets: [VIDEO]});
  await services.library.syncLibrary();
  const listener = jest.fn();
  services.events.on('compressionChanged', listener);

  await services.compression.start();

  expect(listener).toHaveBeenCalled();
});
