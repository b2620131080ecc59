import {
  DECODE_TIMEOUT,
  DECODE_TIMEOUT_MS,
} from '../../../src/services/library/readPixels';
import {MAX_ATTEMPT_COUNT} from '../../../src/services/scan/createPhotoScanner';
import {ErrorCode} from '../../../src/utils/errors';
import {createPhoto, PHOTOS} from '../../support/images';
import {
  createFlatImage,
  createPendingPromise,
  createScannedApp,
  createUnscannedApp,
  freezeTimeouts,
  interceptDecodes,
  readGroups,
  waitForPhase,
} from '../../support/scanFixtures';

async function listFailedAssetIds({scan}) {
  return (await scan.listFailedItems()).map(item => item.assetId).sort();
}

afterEach(() => jest.useRealTimers());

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
  freezeTimeouts();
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
  freezeTimeouts();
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

test('finishes when two videos of equal size cannot be read', async () => {
  const video = {type: 'video', bytes: 1000, durationMs: 1000};

  const {services} = await createScannedApp({'a.mp4': video, 'b.mp4': video});

  expect(services.scan.getStatus().phase).toBe('done');
  expect(await readGroups(services)).toEqual([]);
});
