import {
  createCipheriv,
  createDecipheriv,
  createHash,
  hkdfSync,
  randomBytes,
} from 'react-native-quick-crypto';
import {createError, ErrorCode} from '../utils/errors';

const CIPHER_NAME = 'aes-256-gcm';
const KEY_BYTES = 32;
const TAG_BYTES = 16;

/** Returns a plain Uint8Array; the library's Buffer has a `slice` that does not copy. */
function concatBytes(...parts) {
  const byteCount = parts.reduce((total, part) => total + part.length, 0);
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export const crypto = {
  getRandomBytes: async length => new Uint8Array(randomBytes(length)),

  hashBytes: async data =>
    new Uint8Array(createHash('sha256').update(data).digest()),

  deriveKey: async ({key, salt, info}) =>
    new Uint8Array(hkdfSync('sha256', key, salt, info, KEY_BYTES)),

  async encrypt({key, iv, additionalData, data}) {
    const cipher = createCipheriv(CIPHER_NAME, key, iv);
    if (additionalData) {
      cipher.setAAD(additionalData);
    }
    return concatBytes(
      cipher.update(data),
      cipher.final(),
      cipher.getAuthTag(),
    );
  },

  async decrypt({key, iv, additionalData, data}) {
    if (data.length < TAG_BYTES) {
      throw createError(
        ErrorCode.INTEGRITY_FAILED,
        `data.length is ${data.length}; the GCM tag needs ${TAG_BYTES} bytes`,
      );
    }
    const decipher = createDecipheriv(CIPHER_NAME, key, iv);
    if (additionalData) {
      decipher.setAAD(additionalData);
    }
    decipher.setAuthTag(data.subarray(-TAG_BYTES));
    const plaintext = decipher.update(data.subarray(0, -TAG_BYTES));
    try {
      // `final` verifies the tag, so no plaintext is returned before it succeeds.
      return concatBytes(plaintext, decipher.final());
    } catch (error) {
      throw createError(
        ErrorCode.INTEGRITY_FAILED,
        'The GCM tag does not match',
        error,
      );
    }
  },
};
