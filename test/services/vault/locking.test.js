import {setTimeout} from 'node:timers/promises';
import {
  PROMPT_TIMEOUT_MS,
  RESUME_TIMEOUT_MS,
} from '../../../src/services/vault/createLockGuard';
import {
  createNoisePhoto,
  createVaultApp,
  listCacheFiles,
  listVaultItemIds,
  PROMPT,
  restartVault,
} from '../../support/vaultFixtures';

const getPhase = app => app.services.vault.getStatus().phase;

async function createVaultWithPlaintext() {
  const app = await createVaultApp({
    assets: [await createNoisePhoto()],
    isMoved: true,
  });
  const [itemId] = listVaultItemIds(app);
  await app.services.vault.getThumbnailUri(itemId);
  await app.services.vault.openItem(itemId);
  expect(listCacheFiles(app)).toHaveLength(2);
  return app;
}

async function openTrashDialog(options) {
  const app = await createVaultApp({
    assets: [await createNoisePhoto()],
    ...options,
  });
  app.controls.setDialogAnswer('trash', null);
  const move = app.services.vault.moveAssets(app.assetIds);
  await app.controls.waitForDialog('trash');
  return {app, move};
}

test.each(['android', 'ios'])('locks in the background on %s', async os => {
  const app = await createVaultApp({os});

  app.controls.update({lifecycleState: 'background'});

  expect(app.services.vault.getStatus()).toEqual({phase: 'locked', items: []});
});

test.each(['android', 'ios'])(
  'stays unlocked behind the trash dialog on %s',
  async os => {
    const {app, move} = await openTrashDialog({os});

    app.controls.answerDialog('confirm');
    await move;

    expect(getPhase(app)).toBe('unlocked');
  },
);

test('locks when an iOS user leaves from the trash dialog', async () => {
  const {app} = await openTrashDialog({os: 'ios'});

  app.controls.update({lifecycleState: 'background'});

  expect(getPhase(app)).toBe('locked');
});

test('locks but completes the move when the Android trash dialog outlasts PROMPT_TIMEOUT_MS', async () => {
  const {app, move} = await openTrashDialog();

  app.controls.advanceTime(PROMPT_TIMEOUT_MS);
  app.controls.answerDialog('confirm');

  expect(await move).toMatchObject({completedCount: 1});
  expect(getPhase(app)).toBe('locked');
});

test('locks when an Android dialog ends because the user left the app', async () => {
  const app = await createVaultApp({assets: [await createNoisePhoto()]});
  app.platform.gallery.requestTrash = async () => {
    app.controls.update({lifecycleState: 'background'});
    return 'cancelled';
  };
  await app.services.vault.moveAssets(app.assetIds);

  app.controls.advanceTime(RESUME_TIMEOUT_MS);
  app.controls.update({lifecycleState: 'active'});

  expect(getPhase(app)).toBe('locked');
});

test('unlocks however long the Android authentication prompt stays open', async () => {
  const app = await createVaultApp();
  await app.services.vault.lock();
  app.controls.setDialogAnswer('biometric', null);
  const unlocking = app.services.vault.unlock(PROMPT);
  await app.controls.waitForDialog('biometric');

  app.controls.advanceTime(10 * PROMPT_TIMEOUT_MS);
  app.controls.answerDialog('confirm');
  await unlocking;

  expect(getPhase(app)).toBe('unlocked');
});

test('discards an unlock that finishes after a lock', async () => {
  const app = await createVaultApp();
  await app.services.vault.lock();

  await Promise.all([
    app.services.vault.unlock(PROMPT),
    app.services.vault.lock(),
  ]);

  expect(getPhase(app)).toBe('locked');
});

test('locks and allows capture again when the last vault screen loses focus', async () => {
  const app = await createVaultApp();
  const unregisterScreen = app.services.vault.registerScreen();
  expect(app.controls.getState().isCaptureProtected).toBe(true);

  unregisterScreen();
  await setTimeout(0);

  expect(getPhase(app)).toBe('locked');
  expect(app.controls.getState().isCaptureProtected).toBe(false);
});

test('stays unlocked when focus passes between vault screens', async () => {
  const app = await createVaultApp();
  const unregisterScreen = app.services.vault.registerScreen();

  unregisterScreen();
  app.services.vault.registerScreen();
  await setTimeout(0);

  expect(getPhase(app)).toBe('unlocked');
});

test('removes decrypted files on lock', async () => {
  const app = await createVaultWithPlaintext();

  await app.services.vault.lock();

  expect(listCacheFiles(app)).toEqual([]);
});

test('removes decrypted files at the start after a kill', async () => {
  const app = await createVaultWithPlaintext();

  await restartVault(app);

  expect(listCacheFiles(app)).toEqual([]);
});

test('refuses to open an item while locked', async () => {
  const app = await createVaultWithPlaintext();
  const [itemId] = listVaultItemIds(app);

  await app.services.vault.lock();

  await expect(app.services.vault.openItem(itemId)).rejects.toMatchObject({
    code: 'VAULT_LOCKED',
  });
});
