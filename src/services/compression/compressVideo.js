import {sumBy} from 'es-toolkit';
import {assertSufficientSaving, planVideoEncoding} from './compressionPolicy';
import {
  createFormatError,
  createSkipError,
  rejectMalformedOutput,
  SkipReason,
} from './jobErrors';
import {isMovieFile, readMovie} from './mp4/readMovie';
import {verifyVideo} from './verifyVideo';

const CONTAINER_BY_OS = {
  android: {extension: 'mp4', mimeType: 'video/mp4'},
  ios: {extension: 'mov', mimeType: 'video/quicktime'},
};
const MIN_SLOW_MOTION_FRAME_RATE = 100;

function assertSupportedTracks(
  {videoTracks, audioTracks, hasAuxiliaryVideo, isFragmented},
  os,
) {
  if (
    videoTracks.length !== 1 ||
    hasAuxiliaryVideo ||
    videoTracks[0].hasProjection ||
    isFragmented
  ) {
    throw createSkipError(
      SkipReason.UNSUPPORTED_FORMAT,
      'Movie is fragmented or is not a single flat video track',
    );
  }
  // Media3 Transformer writes one audio track.
  if (os === 'android' && audioTracks.length > 1) {
    throw createSkipError(
      SkipReason.UNSUPPORTED_FORMAT,
      `Movie has ${audioTracks.length} audio tracks`,
    );
  }
  const {durationMs, frameRate, isHdr, hdrTransfer} = videoTracks[0];
  // Log footage and Dolby Vision without an HLG or PQ base layer would change colour.
  if (isHdr && hdrTransfer === null) {
    throw createSkipError(
      SkipReason.UNSUPPORTED_FORMAT,
      'Video has more than 8 bits and neither the HLG nor the PQ transfer',
    );
  }
  if (
    ![durationMs, frameRate].every(value => Number.isFinite(value) && value > 0)
  ) {
    throw createFormatError(
      `Video track has durationMs ${durationMs} and frameRate ${frameRate}`,
    );
  }
}

function assertEncodable(source, {canEncodeHevc, canEncodeHdr}) {
  const [{frameRate, isHdr}] = source.videoTracks;
  if (!canEncodeHevc) {
    throw createSkipError(
      SkipReason.NO_ENCODER,
      'The device has no H.265 encoder',
    );
  }
  // Galleries store the slowed range in vendor data that no transcoder carries over.
  if (
    Math.max(frameRate, source.captureFrameRate ?? 0) >=
    MIN_SLOW_MOTION_FRAME_RATE
  ) {
    throw createSkipError(
      SkipReason.SLOW_MOTION,
      `Video has frameRate ${frameRate} and captureFrameRate ${source.captureFrameRate}`,
    );
  }
  if (isHdr && !canEncodeHdr) {
    throw createSkipError(
      SkipReason.HDR_UNSUPPORTED,
      'The video is HDR and the device has no HDR encoder',
    );
  }
}

/**
 * Writes a verified H.265 copy of the video at `inputPath` into `workDirectory`. The gallery's
 * `takenAt` and `location` are written only where the file has none of its own.
 */
export async function compressVideo(
  platform,
  {inputPath, workDirectory, takenAt, location, onProgress, signal},
) {
  const {files, videoTranscoder, os} = platform;
  if (!(await isMovieFile(files, inputPath))) {
    throw createSkipError(
      SkipReason.UNSUPPORTED_FORMAT,
      `File at inputPath ${inputPath} is not MP4 or QuickTime`,
    );
  }
  const source = await readMovie(files, inputPath);
  assertSupportedTracks(source, os);
  assertEncodable(source, await videoTranscoder.getCapabilities());

  const originalBytes = await files.getSize(inputPath);
  const {videoBitrate, expectedBytes} = planVideoEncoding({
    originalBytes,
    videoTrack: source.videoTracks[0],
    audioBytes: sumBy(source.audioTracks, track => track.bytes),
  });
  assertSufficientSaving(originalBytes, expectedBytes);

  const container = CONTAINER_BY_OS[os];
  const outputPath = `${workDirectory}/result.${container.extension}`;
  const capture = {
    takenAt: source.createdAt ?? takenAt,
    location: source.location ?? location,
  };
  await videoTranscoder.transcode({
    inputPath,
    outputPath,
    videoBitrate,
    ...capture,
    onProgress,
    signal,
  });

  verifyVideo({
    source,
    output: await readMovie(files, outputPath).catch(rejectMalformedOutput),
    ...capture,
  });
  const bytes = await files.getSize(outputPath);
  assertSufficientSaving(originalBytes, bytes);
  return {path: outputPath, ...container, bytes};
}
