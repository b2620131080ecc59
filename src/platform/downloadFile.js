import {noop} from 'es-toolkit';
import RNFS from 'react-native-fs';
import {createError, ErrorCode} from '../utils/errors';
import {createCancellationError, runAbortable} from './cancellation';
import {withDiskFullCode} from './storageSpace';

const CONNECTION_TIMEOUT_MS = 15000;
const STALL_TIMEOUT_MS = 30000;
const PROGRESS_INTERVAL_MS = 200;

export async function downloadFile({url, path, onProgress, signal}) {
  let jobId;

  const startDownload = () =>
    new Promise((resolve, reject) => {
      const job = RNFS.downloadFile({
        fromUrl: url,
        toFile: path,
        connectionTimeout: CONNECTION_TIMEOUT_MS,
        readTimeout: STALL_TIMEOUT_MS,
        progressInterval: PROGRESS_INTERVAL_MS,
        // iOS reports progress only when a begin callback is set.
        begin: noop,
        progress: ({bytesWritten}) => onProgress?.(bytesWritten),
        // After an interruption that could be resumed, iOS leaves job.promise pending.
        resumable: () => reject(new Error('The download was interrupted')),
      });
      jobId = job.jobId;
      job.promise.then(resolve, reject);
    });

  try {
    const {statusCode} = await withDiskFullCode(
      runAbortable(signal, startDownload, () => RNFS.stopDownload(jobId)),
    );
    return {statusCode};
  } catch (error) {
    if (signal?.aborted) {
      throw createCancellationError();
    }
    if (error.code === ErrorCode.DISK_FULL) {
      throw error;
    }
    throw createError(
      ErrorCode.NETWORK_UNAVAILABLE,
      `Download of ${url} failed: ${error.message}`,
      error,
    );
  }
}
