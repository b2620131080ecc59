/** The user's explanation of an error, selected by its `code`. */
export function describeError(error, t) {
  return t([`errors.${error?.code}`, 'errors.UNKNOWN']);
}
