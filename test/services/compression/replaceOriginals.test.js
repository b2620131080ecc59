import {
  compressCandidates,
  createVideoAsset,
  mockTranscoder,
} from '../../support/compressionFixtures';
import {createTestServices} from '../../support/createTestServices';
import {createPhoto, PHOTOS} from '../../support/images';
import {createVaultApp} from '../../support/vaultFixtures';

async function createPhotoAsset() {
  return {data: await createPhoto(PHOTOS.forest, {width: 1600, quality: 100})};
}

async function compressTwoVideos(options) {
  const app = await createTestServices({
    isPro: true,
    assets: [createVideoAsset(), createVideoAsset()],
  });
  mockTranscoder(app);
  const {jobs} = await compressCandidates(app, 'video', options);
  return {...app, compression: app.services.compression, jobs};
}

async function countGroups({services}) {
  await services.scan.runScan();
  const {rows} = await services.database.execute(
    'SELECT COUNT(*) AS groupCount FROM similarGroups',
  );
  return rows[0].groupCount;
}

test('trashes all originals with one system confirmation', async () => {
  const {compression, controls, assetIds} = await compressTwoVideos();

  await compression.trashOriginals('video');

  expect(controls.listTrashedAssetIds()).toEqual(assetIds);
  expect(controls.getDialogLog('trash')).toHaveLength(1);
});

test('finishes the batch once the originals are in the Trash', async () => {
  const {compression} = await compressTwoVideos();

  await compression.trashOriginals('video');

  expect(await compression.getBatch('video')).toMatchObject({
    phase: 'finished',
    replacedCount: 2,
  });
});

test('asks for no confirmation when both are kept', async () => {
  const {compression, controls} = await compressTwoVideos({keepOriginal: true});

  await compression.trashOriginals('video');

  expect(controls.getDialogLog('trash')).toEqual([]);
});

test('still offers the replacement after a cancelled confirmation', async () => {
  const {compression, controls} = await compressTwoVideos();
  controls.setDialogAnswer('trash', 'cancel');

  await compression.trashOriginals('video');

  expect(await compression.getBatch('video')).toMatchObject({
    phase: 'awaitingTrash',
    awaitingTrashCount: 2,
  });
});

test('keeps an original whose copy was deleted in the meantime', async () => {
  const {compression, controls, jobs} = await compressTwoVideos();
  controls.removeAssets([jobs[0].resultAssetId]);

  await compression.trashOriginals('video');

  expect(controls.listTrashedAssetIds()).toEqual([jobs[1].assetId]);
});

test('keeps an original that was edited in the meantime', async () => {
  const {compression, controls, jobs} = await compressTwoVideos();
  controls.updateAsset(jobs[0].assetId, {
    data: createVideoAsset({movie: {durationMs: 2000}}).data,
  });

  await compression.trashOriginals('video');

  expect(controls.listTrashedAssetIds()).toEqual([jobs[1].assetId]);
});

test('keeps an original whose copy was trimmed in the meantime', async () => {
  const {compression, controls, jobs} = await compressTwoVideos();
  controls.updateAsset(jobs[0].resultAssetId, {
    data: createVideoAsset({movie: {mediaBytes: 1e6}}).data,
  });

  await compression.trashOriginals('video');

  expect(controls.listTrashedAssetIds()).toEqual([jobs[1].assetId]);
});

test('adds no copy of a video that moved to the vault during its job', async () => {
  const app = await createVaultApp({assets: [createVideoAsset()]});
  const transcode = mockTranscoder(app);
  const writeOutput = transcode.getMockImplementation();
  transcode.mockImplementation(async request => {
    await app.services.vault.moveAssets(app.assetIds);
    await writeOutput(request);
  });

  await compressCandidates(app, 'video');

  expect(app.controls.listAssetIds()).toEqual([]);
});

test('does not group a kept pair as duplicates', async () => {
  const app = await createTestServices({
    isPro: true,
    assets: [await createPhotoAsset()],
  });

  const {doneCount} = await compressCandidates(app, 'photo', {
    keepOriginal: true,
  });

  expect({doneCount, groupCount: await countGroups(app)}).toEqual({
    doneCount: 1,
    groupCount: 0,
  });
});

test('groups the same copy as a duplicate when it is added from elsewhere', async () => {
  const photo = await createPhotoAsset();
  const sourceApp = await createTestServices({isPro: true, assets: [photo]});
  const {jobs} = await compressCandidates(sourceApp, 'photo');

  const app = await createTestServices({
    assets: [
      photo,
      {path: sourceApp.controls.getAssetPath(jobs[0].resultAssetId)},
    ],
  });

  expect(await countGroups(app)).toBe(1);
});
