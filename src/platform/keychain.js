import {Platform} from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  SECURITY_LEVEL,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import {createError, ErrorCode} from '../utils/errors';

const SERVICE = 'app.rollsift.vault';
const ACCOUNT = 'vault';

const createOptions = prompt => ({
  service: SERVICE,
  accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  authenticationPrompt: prompt,
});

const WRITE_ERROR_CODES = {
  [ERROR_CODE.AUTH_CANCELED]: ErrorCode.CANCELLED,
  [ERROR_CODE.AUTH_INVALIDATED]: ErrorCode.KEY_INVALIDATED,
};
const READ_ERROR_CODES = {
  ...WRITE_ERROR_CODES,
  // When Android has dropped the keystore key, the library generates another and decryption fails.
  ...(Platform.OS === 'android' && {
    [ERROR_CODE.INTERNAL_ERROR]: ErrorCode.KEY_INVALIDATED,
  }),
};

const rethrowWithCode = errorCodes => error => {
  const code = errorCodes[error.code] ?? ErrorCode.AUTHENTICATION_FAILED;
  throw createError(code, error.message, error);
};

async function removeKey() {
  await resetGenericPassword({service: SERVICE});
}

export const keychain = {
  hasScreenLock: () => isPasscodeAuthAvailable(),
  removeKey,

  async storeKey(key, prompt) {
    // Android would encrypt with the previous keystore key, even an invalidated one.
    await removeKey();
    await setGenericPassword(ACCOUNT, fromByteArray(key), {
      ...createOptions(prompt),
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      securityLevel: SECURITY_LEVEL.SECURE_HARDWARE,
      // Without `storage`, Android may select a cipher that needs no authentication.
      storage: STORAGE_TYPE.AES_GCM,
    }).catch(rethrowWithCode(WRITE_ERROR_CODES));
  },

  async readKey(prompt) {
    const credentials = await getGenericPassword(createOptions(prompt)).catch(
      rethrowWithCode(READ_ERROR_CODES),
    );
    return credentials ? toByteArray(credentials.password) : null;
  },
};
