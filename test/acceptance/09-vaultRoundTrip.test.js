import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {createNoisePhoto} from '../support/vaultFixtures';
import {
  openTab,
  pressButton,
  readDisplayedPhoto,
} from '../support/vaultScreens';

test('a photo moved to the vault opens after a kill and a biometric prompt, and its original is in the Trash', async () => {
  const photo = await createNoisePhoto({side: 640});
  const app = await renderApp({
    isPro: true,
    assets: [photo],
    prepare: ({services}) => services.library.syncLibrary(),
  });
  await openTab('Vault');
  await pressButton('Continue');
  fireEvent.press(await screen.findByText('I’ve saved it somewhere safe'));
  await pressButton('Create vault');
  await pressButton('Add photos and videos');
  fireEvent.press(await screen.findByRole('checkbox', {name: /^Photo from/}));
  await pressButton(/^Move 1 to vault/);
  await screen.findByText('1 item moved to your vault');

  app.controls.setDialogAnswer('biometric', null);
  await app.relaunch();
  await openTab('Vault');
  await screen.findByText('Your vault is locked');
  await act(() => app.controls.waitForDialog('biometric'));
  expect(screen.queryByRole('button', {name: /^Photo from/})).toBeNull();
  await act(async () => app.controls.answerDialog('confirm'));
  await pressButton(/^Photo from/);

  expect(await readDisplayedPhoto()).toEqual(photo.data);
  expect(app.controls.listTrashedAssetIds()).toEqual(app.assetIds);
});
