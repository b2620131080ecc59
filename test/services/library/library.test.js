import {range} from 'es-toolkit';
import {createError, ErrorCode} from '../../../src/utils/errors';
import {createTestServices} from '../../support/createTestServices';
import {createPhoto, PHOTOS} from '../../support/images';
import {createScannedApp, START_TIME} from '../../support/scanFixtures';

const ASSET_COUNT = 1200;

async function createListedApp() {
  const app = await createTestServices({
    assets: range(ASSET_COUNT).map(index => ({
      fileName: `${index}.jpg`,
      takenAt: START_TIME - index * 1000,
    })),
  });
  await app.services.library.syncLibrary();
  return app;
}

function interceptSecondPage({gallery}, listSecondPage) {
  const {listAssets} = gallery;
  jest
    .spyOn(gallery, 'listAssets')
    .mockImplementationOnce(listAssets)
    .mockImplementationOnce(options =>
      listSecondPage(() => listAssets(options)),
    );
}

test('lists every page, newest first', async () => {
  const {services} = await createListedApp();

  const items = await services.library.listItems({
    limit: 2,
    offset: ASSET_COUNT - 2,
  });

  expect(items.map(item => item.assetId)).toEqual(['1198.jpg', '1199.jpg']);
});

test('writes nothing when the gallery is unchanged', async () => {
  const {services} = await createListedApp();
  const executeBatch = jest.spyOn(services.database, 'executeBatch');

  await services.library.syncLibrary();

  expect(executeBatch).not.toHaveBeenCalled();
});

test('removes the item of an asset that another app deleted', async () => {
  const {services, controls} = await createListedApp();
  controls.removeAssets(['700.jpg']);

  await services.library.syncLibrary();

  expect(await services.library.getItem('700.jpg')).toBeNull();
  expect(await services.library.countItems()).toBe(ASSET_COUNT - 1);
});

test('keeps every item when the listing fails halfway', async () => {
  const {services, platform} = await createListedApp();
  interceptSecondPage(platform, () =>
    Promise.reject(new Error('cursor window is full')),
  );

  await expect(services.library.syncLibrary()).rejects.toThrow(
    'cursor window is full',
  );

  expect(await services.library.countItems()).toBe(ASSET_COUNT);
});

test('keeps every item when the listing ends early', async () => {
  const {services, platform} = await createListedApp();
  interceptSecondPage(platform, async () => ({assets: [], nextCursor: null}));

  await services.library.syncLibrary();

  expect(await services.library.countItems()).toBe(ASSET_COUNT);
});

test('keeps an item that a shifted page skips', async () => {
  const {services, platform, controls} = await createListedApp();
  interceptSecondPage(platform, listPage => {
    controls.removeAssets(['0.jpg']);
    return listPage();
  });

  await services.library.syncLibrary();

  expect(await services.library.getItem('500.jpg')).not.toBeNull();
});

test.each(['denied', 'partial'])(
  'keeps every item when access becomes %s during the listing',
  async libraryAccess => {
    const {services, platform, controls} = await createListedApp();
    interceptSecondPage(platform, listPage => {
      controls.update({libraryAccess});
      return listPage();
    });

    await expect(services.library.syncLibrary()).rejects.toMatchObject({
      code: ErrorCode.ACCESS_DENIED,
    });

    expect(await services.library.countItems()).toBe(ASSET_COUNT);
  },
);

test('keeps an item when reading it again fails', async () => {
  const {services, platform} = await createListedApp();
  jest
    .spyOn(platform.gallery, 'getAssets')
    .mockRejectedValue(createError(ErrorCode.ACCESS_DENIED, 'revoked'));

  await expect(services.library.refreshItems(['1.jpg'])).rejects.toThrow(
    'revoked',
  );

  expect(await services.library.getItem('1.jpg')).not.toBeNull();
});

test('keeps the row and its measurements when a favourite toggle changes modifiedAt', async () => {
  const {services, controls} = await createScannedApp({
    'a.jpg': await createPhoto(PHOTOS.deer),
  });
  const {mediaId, sharpness} = await services.library.getItem('a.jpg');
  controls.updateAsset('a.jpg', {
    isFavorite: true,
    modifiedAt: START_TIME + 5000,
  });

  const [item] = await services.library.refreshItems(['a.jpg']);

  expect(item).toMatchObject({mediaId, sharpness, isFavorite: true});
});

test('replaces the row of an edited photo', async () => {
  const {services, controls} = await createScannedApp({
    'a.jpg': await createPhoto(PHOTOS.deer),
  });
  const {mediaId} = await services.library.getItem('a.jpg');
  controls.updateAsset('a.jpg', {
    data: await createPhoto(PHOTOS.deer, {brightness: 0.5}),
  });

  const [item] = await services.library.refreshItems(['a.jpg']);

  expect(item.mediaId).not.toBe(mediaId);
  expect(item.sharpness).toBeNull();
});

test('detects an edit that keeps the size and arrives together with a favourite toggle', async () => {
  const {services, controls} = await createScannedApp({
    'a.jpg': {data: await createPhoto(PHOTOS.deer), bytes: 1000},
  });
  const {mediaId} = await services.library.getItem('a.jpg');
  controls.updateAsset('a.jpg', {
    data: await createPhoto(PHOTOS.deer, {brightness: 0.5}),
    isFavorite: true,
  });

  const [item] = await services.library.refreshItems(['a.jpg']);

  expect(item.mediaId).not.toBe(mediaId);
});

test('keeps the row when iCloud evicts the original', async () => {
  const {services, controls} = await createScannedApp(
    {'a.jpg': await createPhoto(PHOTOS.deer)},
    {os: 'ios'},
  );
  const {mediaId} = await services.library.getItem('a.jpg');
  controls.updateAsset('a.jpg', {isCloudOnly: true, bytes: 0});

  const [item] = await services.library.refreshItems(['a.jpg']);

  expect(item).toMatchObject({mediaId, isCloudOnly: true});
});

test('dates an asset without a capture time by its modification time', async () => {
  const {services} = await createTestServices({
    assets: [{fileName: 'a.jpg', takenAt: 0, modifiedAt: START_TIME}],
  });

  const [item] = await services.library.refreshItems(['a.jpg']);

  expect(item.takenAt).toBe(START_TIME);
});
