import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderApp} from '../../support/renderApp';
import {createNoisePhoto} from '../../support/vaultFixtures';
import {openTab, pressButton, renderVault} from '../../support/vaultScreens';

const invalidateKey = ({controls}) => controls.update({isKeyInvalidated: true});

async function submitRecoveryCode(recoveryCode) {
  fireEvent.changeText(
    await screen.findByLabelText('Recovery code'),
    recoveryCode,
  );
  await pressButton('Unlock');
}

test('offers Pro to a free user', async () => {
  await renderApp();

  await openTab('Vault');

  expect(
    await screen.findByRole('button', {name: 'Get Rollsift Pro'}),
  ).toBeOnTheScreen();
});

test('offers set-up once the user has added a screen lock', async () => {
  const app = await renderApp({isPro: true, hasScreenLock: false});
  await openTab('Vault');
  await screen.findByText('Set a screen lock first');

  await act(async () => app.controls.updateInBackground({hasScreenLock: true}));

  expect(await screen.findByText('Set up your vault')).toBeOnTheScreen();
});

test('disables creation until the recovery code is confirmed as saved', async () => {
  await renderApp({isPro: true});
  await openTab('Vault');

  await pressButton('Continue');

  expect(
    await screen.findByRole('button', {name: 'Create vault'}),
  ).toBeDisabled();
});

test('explains a failed authentication without prompting again', async () => {
  const app = await renderVault({
    prepare: ({controls}) => controls.setDialogAnswer('biometric', 'fail'),
  });

  await screen.findByText('Your phone couldn’t confirm that it’s you.');

  expect(
    app.controls.getDialogLog('biometric').map(dialog => dialog.answer),
  ).toEqual(['confirm', 'fail']);
});

test('hides the items when the app goes to the background', async () => {
  const app = await renderVault({
    assets: [await createNoisePhoto()],
    isMoved: true,
  });
  await screen.findByRole('button', {name: /^Photo from/});

  await act(async () => app.controls.update({lifecycleState: 'background'}));

  expect(screen.queryByRole('button', {name: /^Photo from/})).toBeNull();
});

test('locks when the user changes tabs', async () => {
  const app = await renderVault();
  await screen.findByText('Your vault is empty');

  await openTab('Settings');

  await waitFor(() =>
    expect(app.services.vault.getStatus().phase).toBe('locked'),
  );
});

test('opens with the recovery code after the key is invalidated', async () => {
  const app = await renderVault({prepare: invalidateKey});

  await submitRecoveryCode(app.recoveryCode);

  expect(await screen.findByText('Your vault is empty')).toBeOnTheScreen();
});

test('reports a wrong recovery code', async () => {
  await renderVault({prepare: invalidateKey});

  await submitRecoveryCode('AAAA-BBBB');

  expect(await screen.findByText(/^That code doesn’t match/)).toBeOnTheScreen();
});
