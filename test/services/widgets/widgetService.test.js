import fs from 'node:fs';
import {getAnniversaryRanges} from '../../../src/services/widgets/getAnniversaryRanges';
import {createTestServices} from '../../support/createTestServices';
import {createTextImage} from '../../support/images';
import {createNamedAssets, scanAndIndex} from '../../support/indexedGallery';

const TODAY = new Date(2027, 0, 10, 12).getTime();
const THREE_YEARS_AGO = new Date(2024, 0, 10, 23, 30).getTime();

async function createApp({asset, ...options} = {}) {
  const assets = await createNamedAssets(['deer'], {
    deer: {takenAt: THREE_YEARS_AGO, ...asset},
  });
  const app = await createTestServices({
    time: TODAY,
    packs: ['ocr'],
    assets,
    ...options,
  });
  await scanAndIndex(app);
  return app;
}

async function publishSnapshot({services, controls}) {
  await services.widgets.refreshWidgets();
  return controls.getState().widgetSnapshot;
}

const listMemories = async app => (await publishSnapshot(app)).memories.days;
const isAnniversary = (date, takenAt) =>
  getAnniversaryRanges(date).some(
    ([start, end]) => takenAt >= start && takenAt < end,
  );

test('publishes the reclaimable size', async () => {
  const app = await createApp({
    assets: [{fileName: 'concert.mp4', type: 'video', bytes: 300e6}],
  });
  expect((await publishSnapshot(app)).space.value).toBe('300\u00a0MB');
});

test('invites the user to scan before the first scan', async () => {
  expect(
    (await publishSnapshot(await createTestServices())).space.caption,
  ).toBe('Open Rollsift to scan');
});

test('shows a free user a photo from the same date in an earlier year', async () => {
  expect(await listMemories(await createApp())).toMatchObject([
    {
      date: '2027-01-10',
      caption: '3 years ago',
      url: 'rollsift://photo/deer.jpg',
    },
  ]);
});

test('shows no photo before it is scored for sensitivity', async () => {
  expect(await listMemories(await createApp({isCharging: false}))).toEqual([]);
});

test('shows no screenshot', async () => {
  expect(
    await listMemories(await createApp({asset: {isScreenshot: true}})),
  ).toEqual([]);
});

test('shows no sensitive photo', async () => {
  const data = await createTextImage([
    'Wi-Fi network: Home',
    'Password: h7Kq92xLm4',
  ]);
  expect(await listMemories(await createApp({asset: {data}}))).toEqual([]);
});

test('deletes the thumbnail of a trashed photo', async () => {
  const app = await createApp();
  await publishSnapshot(app);
  await app.services.trash.trashItems(['deer.jpg']);
  await publishSnapshot(app);
  expect(fs.readdirSync(app.platform.widgets.directory)).toEqual([]);
});

test('assigns 29 February to 28 February in a common year', () => {
  expect(isAnniversary(new Date(2027, 1, 28), new Date(2024, 1, 29, 12))).toBe(
    true,
  );
});

test('keeps 29 February on its own date in a leap year', () => {
  const takenAt = new Date(2024, 1, 29, 12);
  expect(
    [28, 29].map(day => isAnniversary(new Date(2028, 1, day), takenAt)),
  ).toEqual([false, true]);
});

test('does not assign 1 March of a common year to 29 February', () => {
  expect(isAnniversary(new Date(2028, 1, 29), new Date(2025, 2, 1, 12))).toBe(
    false,
  );
});
