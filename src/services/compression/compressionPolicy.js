import {createSkipError, SkipReason} from './jobErrors';

/** A result must be at least 20% smaller than its original. */
const MAX_RESULT_RATIO = 0.8;
const VIDEO_RESULT_RATIO = 1 / 3;
/** Lower bound of the H.265 bitrate: 2.2 Mbit/s at 1080p30 and 8.7 Mbit/s at 2160p30. */
const MIN_VIDEO_BITS_PER_PIXEL = 0.035;
/** The gallery listing has no frame rate, so estimates assume this one. */
const ASSUMED_FRAME_RATE = 30;

/** Below Android's limit of 2,000 items per trash request, so a batch needs one confirmation. */
export const MAX_BATCH_SIZE = 1000;

/** ImageIO's quality scale gives larger files than libjpeg's for the same value. */
export const JPEG_QUALITY_BY_OS = {android: 0.8, ios: 0.6};

/**
 * Selects candidates and estimates their result from the gallery listing alone. The estimate is
 * the larger of `resultRatio` times the size and `minResultBytesPerPixel` times the pixel count
 * (per second, for a video).
 */
export const CANDIDATE_RULES = {
  video: {
    minBytes: 10e6,
    // files.readBytes cannot reach a moov box beyond 2 GiB.
    maxBytes: 2 ** 31 - 1,
    maxPixelCount: 7680 * 4320,
    resultRatio: VIDEO_RESULT_RATIO,
    minResultBytesPerPixel: (MIN_VIDEO_BITS_PER_PIXEL * ASSUMED_FRAME_RATE) / 8,
    maxResultRatio: MAX_RESULT_RATIO,
  },
  photo: {
    minBytes: 1e6,
    // The file is held in JavaScript memory, and the encoder holds two full bitmaps.
    maxBytes: 32e6,
    maxPixelCount: 65e6,
    resultRatio: 0.5,
    minResultBytesPerPixel: 0.08,
    maxResultRatio: MAX_RESULT_RATIO,
  },
};

export function assertSufficientSaving(originalBytes, resultBytes) {
  if (resultBytes > originalBytes * MAX_RESULT_RATIO) {
    throw createSkipError(
      SkipReason.SMALL_SAVING,
      `resultBytes ${resultBytes} exceeds ${MAX_RESULT_RATIO} of originalBytes ${originalBytes}`,
    );
  }
}

/** Returns the video bitrate that gives a third of `originalBytes` with the audio copied, and the size it leads to. */
export function planVideoEncoding({originalBytes, videoTrack, audioBytes}) {
  const {width, height, frameRate, durationMs} = videoTrack;
  const durationSeconds = durationMs / 1000;
  const targetBitrate =
    ((originalBytes * VIDEO_RESULT_RATIO - audioBytes) * 8) / durationSeconds;
  const videoBitrate = Math.round(
    Math.max(
      targetBitrate,
      width * height * frameRate * MIN_VIDEO_BITS_PER_PIXEL,
    ),
  );
  return {
    videoBitrate,
    expectedBytes: Math.round(
      (videoBitrate * durationSeconds) / 8 + audioBytes,
    ),
  };
}
