import {createError, ErrorCode} from '../utils/errors';

export const createCancellationError = () =>
  createError(ErrorCode.CANCELLED, 'The operation was aborted by its signal');

/** Runs `startOperation()`, and calls `onAbort` if `signal` aborts before it settles. */
export async function runAbortable(signal, startOperation, onAbort) {
  if (signal?.aborted) {
    throw createCancellationError();
  }
  signal?.addEventListener('abort', onAbort);
  try {
    return await startOperation();
  } finally {
    signal?.removeEventListener('abort', onAbort);
  }
}
