import {screen, waitFor} from '@testing-library/react-native';
import {createPhotoUrl} from '../../../src/utils/deepLinks';
import {createTextImage} from '../../support/images';
import {createNamedAssets, scanAndIndex} from '../../support/indexedGallery';
import {renderApp} from '../../support/renderApp';
import {pressButton} from '../../support/screenActions';

async function openDeerFromLink({asset, ...options} = {}) {
  return renderApp({
    assets: await createNamedAssets(['deer'], {deer: asset}),
    initialUrl: createPhotoUrl('deer.jpg'),
    prepare: scanAndIndex,
    ...options,
  });
}

test('opens from a link at a cold start', async () => {
  await openDeerFromLink();
  expect(
    await screen.findByRole('heading', {name: 'Jun 15, 2023'}),
  ).toBeOnTheScreen();
});

test('explains a link to a photo that is gone', async () => {
  await openDeerFromLink({assets: []});
  expect(
    await screen.findByText('This item is no longer in your gallery.'),
  ).toBeOnTheScreen();
});

test('shows a southern and western location', async () => {
  await openDeerFromLink({asset: {location: {lat: -33.45, lon: -70.66}}});
  await pressButton('Details');
  expect(await screen.findByText('33.45° S · 70.66° W')).toBeOnTheScreen();
});

test('copies the recognised text', async () => {
  const {controls} = await openDeerFromLink({
    packs: ['ocr'],
    asset: {data: await createTextImage(['Gate 14'])},
  });
  await pressButton('Details');
  await pressButton('Copy');
  await waitFor(() =>
    expect(controls.getState().clipboardText).toBe('Gate 14'),
  );
});

test('opens the system share sheet', async () => {
  const {controls} = await openDeerFromLink();
  await pressButton('Share');
  await waitFor(() => expect(controls.getDialogLog('share')).toHaveLength(1));
});

test('opens the Paywall when a free user asks for similar photos', async () => {
  await openDeerFromLink();
  await pressButton('Find similar');
  expect(
    await screen.findByRole('button', {name: /^Subscribe/}),
  ).toBeOnTheScreen();
});
