import {fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import {createTextImage} from '../../support/images';
import {
  createNoisePhoto,
  findFilesContaining,
  listVaultItems,
} from '../../support/vaultFixtures';
import {pressButton, renderVault} from '../../support/vaultScreens';

const PASSWORD = 'quartz2468';
const REASON = 'Shows a Wi-Fi password';

async function indexGallery({services}) {
  await services.scan.runScan();
  await services.indexing.runIndexing();
}

async function renderSweep(options) {
  const app = await renderVault({
    packs: ['search', 'ocr'],
    prepare: indexGallery,
    ...options,
  });
  await pressButton(/Sensitive sweep/);
  return app;
}

async function renderSweepWithFlag() {
  const data = await createTextImage([
    'Guest Wi-Fi',
    'Network: Sample Cafe',
    `Password: ${PASSWORD}`,
  ]);
  const app = await renderSweep({assets: [{data, fileName: 'wifi.png'}]});
  await screen.findByText(REASON);
  return app;
}

const listBlurRadii = () =>
  screen
    .UNSAFE_getAllByType(Image)
    .filter(image => image.props.source.uri?.includes('wifi'))
    .map(image => image.props.blurRadius ?? 0);

test('blurs a flagged photo until it is tapped', async () => {
  await renderSweepWithFlag();
  expect(listBlurRadii()).not.toContain(0);

  await pressButton('Show photo');

  expect(listBlurRadii()).toContain(0);
});

test('removes a photo that is marked as not sensitive', async () => {
  await renderSweepWithFlag();
  fireEvent.press(screen.getByText(REASON));

  await pressButton('Not sensitive');

  expect(await screen.findByText('Nothing sensitive found')).toBeOnTheScreen();
});

test('moves a flagged photo to the vault and erases its recognised text', async () => {
  const app = await renderSweepWithFlag();
  expect(findFilesContaining(app, PASSWORD)).not.toEqual([]);
  await pressButton('Select all');

  await pressButton(/^Move 1 to vault/);

  await screen.findByText('1 item moved to your vault');
  expect(listVaultItems(app)).toMatchObject([{sensitiveType: 'password'}]);
  expect(findFilesContaining(app, PASSWORD)).toEqual([]);
});

test('does not claim that nothing was found while photos are unread', async () => {
  await renderSweep({assets: [await createNoisePhoto()], isCharging: false});

  expect(
    await screen.findByText('Still checking your photos'),
  ).toBeOnTheScreen();
});

test('offers the download when the models are missing', async () => {
  await renderSweep({packs: []});

  expect(
    await screen.findByRole('button', {name: /^Download/}),
  ).toBeOnTheScreen();
});
