import {screen} from '@testing-library/react-native';
import {
  createScreenshots,
  getFreedBytes,
  MB,
  spendQuota,
} from '../support/cleanupFixtures';
import {
  confirmTrashSheet,
  openCategory,
  pressButton,
  requestTrashOfAll,
} from '../support/cleanScreens';

async function trashFiftyMegabytes() {
  const app = await openCategory('Old screenshots', {
    assets: createScreenshots(Array(5).fill(10 * MB)),
    prepare: preparedApp => spendQuota(preparedApp, 480 * MB),
  });
  await requestTrashOfAll();
  await confirmTrashSheet();
  await screen.findByText('Over the free limit');
  return app;
}

test('with 480 MB freed, only 20 MB of a 50 MB selection is moved', async () => {
  const app = await trashFiftyMegabytes();
  expect(app.controls.listAssetIds()).toHaveLength(3);
  expect(await getFreedBytes(app)).toBe(500 * MB);
});

test('the offer for the remainder opens the Paywall', async () => {
  await trashFiftyMegabytes();
  await pressButton('Get Rollsift Pro');
  expect(await screen.findByText('Restore purchases')).toBeOnTheScreen();
});
