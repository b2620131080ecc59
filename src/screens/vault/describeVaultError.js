import {describeError} from '../../utils/describeError';

/** The user's explanation of an error, preferring the vault's own wording for its `code`. */
export function describeVaultError(error, t) {
  return t(`vault.errors.${error.code}`, {
    defaultValue: describeError(error, t),
  });
}
