import {screen} from '@testing-library/react-native';
import {createScreenshots, MB} from '../support/cleanupFixtures';
import {
  confirmTrashSheet,
  openCategory,
  pressButton,
  requestTrashOfAll,
} from '../support/cleanScreens';

test('cancelling the system dialog moves nothing and leaves the quota unchanged', async () => {
  const {controls} = await openCategory('Old screenshots', {
    assets: createScreenshots([10 * MB, 20 * MB]),
  });
  controls.setDialogAnswer('trash', 'cancel');

  await requestTrashOfAll();
  await confirmTrashSheet();

  await screen.findByText('Nothing was moved.');
  expect(controls.getDialogLog('trash')).toHaveLength(1);
  expect(controls.listTrashedAssetIds()).toEqual([]);
  await pressButton('Back');
  expect(await screen.findByText('0 MB of 500 MB used')).toBeOnTheScreen();
});
