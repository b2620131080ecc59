import {createCrypto} from '../../dev/platform/crypto';
import {startPhone} from './support/startPhone';

const standIn = createCrypto();
const PROMPT = {title: 'Unlock', cancel: 'Cancel'};
const MESSAGE = {
  key: new Uint8Array(32).fill(1),
  iv: new Uint8Array(12).fill(2),
  additionalData: Uint8Array.of(3),
  data: Uint8Array.of(4, 5, 6),
};

test('encrypts to the same bytes as the stand-in', async () => {
  const {platform} = await startPhone({os: 'ios'});

  expect(await platform.crypto.encrypt(MESSAGE)).toEqual(
    await standIn.encrypt(MESSAGE),
  );
});

test('decrypts the output of the stand-in', async () => {
  const {platform} = await startPhone({os: 'ios'});
  const data = await standIn.encrypt(MESSAGE);

  expect(await platform.crypto.decrypt({...MESSAGE, data})).toEqual(
    MESSAGE.data,
  );
});

test('rejects altered ciphertext with INTEGRITY_FAILED', async () => {
  const {platform} = await startPhone({os: 'ios'});
  const data = await standIn.encrypt(MESSAGE);
  data[0] ^= 1;

  await expect(
    platform.crypto.decrypt({...MESSAGE, data}),
  ).rejects.toMatchObject({code: 'INTEGRITY_FAILED'});
});

test('removes the previous key before storing a key', async () => {
  const {platform, nativeModules} = await startPhone({os: 'android'});

  await platform.keychain.storeKey(MESSAGE.key, PROMPT);

  expect(
    nativeModules.RNKeychainManager.resetGenericPasswordForOptions,
  ).toHaveBeenCalledTimes(1);
});

test('stores the key in hardware behind authentication', async () => {
  const {platform, nativeModules} = await startPhone({os: 'android'});

  await platform.keychain.storeKey(MESSAGE.key, PROMPT);

  expect(
    nativeModules.RNKeychainManager.setGenericPasswordForOptions.mock
      .calls[0][0],
  ).toMatchObject({
    accessControl: 'BiometryAnyOrDevicePasscode',
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    securityLevel: 'SECURE_HARDWARE',
    storage: 'KeystoreAESGCM',
  });
});

test('reads an absent key as null', async () => {
  const {platform} = await startPhone({os: 'ios'});

  expect(await platform.keychain.readKey(PROMPT)).toBeNull();
});

test.each([
  ['ios', 'E_AUTH_CANCELED', 'CANCELLED'],
  ['ios', 'E_INTERNAL_ERROR', 'AUTHENTICATION_FAILED'],
  ['android', 'E_BIOMETRIC_LOCKOUT', 'AUTHENTICATION_FAILED'],
  ['android', 'E_AUTH_INVALIDATED', 'KEY_INVALIDATED'],
  ['android', 'E_INTERNAL_ERROR', 'KEY_INVALIDATED'],
])('maps the %s keychain error %s to %s', async (os, libraryCode, code) => {
  const {platform, nativeModules} = await startPhone({os});
  nativeModules.RNKeychainManager.getGenericPasswordForOptions.mockRejectedValue(
    {code: libraryCode},
  );

  await expect(platform.keychain.readKey(PROMPT)).rejects.toMatchObject({code});
});
