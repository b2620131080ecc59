import {range} from 'es-toolkit';
import {
  DECODE_TIMEOUT,
  DECODE_TIMEOUT_MS,
} from '../../../src/services/library/readPixels';
import {
  MAX_ATTEMPT_COUNT,
  SCAN_CONCURRENCY,
} from '../../../src/services/scan/createPhotoScanner';
import {ErrorCode} from '../../../src/utils/errors';
import {createTestServices} from '../../support/createTestServices';
import {createPhoto, PHOTOS} from '../../support/images';
import {
  createDistinctFiles,
  createFlatImage,
  createScannedApp,
  describeFiles,
  readGroups,
  START_TIME,
} from '../../support/scanFixtures';

const createPendingPromise = () => new Promise(() => {});

async function createUnscannedApp(photoCount, options) {
  return createTestServices({
    assets: describeFiles(await createDistinctFiles(photoCount)),
    ...options,
  });
}

/** Awaits `onDecode(assetId)` before each decode. */
function interceptDecodes({gallery}, onDecode) {
  const {readPixels} = gallery;
  return jest
    .spyOn(gallery, 'readPixels')
    .mockImplementation(async (assetId, options) => {
      await onDecode(assetId);
      return readPixels(assetId, options);
    });
}

function waitForPhase({events}, expectedPhase) {
  return new Promise(resolve =>
    events.on(
      'scanStatusChanged',
      ({phase}) => phase === expectedPhase && resolve(),
    ),
  );
}

async function listFailedAssetIds({scan}) {
  return (await scan.listFailedItems()).map(item => item.assetId).sort();
}

afterEach(() => jest.useRealTimers());

test('decodes each distinct photo once and no video', async () => {
  const {services, platform, controls} = await createUnscannedApp(6);
  controls.addAssets([{type: 'video'}]);
  const readPixels = jest.spyOn(platform.gallery, 'readPixels');

  await services.scan.runScan();

  expect(readPixels).toHaveBeenCalledTimes(6);
  expect(services.scan.getStatus()).toEqual({
    phase: 'done',
    scannedCount: 7,
    totalCount: 7,
    failedCount: 0,
    errorCode: null,
  });
});

test('decodes nothing at a launch with an unchanged library', async () => {
  const app = await createScannedApp({
    'a.jpg': await createPhoto(PHOTOS.deer),
    'b.jpg': await createPhoto(PHOTOS.deer, {width: 400}),
    'empty.jpg': Buffer.alloc(0),
  });
  const {services, platform} = await app.restart();
  const readPixels = jest.spyOn(platform.gallery, 'readPixels');

  await services.scan.start();
  await services.scan.runScan();

  expect(readPixels).not.toHaveBeenCalled();
});

test('limits the number of concurrent decodes', async () => {
  const {services, platform} = await createUnscannedApp(12);
  const {readPixels} = platform.gallery;
  const activeCounts = [];
  let activeCount = 0;
  jest.spyOn(platform.gallery, 'readPixels').mockImplementation((...args) => {
    activeCounts.push(++activeCount);
    return readPixels(...args).finally(() => activeCount--);
  });

  await services.scan.runScan();

  expect(Math.max(...activeCounts)).toBeLessThanOrEqual(SCAN_CONCURRENCY);
});

test('publishes the first groups before the listing ends', async () => {
  const data = await createPhoto(PHOTOS.deer);
  const videos = range(600).map(index => ({
    type: 'video',
    takenAt: START_TIME - 1000 - index,
  }));
  const {services, platform} = await createTestServices({
    assets: [...describeFiles({'a.jpg': data, 'b.jpg': data}), ...videos],
  });
  const {listAssets} = platform.gallery;
  jest
    .spyOn(platform.gallery, 'listAssets')
    .mockImplementationOnce(listAssets)
    .mockImplementationOnce(createPendingPromise);

  services.scan.runScan();
  await new Promise(resolve => services.events.on('groupsChanged', resolve));

  expect(await readGroups(services)).toMatchObject([
    {members: ['a.jpg', 'b.jpg']},
  ]);
  expect(services.scan.getStatus().phase).toBe('scanning');
});

test('fails only the empty, truncated and non-image files', async () => {
  const photo = await createPhoto(PHOTOS.deer);

  const {services} = await createScannedApp({
    'empty.jpg': Buffer.alloc(0),
    'truncated.jpg': photo.subarray(0, 300),
    'text.jpg': Buffer.from('not an image'),
    'misnamed.png': photo,
  });

  expect(await listFailedAssetIds(services)).toEqual([
    'empty.jpg',
    'text.jpg',
    'truncated.jpg',
  ]);
  expect(services.scan.getStatus()).toMatchObject({
    phase: 'done',
    scannedCount: 4,
    failedCount: 3,
  });
});

test.each([
  [1, 1],
  [20000, 30],
  [30, 20000],
])('measures an image of %d × %d pixels', async (width, height) => {
  const {services} = await createScannedApp({
    'a.jpg': await createFlatImage('#808080', {width, height}),
  });

  expect((await services.library.getItem('a.jpg')).brightness).toBeCloseTo(
    0.5,
    1,
  );
});

