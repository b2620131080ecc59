import {partition} from 'es-toolkit';
import {ErrorCode} from '../../utils/errors';
import {runConcurrently} from '../../utils/runConcurrently';
import {DECODE_TIMEOUT, readScanPixels} from '../library/readPixels';

export const MAX_ATTEMPT_COUNT = 3;
export const SCAN_CONCURRENCY = 4;

const TRANSIENT_ERROR_CODES = [DECODE_TIMEOUT, ErrorCode.ASSET_IN_CLOUD];

/** Decodes and measures pending photos. An unreadable photo fails alone; any other error ends the batch. */
export function createPhotoScanner({gallery, library, repository, measurer}) {
  async function decodePhoto({mediaId, assetId}) {
    try {
      return await readScanPixels(gallery, assetId);
    } catch (error) {
      // Drops the row of a removed or edited asset, and rejects if access was revoked.
      await library.refreshItems([assetId]);
      await repository.markFailed(
        mediaId,
        error.code ?? ErrorCode.DECODE_FAILED,
      );
      return null;
    }
  }

  async function scanPhoto(photo) {
    if (photo.scanAttemptCount >= MAX_ATTEMPT_COUNT) {
      await repository.markFailed(photo.mediaId, ErrorCode.DECODE_FAILED);
      return;
    }
    // Recorded first, so that a file that crashes the process is counted.
    await repository.recordAttempt(photo.mediaId);
    try {
      const pixels = await decodePhoto(photo);
      if (pixels) {
        await repository.saveMeasurements(
          photo.mediaId,
          await measurer.measurePixels(pixels),
        );
      }
    } catch (error) {
      // A full disk or a revoked permission is not the file's fault.
      await repository.revertAttempt(photo.mediaId);
      throw error;
    }
  }

  return {
    /** Scans the `limit` newest pending photos. Returns false when none was pending. */
    async scanNextBatch(limit, signal) {
      const photos = await repository.listPendingPhotos(limit);
      const scanUnlessAborted = async photo =>
        signal.aborted || scanPhoto(photo);
      // A retried photo runs alone, so that another crash is counted against it only.
      const [retriedPhotos, newPhotos] = partition(
        photos,
        photo => photo.scanAttemptCount > 0,
      );
      await runConcurrently(newPhotos, SCAN_CONCURRENCY, scanUnlessAborted);
      await runConcurrently(retriedPhotos, 1, scanUnlessAborted);
      return photos.length > 0;
    },

    retryTransientFailures: () =>
      repository.retryFailedPhotos({
        errorCodes: TRANSIENT_ERROR_CODES,
        maxAttemptCount: MAX_ATTEMPT_COUNT,
      }),
  };
}
