import {base32crockford} from '@scure/base';
import {createError} from '../../utils/errors';
import {VaultErrorCode} from './vaultErrors';

export const RECOVERY_SECRET_BYTES = 20;

// Crockford's alphabet has no U, and decodes O as 0 and I or L as 1.
const RECOVERY_CODE_PATTERN = /^[0-9A-TV-Z]{32}$/i;

const removeSeparators = recoveryCode => recoveryCode.replace(/[\s-]/g, '');

function isRecoveryCodeWellFormed(recoveryCode) {
  return RECOVERY_CODE_PATTERN.test(removeSeparators(recoveryCode));
}

/** Encodes the 160-bit secret as eight hyphenated groups of four characters. */
export function formatRecoveryCode(recoverySecret) {
  return base32crockford.encode(recoverySecret).match(/.{4}/g).join('-');
}

export function parseRecoveryCode(recoveryCode) {
  if (!isRecoveryCodeWellFormed(recoveryCode)) {
    throw createError(
      VaultErrorCode.RECOVERY_CODE_INVALID,
      'recoveryCode must have 32 Crockford base32 characters',
    );
  }
  return base32crockford.decode(removeSeparators(recoveryCode));
}
