import {startPhone} from './support/startPhone';

const createNode = (fields, image) => ({
  id: '7',
  type: 'image/jpeg',
  subTypes: [],
  timestamp: 1700000000.123,
  modificationTimestamp: 1700000100,
  durationMs: 0,
  isFavorite: false,
  ...fields,
  image: {
    uri: 'content://media/external/images/media/7',
    filename: 'IMG_1.jpg',
    fileSize: 1000,
    width: 40,
    height: 30,
    ...image,
  },
});

async function listAsset(os, node) {
  const {platform, nativeModules} = await startPhone({os});
  nativeModules.RNCCameraRoll.getPhotos.mockResolvedValue({
    edges: [{node}],
    page_info: {has_next_page: false},
  });
  const {assets} = await platform.gallery.listAssets({cursor: null, limit: 10});
  return assets[0];
}

test('converts timestamps from seconds to milliseconds', async () => {
  expect(await listAsset('android', createNode())).toMatchObject({
    takenAt: 1700000000123,
    modifiedAt: 1700000100000,
  });
});

test.each([
  ['Pictures/Screenshots/', 'a.png', true],
  ['Download/', 'Screenshot_1.png', true],
  ['DCIM/Camera/', 'IMG_1.jpg', false],
])(
  'derives isScreenshot from the Android path %s%s',
  async (relativePath, filename, isScreenshot) => {
    const asset = await listAsset(
      'android',
      createNode({relativePath}, {filename}),
    );

    expect(asset.isScreenshot).toBe(isScreenshot);
  },
);

test.each([
  ['00002IMG_00002_BURST20240131120000123.jpg', '20240131120000123'],
  ['IMG_20240131_120000_BURST002.jpg', '20240131_120000'],
  ['IMG_20240131_120000.jpg', null],
])('derives burstId from the Android name %s', async (filename, burstId) => {
  const asset = await listAsset('android', createNode({}, {filename}));

  expect(asset.burstId).toBe(burstId);
});

test('reports unknown dimensions as 0', async () => {
  const asset = await listAsset(
    'android',
    createNode({}, {width: -1, height: -1}),
  );

  expect(asset).toMatchObject({width: 0, height: 0});
});

test('marks the representative of an iOS burst as not deletable', async () => {
  const node = createNode({
    type: 'image',
    canDelete: true,
    representsBurst: true,
  });

  expect((await listAsset('ios', node)).isDeletable).toBe(false);
});

test('rejects a listing without full access instead of returning a subset', async () => {
  const {platform} = await startPhone({os: 'android', permissionStatuses: {}});

  await expect(
    platform.gallery.listAssets({cursor: null, limit: 10}),
  ).rejects.toMatchObject({code: 'ACCESS_DENIED'});
});

test('registers no iOS change observer before access is granted', async () => {
  const {platform, nativeModules} = await startPhone({
    os: 'ios',
    permissionStatuses: {},
  });

  platform.gallery.subscribe(jest.fn());

  expect(
    nativeModules.RNCCameraRollPermission.addListener,
  ).not.toHaveBeenCalled();
});

test.each([
  ['android', 'MediaAccess.galleryChanged'],
  ['ios', 'onLibrarySelectionChange'],
])('reports a gallery change on %s', async (os, eventName) => {
  const {platform, emitEvent} = await startPhone({os});
  const listener = jest.fn();
  platform.gallery.subscribe(listener);
  await platform.gallery.listAssets({cursor: null, limit: 10});

  emitEvent(eventName);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('decodes base64 pixels', async () => {
  const {platform, nativeModules} = await startPhone({os: 'ios'});
  nativeModules.MediaAccess.readPixels.mockResolvedValue({
    width: 1,
    height: 1,
    base64: 'AQID/w==',
  });

  expect(
    await platform.gallery.readPixels('7', {width: 1, height: 1, fit: 'fill'}),
  ).toEqual({width: 1, height: 1, data: Uint8Array.of(1, 2, 3, 255)});
});

test('refuses to play a cloud-only video', async () => {
  const {platform, nativeModules} = await startPhone({os: 'ios'});
  nativeModules.RNCCameraRoll.getPhotos.mockResolvedValue({
    edges: [{node: createNode({type: 'video', isCloudOnly: true})}],
    page_info: {has_next_page: false},
  });

  await expect(platform.gallery.getPlaybackUri('7')).rejects.toMatchObject({
    code: 'ASSET_IN_CLOUD',
  });
});
