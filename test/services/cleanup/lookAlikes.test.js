import sharp from 'sharp';
import {
  createBurst,
  createCopies,
  createScannedApp,
  listSuggestedIds,
} from '../../support/cleanupFixtures';
import {createPhoto, PHOTOS} from '../../support/images';

const createApp = async count =>
  createScannedApp({assets: await createCopies(count)});
const trashLookAlikes = ({services}, assetIds) =>
  services.trash.trashItems(assetIds, {category: 'duplicates'});

test('trashes every copy except the keeper', async () => {
  const app = await createApp(3);
  await trashLookAlikes(app, await listSuggestedIds(app, 'duplicates'));
  expect(app.controls.listAssetIds()).toEqual(['copy2.jpg']);
});

test('trashes nothing when the keeper was deleted in another app', async () => {
  const app = await createApp(2);
  app.controls.removeAssets(['copy1.jpg']);
  await trashLookAlikes(app, ['copy0.jpg']);
  expect(app.controls.listAssetIds()).toEqual(['copy0.jpg']);
});

test('trashes nothing when the keeper was edited in another app', async () => {
  const app = await createApp(2);
  app.controls.updateAsset('copy1.jpg', {data: await createPhoto(PHOTOS.city)});
  await trashLookAlikes(app, ['copy0.jpg']);
  expect(app.controls.listTrashedAssetIds()).toEqual([]);
});

test('trashes nothing when a stale selection contains the re-elected keeper', async () => {
  const app = await createApp(3);
  const staleAssetIds = await listSuggestedIds(app, 'duplicates');
  app.controls.removeAssets(['copy2.jpg']);
  await app.services.scan.runScan();
  await trashLookAlikes(app, staleAssetIds);
  expect(app.controls.listTrashedAssetIds()).toEqual([]);
});

test('checks the keeper again before a later batch', async () => {
  const app = await createApp(3);
  const {gallery} = app.platform;
  const {requestTrash} = gallery;
  jest.replaceProperty(gallery, 'maxTrashBatchSize', 1);
  jest.spyOn(gallery, 'requestTrash').mockImplementationOnce(assetIds => {
    app.controls.removeAssets(['copy2.jpg']);
    return requestTrash(assetIds);
  });
  await trashLookAlikes(app, ['copy0.jpg', 'copy1.jpg']);
  expect(app.controls.listAssetIds()).toEqual(['copy1.jpg']);
});

test('skips a look-alike that became a favourite in another app', async () => {
  const app = await createApp(2);
  app.controls.updateAsset('copy0.jpg', {isFavorite: true});
  await trashLookAlikes(app, ['copy0.jpg']);
  expect(app.controls.listTrashedAssetIds()).toEqual([]);
});

test('dissolves a pair whose keeper is trashed from another category', async () => {
  const app = await createApp(2);
  await app.services.trash.trashItems(['copy1.jpg'], {category: 'blurry'});
  expect(await app.services.cleanup.listGroups('duplicate')).toEqual([]);
});

test('re-elects a larger group whose keeper is trashed from another category', async () => {
  const app = await createApp(3);
  await app.services.trash.trashItems(['copy2.jpg'], {category: 'blurry'});
  await app.services.grouping.regroupPending();
  expect(await listSuggestedIds(app, 'duplicates')).toEqual(['copy0.jpg']);
});

test('does not preselect a favourite', async () => {
  const [soft, ...otherFrames] = await createBurst();
  const app = await createScannedApp({
    assets: [{...soft, isFavorite: true}, ...otherFrames],
  });
  expect(await listSuggestedIds(app, 'bursts')).toEqual(['softer.jpg']);
});

test('does not preselect the JPEG of a RAW+JPEG pair', async () => {
  const frames = await createBurst();
  const raw = {fileName: 'soft.dng', takenAt: frames[0].takenAt};
  const app = await createScannedApp({assets: [...frames, raw]});
  expect(await listSuggestedIds(app, 'bursts')).toEqual(['softer.jpg']);
});

test('does not preselect the RAW of a RAW+JPEG pair', async () => {
  const [soft, ...otherFrames] = await createBurst();
  const app = await createScannedApp({
    assets: [soft, {...soft, fileName: 'soft.dng'}, ...otherFrames],
  });
  expect(await listSuggestedIds(app, 'bursts')).toEqual(['softer.jpg']);
});

test('does not preselect a black-and-white edit', async () => {
  const [original, edit] = await createCopies(2, {photo: PHOTOS.people});
  const data = await sharp(edit.data).grayscale().jpeg().toBuffer();
  const app = await createScannedApp({assets: [original, {...edit, data}]});
  expect(await listSuggestedIds(app, 'duplicates')).toEqual([]);
});

test('holds "Keep all" after a restart, a rescan and an index rebuild', async () => {
  const app = await createApp(3);
  await app.services.cleanup.setKept(app.assetIds, true);

  await app.restart();
  await app.services.library.removeItems(app.assetIds);
  await app.services.scan.runScan();
  await app.services.indexing.rebuildIndex();

  expect(await app.services.cleanup.listGroups('duplicate')).toEqual([]);
});

test('lists a fully kept group while it is pinned', async () => {
  const app = await createApp(2);
  const {cleanup} = app.services;
  const [{groupId}] = await cleanup.listGroups('duplicate');
  await cleanup.setKept(app.assetIds, true);
  expect(
    await cleanup.listGroups('duplicate', {pinnedGroupIds: [groupId]}),
  ).toMatchObject([{groupId, reclaimBytes: 0}]);
});
