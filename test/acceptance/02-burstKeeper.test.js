import {screen} from '@testing-library/react-native';
import {createBurst} from '../support/cleanupFixtures';
import {
  confirmTrashSheet,
  openCategory,
  pressButton,
} from '../support/cleanScreens';

test.each([
  ['with a system burst id', {burstId: 'burst-1'}],
  ['without a system burst id', {}],
])('only the sharpest of three burst shots remains, %s', async (_, fields) => {
  const {controls} = await openCategory('Bursts', {
    assets: await createBurst(fields),
  });
  await screen.findByText('Sharpest');

  await pressButton(/^Trash 2 look-alikes/);
  await confirmTrashSheet();

  await screen.findByText(/^2 items moved to the Trash/);
  expect(controls.listTrashedAssetIds().sort()).toEqual([
    'soft.jpg',
    'softer.jpg',
  ]);
  expect(controls.listAssetIds()).toEqual(['sharp.jpg']);
});
