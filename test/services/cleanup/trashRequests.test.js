import {createCleanupActionRepository} from '../../../src/database/cleanupActionRepository';
import {
  createListedApp,
  createScreenshots,
  getFreedBytes,
  killDuringTrashDialog,
  MB,
  spendQuota,
} from '../../support/cleanupFixtures';

const createApp = (sizes, options) =>
  createListedApp({assets: createScreenshots(sizes), ...options});
const listActions = ({services}, status) =>
  createCleanupActionRepository(services.database).listActions(status);

test('moves confirmed items to the Trash and adds their bytes to the quota', async () => {
  const app = await createApp([MB, 2 * MB]);
  const result = await app.services.trash.trashItems(app.assetIds);
  expect(result).toMatchObject({status: 'done', bytes: 3 * MB});
  expect(app.controls.listTrashedAssetIds().sort()).toEqual(app.assetIds);
  expect(await getFreedBytes(app)).toBe(3 * MB);
});

test('records a cancelled action and leaves freedBytesTotal unchanged', async () => {
  const app = await createApp([MB]);
  app.controls.setDialogAnswer('trash', 'cancel');
  const {status} = await app.services.trash.trashItems(app.assetIds);
  expect(status).toBe('cancelled');
  expect(await listActions(app, 'cancelled')).toHaveLength(1);
  expect(await getFreedBytes(app)).toBe(0);
});

test('leaves no pending action when the system request fails', async () => {
  const app = await createApp([MB]);
  jest
    .spyOn(app.platform.gallery, 'requestTrash')
    .mockRejectedValue(new Error('No activity'));
  await expect(app.services.trash.trashItems(app.assetIds)).rejects.toThrow(
    'No activity',
  );
  expect(await listActions(app, 'pending')).toEqual([]);
});

test('shows no dialog when a full disk cannot record the action', async () => {
  const app = await createApp([MB]);
  app.controls.update({freeBytes: 0});
  await expect(
    app.services.trash.trashItems(app.assetIds),
  ).rejects.toMatchObject({code: 'DISK_FULL'});
  expect(app.controls.getDialogLog('trash')).toEqual([]);
});

test('starts on a full disk', async () => {
  const app = await createApp([MB]);
  app.controls.update({freeBytes: 0});
  await expect(app.services.trash.start()).resolves.toBeUndefined();
});

test('shows no dialog when nothing fits the quota', async () => {
  const app = await createApp([501 * MB]);
  expect(await app.services.trash.trashItems(app.assetIds)).toMatchObject({
    status: 'blocked',
    overQuotaAssetIds: app.assetIds,
  });
  expect(app.controls.getDialogLog('trash')).toEqual([]);
});

test('applies no quota to a Pro user', async () => {
  const app = await createApp([900 * MB], {isPro: true});
  const {status} = await app.services.trash.trashItems(app.assetIds);
  expect(status).toBe('done');
});

test.each(['vault', 'compress'])(
  'neither checks nor uses the quota for kind %s',
  async kind => {
    const app = await createApp([MB]);
    await spendQuota(app, 500 * MB);
    const {status} = await app.services.trash.trashItems(app.assetIds, {kind});
    expect(status).toBe('done');
    expect(await getFreedBytes(app)).toBe(500 * MB);
  },
);

test('applies the quota to an original that iCloud downloaded after planning', async () => {
  const [asset] = createScreenshots([600 * MB]);
  const app = await createListedApp({assets: [{...asset, isCloudOnly: true}]});
  app.controls.updateAsset(app.assetIds[0], {isCloudOnly: false});
  await app.services.trash.trashItems(app.assetIds);
  expect(app.controls.listTrashedAssetIds()).toEqual([]);
});

test('counts only the first of three batches when the second dialog is cancelled', async () => {
  const app = await createApp(Array(4500).fill(1000));
  const {gallery} = app.platform;
  const {requestTrash} = gallery;
  const spy = jest
    .spyOn(gallery, 'requestTrash')
    .mockImplementationOnce(requestTrash)
    .mockResolvedValueOnce('cancelled');

  const result = await app.services.trash.trashItems(app.assetIds);

  expect(spy.mock.calls.map(([ids]) => ids.length)).toEqual([2000, 2000]);
  expect(result).toMatchObject({status: 'partial', skippedAssetIds: []});
  expect(app.controls.listTrashedAssetIds()).toHaveLength(2000);
  expect(await getFreedBytes(app)).toBe(2000 * 1000);
});

test('sends one request for a double tap, also when it is cancelled', async () => {
  const app = await createApp([MB]);
  app.controls.setDialogAnswer('trash', 'cancel');
  const {trashItems} = app.services.trash;
  await Promise.all([trashItems(app.assetIds), trashItems(app.assetIds)]);
  expect(app.controls.getDialogLog('trash')).toHaveLength(1);
});

test('skips an item that was removed in another app', async () => {
  const app = await createApp([MB, 2 * MB]);
  app.controls.removeAssets([app.assetIds[0]]);
  expect(await app.services.trash.trashItems(app.assetIds)).toMatchObject({
    bytes: 2 * MB,
    skippedAssetIds: [app.assetIds[0]],
  });
});

test('skips an item that was edited in another app', async () => {
  const app = await createApp([MB]);
  app.controls.updateAsset(app.assetIds[0], {bytes: 2 * MB});
  await app.services.trash.trashItems(app.assetIds);
  expect(app.controls.listTrashedAssetIds()).toEqual([]);
});

test('completes an action whose dialog was confirmed while the app was killed', async () => {
  const app = await createApp([MB]);
  await killDuringTrashDialog(app, app.assetIds, 'confirm');
  await app.restart();
  await app.services.trash.start();
  expect(await listActions(app, 'done')).toHaveLength(1);
  expect(await getFreedBytes(app)).toBe(MB);
});

test('cancels an action whose dialog was dismissed while the app was killed', async () => {
  const app = await createApp([MB]);
  await killDuringTrashDialog(app, app.assetIds, 'cancel');
  await app.restart();
  await app.services.trash.start();
  expect(await listActions(app, 'cancelled')).toHaveLength(1);
  expect(await getFreedBytes(app)).toBe(0);
});

test('leaves an action pending during a background launch', async () => {
  const app = await createApp([MB]);
  await killDuringTrashDialog(app, app.assetIds, 'cancel');
  await app.restart({lifecycleState: 'background'});
  await app.services.trash.start();
  expect(await listActions(app, 'pending')).toHaveLength(1);
});

test('does not take missing access as proof that a pending action completed', async () => {
  const app = await createApp([MB]);
  await killDuringTrashDialog(app, app.assetIds, 'cancel');
  app.controls.update({libraryAccess: 'partial'});
  await app.restart();
  await app.services.trash.start();
  expect(await listActions(app, 'pending')).toHaveLength(1);
});
