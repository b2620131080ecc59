import {act, screen} from '@testing-library/react-native';
import {
  createCopies,
  createScreenshots,
  MB,
  spendQuota,
} from '../../support/cleanupFixtures';
import {pressButton} from '../../support/cleanScreens';
import {renderApp} from '../../support/renderApp';

test('updates the total after an item is removed in another app', async () => {
  const app = await renderApp({assets: createScreenshots([10 * MB, 20 * MB])});
  await screen.findAllByText('30 MB');
  await act(async () => app.controls.removeAssets([app.assetIds[0]]));
  await screen.findAllByText('20 MB');
  expect(screen.getByTestId('reclaim-bytes')).toHaveTextContent('20 MB');
});

test('says that there is nothing to clean in a tidy gallery', async () => {
  await renderApp({assets: await createCopies(1)});
  expect(await screen.findByText('Nothing to clean here.')).toBeOnTheScreen();
});

test('says that an empty library has no photos', async () => {
  await renderApp();
  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
});

test('says that Bursts is waiting for the search models', async () => {
  await renderApp({assets: await createCopies(1)});
  expect(
    await screen.findByText('Download the search models to find more bursts.'),
  ).toBeOnTheScreen();
});

test('says when the free quota is spent', async () => {
  await renderApp({
    assets: createScreenshots([MB]),
    prepare: app => spendQuota(app, 500 * MB),
  });
  expect(await screen.findByText('Free limit reached')).toBeOnTheScreen();
});

test('restores an action from Recently trashed on Android', async () => {
  const {controls} = await renderApp({prepare: app => spendQuota(app, MB)});
  await pressButton('Recently trashed');
  await pressButton('Restore');
  await screen.findByText('Restored');
  expect(controls.listTrashedAssetIds()).toEqual([]);
});

test('gives directions to Recently Deleted instead of restoring on iOS', async () => {
  await renderApp({os: 'ios', prepare: app => spendQuota(app, MB)});
  await pressButton('Recently trashed');
  await screen.findByText(/go to Recently Deleted/);
  expect(screen.queryByRole('button', {name: 'Restore'})).toBeNull();
});
