import {createError, ErrorCode} from '../../utils/errors';
import {compressPhoto} from './compressPhoto';
import {compressVideo} from './compressVideo';
import {
  createSkipError,
  createVerificationError,
  FailureReason,
  SkipReason,
} from './jobErrors';

const COMPRESSOR_BY_KIND = {photo: compressPhoto, video: compressVideo};
/** Left free for the system, and for a photo's intermediate files. */
const RESERVED_BYTES = 200e6;
/** An item that ends the process this many times is not tried again in its batch. */
const MAX_ATTEMPT_COUNT = 2;

function getResultBaseName(item) {
  return `${item.fileName.replace(/\.[^.]*$/, '')}-compressed`;
}

/** Runs single jobs: from the original in the gallery to a verified copy beside it. */
export function createJobRunner({platform, library, grouping, jobRepository}) {
  const {files, gallery} = platform;

  // The exported original and the result exist together, then the result and its gallery copy.
  async function assertFreeSpace({originalBytes, estimatedBytes}) {
    const requiredBytes = originalBytes + estimatedBytes + RESERVED_BYTES;
    const freeBytes = await files.getFreeBytes();
    if (freeBytes < requiredBytes) {
      throw createError(
        ErrorCode.DISK_FULL,
        `freeBytes ${freeBytes} is below requiredBytes ${requiredBytes}`,
      );
    }
  }

  async function writeResult(item, {workDirectory, onProgress, signal}) {
    const exportDirectory = `${workDirectory}/original`;
    await files.createDirectory(exportDirectory);
    const resources = await gallery.exportOriginal(
      item.assetId,
      exportDirectory,
    );
    if (resources.length > 1) {
      throw createSkipError(
        SkipReason.HAS_VERSIONS,
        `Asset has the resources ${resources.map(({role}) => role).join(', ')}`,
      );
    }
    const location = await gallery.getLocation(item.assetId);
    const result = await COMPRESSOR_BY_KIND[item.type](platform, {
      inputPath: resources[0].path,
      workDirectory,
      takenAt: item.takenAt,
      location,
      onProgress,
      signal,
    });
    await files.remove(exportDirectory);
    return {...result, location};
  }

  async function importResult(
    item,
    {path, extension, mimeType, bytes, location},
  ) {
    const resultAssetId = await gallery.importOriginal({
      resources: [
        {
          path,
          role: 'primary',
          fileName: `${getResultBaseName(item)}.${extension}`,
          mimeType,
          bytes,
        },
      ],
      takenAt: item.takenAt,
      location,
      isFavorite: item.isFavorite,
    });
    await grouping.excludePair(item.assetId, resultAssetId);
    const [resultItem] = await library.refreshItems([resultAssetId]);
    if (resultItem?.bytes !== bytes) {
      throw createVerificationError(
        `the gallery holds ${resultItem?.bytes} bytes of asset ${resultAssetId}, expected ${bytes}`,
      );
    }
    return resultAssetId;
  }

  async function requireUnchangedOriginal(job) {
    const [item] = await library.refreshItems([job.assetId]);
    // An edit gives an item a new mediaId.
    if (item?.mediaId !== job.originalMediaId) {
      throw createError(
        ErrorCode.ASSET_NOT_FOUND,
        `Asset ${job.assetId} was edited or removed after it was queued`,
      );
    }
    return item;
  }

  /** Completes `job`, or throws. `options` is `{workDirectory, onProgress, signal}`. */
  async function runJob(job, options) {
    const queuedItem = await requireUnchangedOriginal(job);
    await assertFreeSpace(job);
    const result = await writeResult(queuedItem, options);
    if (options.signal.aborted) {
      throw createError(ErrorCode.CANCELLED, `Job ${job.jobId} was cancelled`);
    }
    // The copy of an item that was trashed or moved to the vault during encoding must not enter the gallery.
    const item = await requireUnchangedOriginal(job);
    // recoverJob identifies the copy by its size if the process ends during the import.
    await jobRepository.updateJob(job.jobId, {resultBytes: result.bytes});
    const resultAssetId = await importResult(item, result);
    await jobRepository.updateJob(job.jobId, {status: 'done', resultAssetId});
  }

  async function findImportedResult(job) {
    const item = await library.getItem(job.assetId);
    if (job.resultBytes === null || !item) {
      return null;
    }
    await library.syncLibrary();
    return jobRepository.findUnrecordedResult(job, getResultBaseName(item));
  }

  /** Settles a job that was running when the process ended. */
  async function recoverJob(job) {
    const resultAssetId = await findImportedResult(job);
    if (resultAssetId) {
      await grouping.excludePair(job.assetId, resultAssetId);
      await jobRepository.updateJob(job.jobId, {status: 'done', resultAssetId});
    } else if (job.attemptCount >= MAX_ATTEMPT_COUNT) {
      await jobRepository.updateJob(job.jobId, {
        status: 'failed',
        reason: FailureReason.INTERRUPTED,
      });
    } else {
      await jobRepository.updateJob(job.jobId, {
        status: 'queued',
        resultBytes: null,
      });
    }
  }

  return {runJob, recoverJob};
}
