import {createError, ErrorCode} from '../../src/utils/errors';

/** Stands in for react-native-keychain. */
export function createKeychain({state, update, showDialog}) {
  async function authenticateUser(prompt) {
    if (!state.hasScreenLock) {
      throw createError(
        ErrorCode.AUTHENTICATION_FAILED,
        'The device has no screen lock',
      );
    }
    const answer = await showDialog('biometric', {prompt});
    if (answer !== 'confirm') {
      throw createError(
        answer === 'fail'
          ? ErrorCode.AUTHENTICATION_FAILED
          : ErrorCode.CANCELLED,
        `The biometric prompt ended with answer "${answer}"`,
      );
    }
  }

  const removeKey = async () =>
    update({keychainKey: null, isKeyInvalidated: false});

  return {
    hasScreenLock: async () => state.hasScreenLock,
    removeKey,

    async storeKey(key, prompt) {
      await removeKey();
      // iOS writes an item without a prompt, but only on a device with a passcode.
      if (state.os === 'android' || !state.hasScreenLock) {
        await authenticateUser(prompt);
      }
      update({keychainKey: Buffer.from(key).toString('hex')});
    },

    async readKey(prompt) {
      if (state.keychainKey === null) {
        return null;
      }
      if (state.isKeyInvalidated) {
        throw createError(
          ErrorCode.KEY_INVALIDATED,
          'The keystore key was permanently invalidated',
        );
      }
      await authenticateUser(prompt);
      return new Uint8Array(Buffer.from(state.keychainKey, 'hex'));
    },
  };
}
