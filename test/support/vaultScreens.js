import fs from 'node:fs';
import {fireEvent, screen, within} from '@testing-library/react-native';
import {Image} from 'react-native';
import ZoomableImage from '../../src/components/ZoomableImage';
import {renderApp} from './renderApp';
import {setUpVault} from './vaultFixtures';

export const pressButton = async name =>
  fireEvent.press(await screen.findByRole('button', {name}));

export const openTab = async name =>
  fireEvent.press(await screen.findByRole('tab', {name}));

/** Opens the Vault tab of a Pro user who has a vault. `prepare(app)` runs while it is still unlocked. */
export async function renderVault({isMoved = false, prepare, ...options} = {}) {
  const app = await renderApp({
    isPro: true,
    ...options,
    async prepare(preparedApp) {
      preparedApp.recoveryCode = await setUpVault(preparedApp);
      if (isMoved) {
        await preparedApp.services.vault.moveAssets(preparedApp.assetIds);
      }
      await prepare?.(preparedApp);
      await preparedApp.services.vault.lock();
    },
  });
  await openTab('Vault');
  return app;
}

/** The content of the file that the viewer shows. Jest has no layout engine, so the layout is reported here. */
export async function readDisplayedPhoto() {
  const frame = await screen.findByRole('img', {name: /^Photo from/});
  const [container] = screen.UNSAFE_getByType(ZoomableImage).children;
  fireEvent(container, 'layout', {
    nativeEvent: {layout: {width: 390, height: 600}},
  });
  return fs.readFileSync(
    new URL(within(frame).UNSAFE_getByType(Image).props.source.uri),
  );
}
