import fs from 'node:fs';
import {createTestServices} from '../../support/createTestServices';
import {
  corruptFile,
  createNoisePhoto,
  createVaultApp,
  listVaultItemIds,
  listVaultItems,
  PROMPT,
  readVaultItem,
  restartVault,
} from '../../support/vaultFixtures';

async function createLockedVault() {
  const photo = await createNoisePhoto();
  const app = await createVaultApp({assets: [photo], isMoved: true});
  const vault = await restartVault(app);
  await vault.refreshStatus();
  return {app, photo, vault};
}

async function invalidateKey({app, vault}) {
  app.controls.update({hasScreenLock: false});
  app.controls.update({hasScreenLock: true});
  await vault.unlock(PROMPT);
}

const getKeyRecordPath = app =>
  `${app.platform.files.dataDirectory}/vault/key-record`;

test('is unavailable without a screen lock', async () => {
  const {services} = await createTestServices({
    isPro: true,
    hasScreenLock: false,
  });

  expect(await services.vault.refreshStatus()).toMatchObject({
    phase: 'unavailable',
  });
});

test('refuses set-up without Pro', async () => {
  const {vault} = (await createTestServices()).services;

  await expect(
    vault.setUp(await vault.createRecoveryCode(), PROMPT),
  ).rejects.toMatchObject({code: 'PRO_REQUIRED'});
});

test('creates recovery codes of 32 base32 characters', async () => {
  const {vault} = (await createTestServices()).services;

  expect(await vault.createRecoveryCode()).toMatch(
    /^([0-9A-HJKMNP-TV-Z]{4}-){7}[0-9A-HJKMNP-TV-Z]{4}$/,
  );
});

test('still needs set-up after its prompt is cancelled', async () => {
  const {
    services: {vault},
    controls,
  } = await createTestServices({isPro: true});
  controls.setDialogAnswer('biometric', 'cancel');

  await expect(
    vault.setUp(await vault.createRecoveryCode(), PROMPT),
  ).rejects.toMatchObject({code: 'CANCELLED'});

  expect(await vault.refreshStatus()).toMatchObject({phase: 'needsSetup'});
});

test('stays locked when authentication fails', async () => {
  const {app, vault} = await createLockedVault();
  app.controls.setDialogAnswer('biometric', 'fail');

  await expect(vault.unlock(PROMPT)).rejects.toMatchObject({
    code: 'AUTHENTICATION_FAILED',
  });

  expect(vault.getStatus()).toEqual({phase: 'locked', items: []});
});

test('shows the same recovery code again after a restart', async () => {
  const {app, vault} = await createLockedVault();

  await vault.unlock(PROMPT);

  expect(vault.getRecoveryCode()).toBe(app.recoveryCode);
});

test.each([
  ['invalidated', {isKeyInvalidated: true}],
  ['empty', {keychainKey: null}],
  ['holding another key', {keychainKey: 'ab'.repeat(32)}],
])(
  'needs recovery when the keychain is %s',
  async (_description, deviceState) => {
    const {app, vault} = await createLockedVault();
    app.controls.update(deviceState);

    await vault.unlock(PROMPT);

    expect(vault.getStatus().phase).toBe('needsRecovery');
  },
);

test('creates no new key while an item file exists', async () => {
  const {app, vault} = await createLockedVault();
  app.controls.update({keychainKey: null});
  fs.rmSync(getKeyRecordPath(app));

  await expect(
    vault.setUp(await vault.createRecoveryCode(), PROMPT),
  ).rejects.toMatchObject({code: 'VAULT_EXISTS'});

  expect(app.controls.getState().keychainKey).toBeNull();
});

test('opens the items with the recovery code after the key is invalidated', async () => {
  const {app, photo, vault} = await createLockedVault();
  await invalidateKey({app, vault});

  await vault.recover(app.recoveryCode, PROMPT);

  expect(await readVaultItem(app, listVaultItemIds(app)[0])).toEqual(
    photo.data,
  );
});

test('unlocks without the code again after a recovery', async () => {
  const {app, vault} = await createLockedVault();
  await invalidateKey({app, vault});
  await vault.recover(app.recoveryCode, PROMPT);

  await (await restartVault(app)).unlock(PROMPT);

  expect(listVaultItems(app)).toHaveLength(1);
});

test('accepts a recovery code in lower case, with spaces and look-alike letters', async () => {
  const {app, vault} = await createLockedVault();
  const typedCode = app.recoveryCode
    .toLowerCase()
    .replaceAll('-', ' ')
    .replaceAll('0', 'o')
    .replaceAll('1', 'l');

  await vault.recover(`${typedCode}\n`, PROMPT);

  expect(vault.getStatus().phase).toBe('unlocked');
});

test.each(['', 'ABCD', 'U'.repeat(32), 'A'.repeat(32)])(
  'rejects the recovery code "%s"',
  async recoveryCode => {
    const {vault} = await createLockedVault();

    await expect(vault.recover(recoveryCode, PROMPT)).rejects.toMatchObject({
      code: 'RECOVERY_CODE_INVALID',
    });
  },
);

test.each([0, 20, 99])(
  "uses an item's copy of the key record when byte %i of the record is damaged",
  async offset => {
    const {app, vault} = await createLockedVault();
    corruptFile(getKeyRecordPath(app), offset);

    await vault.recover(app.recoveryCode, PROMPT);

    expect(listVaultItems(app)).toMatchObject([{isDamaged: false}]);
  },
);

test('needs set-up after an unrecoverable vault is erased', async () => {
  const {app, vault} = await createLockedVault();
  await invalidateKey({app, vault});

  await vault.eraseVault();

  expect(vault.getStatus().phase).toBe('needsSetup');
});

test('refuses to erase a vault that is only locked', async () => {
  const {vault} = await createLockedVault();

  await expect(vault.eraseVault()).rejects.toThrow(
    'requires the phase "needsRecovery"',
  );
});
