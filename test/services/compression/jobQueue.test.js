import {createError, ErrorCode} from '../../../src/utils/errors';
import {
  compressCandidates,
  createVideoAsset,
  enqueueCandidates,
  hasWorkDirectory,
  mockTranscoder,
  stallNextTranscode,
} from '../../support/compressionFixtures';
import {createTestServices} from '../../support/createTestServices';

async function createVideoApp({
  output,
  assets = [createVideoAsset()],
  ...options
} = {}) {
  const app = await createTestServices({isPro: true, assets, ...options});
  app.transcode = mockTranscoder(app, {output});
  return app;
}

/** Runs the queue until the transcoder stalls. */
async function runUntilStalled(app) {
  const stall = stallNextTranscode(app.transcode);
  const completion = app.services.compression.runQueue('video');
  return {completion, failTranscode: await stall};
}

async function restartApp(app) {
  await app.restart();
  await app.services.compression.start();
  app.transcode = mockTranscoder(app);
}

async function expectUntouchedGallery(app) {
  expect(app.controls.listAssetIds()).toEqual(app.assetIds);
  expect(await hasWorkDirectory(app, 'video')).toBe(false);
}

test('refuses a free user', async () => {
  const app = await createVideoApp({isPro: false});

  await expect(enqueueCandidates(app, 'video')).rejects.toMatchObject({
    code: 'PRO_REQUIRED',
  });
});

test("gives the copy the original's date and favourite mark", async () => {
  const takenAt = Date.UTC(2020, 1, 2);
  const app = await createVideoApp({
    assets: [
      createVideoAsset({fileName: 'Trip.mp4', takenAt, isFavorite: true}),
    ],
  });

  const {jobs} = await compressCandidates(app, 'video');

  expect(jobs).toMatchObject([
    {
      status: 'done',
      item: {fileName: 'Trip-compressed.mp4', takenAt, isFavorite: true},
    },
  ]);
});

test('reports the actual sizes of the batch', async () => {
  const app = await createVideoApp({output: {mediaBytes: 5e6}});

  expect(await compressCandidates(app, 'video')).toMatchObject({
    originalBytes: expect.closeTo(12e6, -4),
    resultBytes: expect.closeTo(5e6, -4),
  });
});

test.each([
  ['without video', {videoTrackCount: 0}],
  ['that is short', {durationMs: 3000}],
  ['without GPS', {iso6709: null}],
])(
  'fails the job and keeps the original for an output %s',
  async (description, output) => {
    const app = await createVideoApp({output});

    const {jobs} = await compressCandidates(app, 'video');

    expect(jobs).toMatchObject([
      {status: 'failed', reason: 'verificationFailed'},
    ]);
    await expectUntouchedGallery(app);
  },
);

test('fails the job before encoding when free space is short', async () => {
  const app = await createVideoApp({freeBytes: 100e6});

  const {jobs} = await compressCandidates(app, 'video');

  expect(jobs).toMatchObject([{status: 'failed', reason: 'diskFull'}]);
  expect(app.transcode).not.toHaveBeenCalled();
});

test('removes the partial output when the disk fills during encoding', async () => {
  const app = await createVideoApp();
  await enqueueCandidates(app, 'video');
  const {completion, failTranscode} = await runUntilStalled(app);

  failTranscode(createError(ErrorCode.DISK_FULL, 'No space left on device'));
  await completion;

  expect((await app.services.compression.getBatch('video')).jobs).toMatchObject(
    [{status: 'failed', reason: 'diskFull'}],
  );
  await expectUntouchedGallery(app);
});

test('continues with the next job after a damaged file', async () => {
  const damagedAsset = createVideoAsset({movie: {mediaBytes: 13e6}});
  const app = await createVideoApp({
    assets: [
      {...damagedAsset, data: damagedAsset.data.subarray(0, 1e6)},
      createVideoAsset(),
    ],
  });

  const {jobs} = await compressCandidates(app, 'video');

  expect(jobs).toMatchObject([
    {status: 'failed', reason: 'unreadable'},
    {status: 'done'},
  ]);
});

test('fails the job of an asset that was removed after it was queued', async () => {
  const app = await createVideoApp();
  await enqueueCandidates(app, 'video');
  app.controls.removeAssets(app.assetIds);

  await app.services.compression.runQueue('video');

  expect((await app.services.compression.getBatch('video')).jobs).toMatchObject(
    [{status: 'failed', reason: 'unavailable', item: null}],
  );
});

test('skips an iOS asset that has an edited version', async () => {
  const app = await createVideoApp({os: 'ios'});
  const [assetId] = app.assetIds;
  const editedResource = {
    path: app.controls.getAssetPath(assetId),
    role: 'edited',
    fileName: 'FullSizeRender.mov',
  };
  app.controls.updateAsset(assetId, {extraResources: [editedResource]});

  expect((await compressCandidates(app, 'video')).jobs).toMatchObject([
    {status: 'skipped', reason: 'hasVersions'},
  ]);
});

test('drops the running and queued jobs on cancel', async () => {
  const app = await createVideoApp({
    assets: [createVideoAsset({takenAt: 2e12}), createVideoAsset()],
  });
  await enqueueCandidates(app, 'video');
  await runUntilStalled(app);

  await app.services.compression.cancelQueue('video');

  expect(await app.services.compression.getBatch('video')).toMatchObject({
    phase: 'idle',
    jobs: [],
  });
  await expectUntouchedGallery(app);
});

test('pauses on iOS when leaving the app ends the encoder', async () => {
  const app = await createVideoApp({os: 'ios'});
  await enqueueCandidates(app, 'video');
  const {completion, failTranscode} = await runUntilStalled(app);

  app.controls.updateInBackground();
  failTranscode(
    createError(ErrorCode.TRANSCODE_FAILED, 'Operation interrupted'),
  );
  await completion;

  expect(await app.services.compression.getBatch('video')).toMatchObject({
    phase: 'paused',
    jobs: [{status: 'queued'}],
  });
});

test('is paused with no temporary files after a kill in mid-job', async () => {
  const app = await createVideoApp();
  await enqueueCandidates(app, 'video');
  await runUntilStalled(app);

  await restartApp(app);

  expect((await app.services.compression.getBatch('video')).phase).toBe(
    'paused',
  );
  await expectUntouchedGallery(app);
});

test('completes the interrupted job when resumed after a kill', async () => {
  const app = await createVideoApp();
  await enqueueCandidates(app, 'video');
  await runUntilStalled(app);
  await restartApp(app);

  await app.services.compression.runQueue('video');

  expect((await app.services.compression.getBatch('video')).jobs).toMatchObject(
    [{status: 'done'}],
  );
});

test('fails a job that was killed twice', async () => {
  const app = await createVideoApp();
  await enqueueCandidates(app, 'video');
  await runUntilStalled(app);
  await restartApp(app);
  await runUntilStalled(app);
  await restartApp(app);

  await app.services.compression.runQueue('video');

  expect((await app.services.compression.getBatch('video')).jobs).toMatchObject(
    [{status: 'failed', reason: 'interrupted'}],
  );
});

test('adopts the copy instead of making another after a kill during the import', async () => {
  const app = await createVideoApp();
  await enqueueCandidates(app, 'video');
  await new Promise(resolve => {
    app.device.events.on('galleryChanged', () => resolve(app.kill()));
    app.services.compression.runQueue('video');
  });
  await restartApp(app);

  await app.services.compression.runQueue('video');

  expect((await app.services.compression.getBatch('video')).jobs).toMatchObject(
    [{status: 'done'}],
  );
  expect(app.transcode).not.toHaveBeenCalled();
});
