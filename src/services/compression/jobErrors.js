import {createError, ErrorCode} from '../../utils/errors';

/** Why an item was left alone. A skipped item is not offered again. */
export const SkipReason = Object.freeze({
  HAS_VERSIONS: 'hasVersions',
  HDR_UNSUPPORTED: 'hdrUnsupported',
  MOTION_PHOTO: 'motionPhoto',
  NO_ENCODER: 'noEncoder',
  SLOW_MOTION: 'slowMotion',
  SMALL_SAVING: 'smallSaving',
  UNSUPPORTED_FORMAT: 'unsupportedFormat',
});

/** Why a job did not finish. A failed item is offered again. */
export const FailureReason = Object.freeze({
  DISK_FULL: 'diskFull',
  ENCODING_FAILED: 'encodingFailed',
  INTERRUPTED: 'interrupted',
  RESULT_MISSING: 'resultMissing',
  UNAVAILABLE: 'unavailable',
  UNREADABLE: 'unreadable',
  VERIFICATION_FAILED: 'verificationFailed',
});

const JOB_SKIPPED = 'JOB_SKIPPED';

const FAILURE_REASON_BY_CODE = {
  [ErrorCode.ACCESS_DENIED]: FailureReason.UNAVAILABLE,
  [ErrorCode.ASSET_IN_CLOUD]: FailureReason.UNAVAILABLE,
  [ErrorCode.ASSET_NOT_FOUND]: FailureReason.UNAVAILABLE,
  [ErrorCode.DECODE_FAILED]: FailureReason.UNREADABLE,
  [ErrorCode.DISK_FULL]: FailureReason.DISK_FULL,
  [ErrorCode.INTEGRITY_FAILED]: FailureReason.VERIFICATION_FAILED,
};

export function createSkipError(reason, message) {
  return Object.assign(createError(JOB_SKIPPED, message), {reason});
}

export function createFormatError(message) {
  return createError(ErrorCode.DECODE_FAILED, message);
}

export function createVerificationError(message, cause) {
  return createError(
    ErrorCode.INTEGRITY_FAILED,
    `Output verification failed: ${message}`,
    cause,
  );
}

/** Rethrows a parser error as a verification error, since the output is at fault and not the original. */
export function rejectMalformedOutput(error) {
  throw error.code === ErrorCode.DECODE_FAILED
    ? createVerificationError(error.message, error)
    : error;
}

/** Maps the error that ended a job to the job's final `{status, reason}`. */
export function toJobOutcome(error) {
  return error.code === JOB_SKIPPED
    ? {status: 'skipped', reason: error.reason}
    : {
        status: 'failed',
        reason:
          FAILURE_REASON_BY_CODE[error.code] ?? FailureReason.ENCODING_FAILED,
      };
}
