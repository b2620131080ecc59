import {range} from 'es-toolkit';
import {SCAN_CONCURRENCY} from '../../../src/services/scan/createPhotoScanner';
import {MAX_LISTING_AGE_MS} from '../../../src/services/scan/createScanService';
import {createTestServices} from '../../support/createTestServices';
import {createPhoto, PHOTOS} from '../../support/images';
import {
  createPendingPromise,
  createScannedApp,
  createUnscannedApp,
  describeFiles,
  interceptDecodes,
  readGroups,
  START_TIME,
  waitForPhase,
} from '../../support/scanFixtures';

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

async function createStartedApp() {
  const app = await createUnscannedApp(2, {isStarted: true});
  await app.services.scan.runScan();
  return app;
}

test('does not list the gallery on a return to the foreground after a recent listing', async () => {
  const {services, controls} = await createStartedApp();

  controls.updateInBackground();

  expect(services.scan.getStatus().phase).toBe('done');
});

test('lists the gallery on a return to the foreground after MAX_LISTING_AGE_MS', async () => {
  const {services, controls} = await createStartedApp();
  controls.advanceTime(MAX_LISTING_AGE_MS);

  controls.updateInBackground();

  expect(services.scan.getStatus().phase).toBe('listing');
});

test('repeats a failed scan on a return to the foreground', async () => {
  const {services, platform, controls} = await createStartedApp();
  jest
    .spyOn(platform.gallery, 'listAssets')
    .mockRejectedValueOnce(new Error('cursor window is full'));
  await services.scan.runScan();

  controls.updateInBackground();

  expect(services.scan.getStatus().phase).toBe('listing');
});
