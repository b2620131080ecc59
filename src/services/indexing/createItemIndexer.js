import {TimeoutError, withTimeout} from 'es-toolkit';
import {ErrorCode} from '../../utils/errors';
import {DECODE_TIMEOUT} from '../library/readPixels';

export const MAX_ATTEMPT_COUNT = 3;
const ITEM_TIMEOUT_MS = 120000;
const MAX_CONSECUTIVE_ERROR_COUNT = 3;
const ITEM_ERROR_CODES = [
  ErrorCode.DECODE_FAILED,
  ErrorCode.ASSET_NOT_FOUND,
  ErrorCode.ASSET_IN_CLOUD,
];
const FATAL_ERROR_CODES = [
  ErrorCode.ACCESS_DENIED,
  ErrorCode.DISK_FULL,
  ErrorCode.DATABASE_CORRUPT,
];

/**
 * Returns a function that indexes one pending item. The attempt is stored before
 * decoding, so a file that kills the process is skipped after MAX_ATTEMPT_COUNT.
 * The function throws only for an error that would also fail the next items.
 */
export function createItemIndexer(repository) {
  let consecutiveErrorCount = 0;

  return async function indexPendingItem(stage, {item, attemptCount}) {
    const key = {mediaId: item.mediaId, stage: stage.name};
    if (attemptCount >= MAX_ATTEMPT_COUNT) {
      await repository.markFailed(key, attemptCount);
      return;
    }
    if (!(await repository.setAttemptCount(key, attemptCount + 1))) {
      return;
    }
    try {
      await withTimeout(() => stage.indexItem(item), ITEM_TIMEOUT_MS);
      await repository.markIndexed(key);
      consecutiveErrorCount = 0;
    } catch (error) {
      if (FATAL_ERROR_CODES.includes(error.code)) {
        await repository.setAttemptCount(key, attemptCount);
        throw error;
      }
      if (ITEM_ERROR_CODES.includes(error.code)) {
        await repository.markFailed(key, MAX_ATTEMPT_COUNT);
        return;
      }
      // The cause can be the model or a suspension of the app, so the item keeps its remaining attempts.
      await repository.markFailed(key, attemptCount + 1);
      const isTimeout =
        error instanceof TimeoutError || error.code === DECODE_TIMEOUT;
      if (
        !isTimeout &&
        ++consecutiveErrorCount >= MAX_CONSECUTIVE_ERROR_COUNT
      ) {
        throw error;
      }
    }
  };
}
