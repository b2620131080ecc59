import {utf8} from '@scure/base';
import {ErrorCode} from '../../utils/errors';
import {RECOVERY_SECRET_BYTES} from './recoveryCode';

export const DATA_KEY_BYTES = 32;
export const IV_BYTES = 12;
export const TAG_BYTES = 16;

const SALT_BYTES = 16;
const WRAPPED_KEY_OFFSET = SALT_BYTES;
const WRAPPED_SECRET_OFFSET = WRAPPED_KEY_OFFSET + DATA_KEY_BYTES + TAG_BYTES;
export const KEY_RECORD_BYTES =
  WRAPPED_SECRET_OFFSET + RECOVERY_SECRET_BYTES + TAG_BYTES;

const DATA_KEY_INFO = 'rollsift vault 1 data key';
const RECOVERY_SECRET_INFO = 'rollsift vault 1 recovery secret';

// Each derived key encrypts exactly one message, so the IV can be constant.
async function deriveCipherParameters(crypto, {key, salt, info}) {
  return {
    key: await crypto.deriveKey({key, salt, info: utf8.decode(info)}),
    iv: new Uint8Array(IV_BYTES),
    additionalData: salt,
  };
}

async function wrapValue(crypto, {data, ...derivation}) {
  return crypto.encrypt({
    ...(await deriveCipherParameters(crypto, derivation)),
    data,
  });
}

async function unwrapValue(crypto, {data, ...derivation}) {
  try {
    return await crypto.decrypt({
      ...(await deriveCipherParameters(crypto, derivation)),
      data,
    });
  } catch (error) {
    if (error.code === ErrorCode.INTEGRITY_FAILED) {
      return null;
    }
    throw error;
  }
}

/** Wraps `dataKey` and `recoverySecret` under each other, so that either one yields both. */
export async function createKeyRecord(crypto, {dataKey, recoverySecret}) {
  const salt = await crypto.getRandomBytes(SALT_BYTES);
  const wrappedKey = await wrapValue(crypto, {
    key: recoverySecret,
    salt,
    info: DATA_KEY_INFO,
    data: dataKey,
  });
  const wrappedSecret = await wrapValue(crypto, {
    key: dataKey,
    salt,
    info: RECOVERY_SECRET_INFO,
    data: recoverySecret,
  });
  return Uint8Array.from([...salt, ...wrappedKey, ...wrappedSecret]);
}

/** Resolves to `null` when `recoverySecret` does not belong to `keyRecord`. */
export function unwrapDataKey(crypto, keyRecord, recoverySecret) {
  return unwrapValue(crypto, {
    key: recoverySecret,
    salt: keyRecord.slice(0, SALT_BYTES),
    info: DATA_KEY_INFO,
    data: keyRecord.slice(WRAPPED_KEY_OFFSET, WRAPPED_SECRET_OFFSET),
  });
}

/** Resolves to `null` when `dataKey` does not belong to `keyRecord`. */
export function unwrapRecoverySecret(crypto, keyRecord, dataKey) {
  return unwrapValue(crypto, {
    key: dataKey,
    salt: keyRecord.slice(0, SALT_BYTES),
    info: RECOVERY_SECRET_INFO,
    data: keyRecord.slice(WRAPPED_SECRET_OFFSET),
  });
}