test('groups copies whose dimensions and dates are unknown', async () => {
  const unknownFields = {width: 0, height: 0, takenAt: 0};

  const {services} = await createScannedApp({
    'a.jpg': {data: await createPhoto(PHOTOS.deer), ...unknownFields},
    'b.jpg': {
      data: await createPhoto(PHOTOS.deer, {quality: 50}),
      ...unknownFields,
    },
  });

  expect(await readGroups(services)).toMatchObject([
    {keeper: 'a.jpg', members: ['a.jpg', 'b.jpg']},
  ]);
});

async function scanWithHungDecoder() {
  const app = await createUnscannedApp(1);
  jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick', 'performance']});
  const decodeStart = new Promise(resolve =>
    interceptDecodes(app.platform, () => {
      resolve();
      return createPendingPromise();
    }),
  );
  const scan = app.services.scan.runScan();
  await decodeStart;
  jest.advanceTimersByTime(DECODE_TIMEOUT_MS);
  await scan;
  jest.useRealTimers();
  return app;
}

test('fails a photo whose decoder never returns and finishes', async () => {
  const {services} = await scanWithHungDecoder();

  expect(await services.scan.listFailedItems()).toMatchObject([
    {scanErrorCode: DECODE_TIMEOUT},
  ]);
  expect(services.scan.getStatus().phase).toBe('done');
});

test('retries a timed-out photo at the next launch', async () => {
  const {services} = await (
    await scanWithHungDecoder()
  ).restart({isStarted: true});

  await services.scan.runScan();

  expect(services.scan.getStatus()).toMatchObject({
    scannedCount: 1,
    failedCount: 0,
  });
});

test('gives up on a file that crashes the process and scans all others', async () => {
  const app = await createUnscannedApp(8);
  jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick', 'performance']});
  for (let launchIndex = 0; launchIndex < MAX_ATTEMPT_COUNT; launchIndex++) {
    await new Promise(resolve => {
      interceptDecodes(
        app.platform,
        assetId => assetId === '6.jpg' && app.kill().then(resolve),
      );
      app.services.scan.runScan();
    });
    await app.restart();
  }

  await app.services.scan.runScan();

  expect(await listFailedAssetIds(app.services)).toEqual(['6.jpg']);
});

test('applies additions, edits and removals that happen during a scan', async () => {
  const {services, platform, controls} = await createUnscannedApp(8);
  const [added, edited] = await Promise.all([
    createPhoto(20),
    createPhoto(21, {brightness: 0.05}),
  ]);
  const onDecode = jest.fn().mockImplementationOnce(() => {
    controls.addAssets([{fileName: 'added.jpg', data: added}]);
    controls.updateAsset('7.jpg', {data: edited});
    controls.removeAssets(['0.jpg']);
  });
  interceptDecodes(platform, onDecode);
  const scanEnd = waitForPhase(services, 'done');

  await services.scan.start();
  await scanEnd;

  const items = await services.library.getItems([
    '0.jpg',
    '7.jpg',
    'added.jpg',
  ]);
  expect(items).toMatchObject([
    {assetId: '7.jpg', scanState: 'done'},
    {assetId: 'added.jpg', scanState: 'done'},
  ]);
  expect(items[0].brightness).toBeLessThan(0.1);
});

test.each([
  [
    ErrorCode.ACCESS_DENIED,
    {libraryAccess: 'partial'},
    {libraryAccess: 'granted'},
  ],
  [ErrorCode.DISK_FULL, {freeBytes: 0}, {freeBytes: 1e9}],
])(
  'reports %s during a scan and completes once it is resolved',
  async (errorCode, fault, remedy) => {
    const {services, platform, controls} = await createUnscannedApp(8);
    interceptDecodes(
      platform,
      jest.fn().mockImplementationOnce(() => controls.update(fault)),
    );

    await services.scan.runScan();
    expect(services.scan.getStatus()).toMatchObject({
      phase: 'failed',
      errorCode,
    });

    controls.update(remedy);
    await services.scan.runScan();
    expect(services.scan.getStatus()).toMatchObject({
      phase: 'done',
      scannedCount: 8,
      failedCount: 0,
    });
  },
);

test('scans when access is granted in system settings', async () => {
  const {services, controls} = await createUnscannedApp(2, {
    libraryAccess: 'denied',
    isStarted: true,
  });
  const scanEnd = waitForPhase(services, 'done');

  controls.updateInBackground({libraryAccess: 'granted'});
  await scanEnd;

  expect(services.scan.getStatus().scannedCount).toBe(2);
});

test('leaves the remaining photos pending when it is stopped', async () => {
  const {services, platform} = await createUnscannedApp(12);
  interceptDecodes(
    platform,
    jest.fn().mockImplementationOnce(() => void services.scan.stop()),
  );

  await services.scan.runScan();

  expect(services.scan.getStatus().phase).toBe('idle');
  expect(services.scan.getStatus().scannedCount).toBeLessThanOrEqual(
    SCAN_CONCURRENCY,
  );
});
