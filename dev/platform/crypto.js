import {
  createCipheriv,
  createDecipheriv,
  createHash,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import {createError, ErrorCode} from '../../src/utils/errors';

const ALGORITHM = 'aes-256-gcm';
const TAG_BYTES = 16;
const KEY_BYTES = 32;

const concatBytes = (...parts) => new Uint8Array(Buffer.concat(parts));

/** Stands in for react-native-quick-crypto. */
export function createCrypto() {
  return {
    getRandomBytes: async length => new Uint8Array(randomBytes(length)),
    hashBytes: async data =>
      new Uint8Array(createHash('sha256').update(data).digest()),
    deriveKey: async ({key, salt, info}) =>
      new Uint8Array(hkdfSync('sha256', key, salt, info, KEY_BYTES)),

    async encrypt({key, iv, additionalData = new Uint8Array(), data}) {
      const cipher = createCipheriv(ALGORITHM, key, iv).setAAD(additionalData);
      return concatBytes(
        cipher.update(data),
        cipher.final(),
        cipher.getAuthTag(),
      );
    },

    async decrypt({key, iv, additionalData = new Uint8Array(), data}) {
      try {
        const decipher = createDecipheriv(ALGORITHM, key, iv, {
          authTagLength: TAG_BYTES,
        })
          .setAAD(additionalData)
          .setAuthTag(data.subarray(-TAG_BYTES));
        return concatBytes(
          decipher.update(data.subarray(0, -TAG_BYTES)),
          decipher.final(),
        );
      } catch (error) {
        throw createError(
          ErrorCode.INTEGRITY_FAILED,
          `Authentication of ${data.length} bytes failed`,
          error,
        );
      }
    },
  };
}
