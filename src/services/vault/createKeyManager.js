import {createError, ErrorCode} from '../../utils/errors';
import {
  createKeyRecord,
  DATA_KEY_BYTES,
  unwrapDataKey,
  unwrapRecoverySecret,
} from './keyRecord';
import {
  formatRecoveryCode,
  parseRecoveryCode,
  RECOVERY_SECRET_BYTES,
} from './recoveryCode';
import {VaultErrorCode} from './vaultErrors';

/** Obtains the vault's keys, `{dataKey, recoverySecret, keyRecord}`, by set-up, authentication or recovery code. */
export function createKeyManager({
  platform: {crypto, keychain},
  storage,
  lockGuard,
}) {
  const storeDataKey = (dataKey, prompt) =>
    lockGuard.runSystemPrompt(() => keychain.storeKey(dataKey, prompt));

  // Both halves are checked, so that a damaged record is never copied into a new file.
  async function unwrapKeys(keyRecord, dataKey) {
    const recoverySecret = await unwrapRecoverySecret(
      crypto,
      keyRecord,
      dataKey,
    );
    const isIntact =
      recoverySecret &&
      (await unwrapDataKey(crypto, keyRecord, recoverySecret));
    return isIntact ? {dataKey, recoverySecret, keyRecord} : null;
  }

  return {
    createRecoveryCode: async () =>
      formatRecoveryCode(await crypto.getRandomBytes(RECOVERY_SECRET_BYTES)),

    async createKeys(recoveryCode, prompt) {
      if (await storage.hasVault()) {
        throw createError(
          VaultErrorCode.VAULT_EXISTS,
          'Refusing to replace the data key while vault files exist',
        );
      }
      const recoverySecret = parseRecoveryCode(recoveryCode);
      const dataKey = await crypto.getRandomBytes(DATA_KEY_BYTES);
      const keyRecord = await createKeyRecord(crypto, {
        dataKey,
        recoverySecret,
      });
      await storeDataKey(dataKey, prompt);
      await storage.writeKeyRecord(keyRecord);
      return {dataKey, recoverySecret, keyRecord};
    },

    async readKeys(prompt) {
      const dataKey = await lockGuard.runSystemPrompt(() =>
        keychain.readKey(prompt),
      );
      const keys =
        dataKey &&
        (await storage.searchKeyRecords(keyRecord =>
          unwrapKeys(keyRecord, dataKey),
        ));
      if (!keys) {
        throw createError(
          ErrorCode.KEY_INVALIDATED,
          'The keychain has no data key that matches a key record',
        );
      }
      return keys;
    },

    async recoverKeys(recoveryCode, prompt) {
      const recoverySecret = parseRecoveryCode(recoveryCode);
      const keys = await storage.searchKeyRecords(async keyRecord => {
        const dataKey = await unwrapDataKey(crypto, keyRecord, recoverySecret);
        return dataKey && unwrapKeys(keyRecord, dataKey);
      });
      if (!keys) {
        throw createError(
          VaultErrorCode.RECOVERY_CODE_INVALID,
          'recoveryCode matches no key record',
        );
      }
      // An invalidated keystore entry cannot be overwritten.
      await keychain.removeKey();
      await storeDataKey(keys.dataKey, prompt);
      return keys;
    },
  };
}
