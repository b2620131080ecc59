import {screen} from '@testing-library/react-native';
import {createNamedAssets, scanAndIndex} from '../support/indexedGallery';
import {renderApp} from '../support/renderApp';
import {openTab, pressButton, searchFor} from '../support/screenActions';

test('keeps a paid feature unlocked after an offline relaunch', async () => {
  const app = await renderApp({
    packs: ['search'],
    assets: await createNamedAssets(['bird']),
    prepare: scanAndIndex,
  });
  await openTab('Settings');
  await pressButton('Get Rollsift Pro');
  await pressButton('Subscribe · $17.99 a year');
  await screen.findByText('Welcome to Pro');

  app.controls.update({isOnline: false});
  await app.relaunch();
  await searchFor('bird');
  await pressButton(/^Photo from/);
  await pressButton('Find similar');
  expect(await screen.findByText('Similar photos')).toBeOnTheScreen();
});
