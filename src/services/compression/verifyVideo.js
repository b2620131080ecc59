import {createVerificationError} from './jobErrors';

const HEVC_CODECS = ['hvc1', 'hev1', 'dvh1', 'dvhe'];
// Covers encoder delay and the last frame's duration.
const DURATION_TOLERANCE_MS = 250;
// The movie header stores whole seconds.
const DATE_TOLERANCE_MS = 1000;
// Android stores four decimals, which is about 11 m.
const COORDINATE_TOLERANCE_DEGREES = 0.00011;
const MIN_FRAME_RATE_RATIO = 0.9;

function isWithin(actual, expected, tolerance) {
  return Math.abs(actual - expected) <= tolerance;
}

function hasSameDuration(track, sourceTrack) {
  return isWithin(
    track.durationMs,
    sourceTrack.durationMs,
    DURATION_TOLERANCE_MS,
  );
}

function hasSameAudio(output, source) {
  return (
    output.audioTracks.length === source.audioTracks.length &&
    output.audioTracks.every((track, index) =>
      hasSameDuration(track, source.audioTracks[index]),
    )
  );
}

function hasSameDate({captureDate, createdAt}, source, takenAt) {
  if (!source.captureDate) {
    return isWithin(captureDate?.time ?? createdAt, takenAt, DATE_TOLERANCE_MS);
  }
  return (
    captureDate?.utcOffset === source.captureDate.utcOffset &&
    isWithin(captureDate.time, source.captureDate.time, DATE_TOLERANCE_MS)
  );
}

function hasLocation(output, location) {
  return ['lat', 'lon'].every(axis =>
    isWithin(
      output.location?.[axis],
      location[axis],
      COORDINATE_TOLERANCE_DEGREES,
    ),
  );
}

/** Throws unless `output` is a complete H.265 copy of `source` with `takenAt` and `location`. Both come from readMovie. */
export function verifyVideo({source, output, takenAt, location}) {
  if (output.videoTracks.length !== 1) {
    throw createVerificationError(
      `expected 1 video track, found ${output.videoTracks.length}`,
    );
  }
  const [track] = output.videoTracks;
  const [sourceTrack] = source.videoTracks;
  const checks = {
    codec: HEVC_CODECS.includes(track.codec),
    dimensions:
      track.width === sourceTrack.width && track.height === sourceTrack.height,
    duration: hasSameDuration(track, sourceTrack),
    frameRate: track.frameRate >= sourceTrack.frameRate * MIN_FRAME_RATE_RATIO,
    hdr:
      track.hdrTransfer === sourceTrack.hdrTransfer &&
      track.bitDepth >= sourceTrack.bitDepth,
    audio: hasSameAudio(output, source),
    date: hasSameDate(output, source, takenAt),
    location: location === null || hasLocation(output, location),
  };
  const failedChecks = Object.keys(checks).filter(name => !checks[name]);
  if (failedChecks.length > 0) {
    throw createVerificationError(`mismatch in ${failedChecks.join(', ')}`);
  }
}
