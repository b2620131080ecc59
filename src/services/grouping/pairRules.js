// The rules that decide about two scanned items without decoding them.
import {computeSharpnessRatio} from '../scan/computeSharpness';
import {computeSignatureDistance} from '../scan/computeFingerprint';

export const BURST_INTERVAL_MS = 2000;

/** The result for a pair that was rejected without a decode, which is not worth storing. */
export const RULED_OUT = Object.freeze({isMatch: false});

const MAX_FLAT_CONTRAST = 2;
const MAX_MONOCHROME_SATURATION = 1;
const MIN_COLOR_SATURATION = 3;
const MIN_POSSIBLE_DOCUMENT_BACKGROUND = 0.25;
const MIN_LIKELY_DOCUMENT_BACKGROUND = 0.45;
const MAX_FRAME_SIDE_RATIO = 1.15;
const MAX_COPY_SHARPNESS_RATIO = 1.5;
const MAX_DOCUMENT_SIGNATURE_DISTANCE = 30;
const MAX_LOSSLESS_SIGNATURE_DISTANCE = 0.1;

const isWithinRatio = (first, second, ratio) =>
  Math.max(first, second) <= ratio * Math.min(first, second);

export const hasSameDimensions = (first, second) =>
  first.width === second.width && first.height === second.height;

export const hasSameBurstId = (first, second) =>
  first.burstId !== null && first.burstId === second.burstId;

/** A nearly uniform frame, whose hash is noise. */
export const isFlat = item => item.contrast < MAX_FLAT_CONTRAST;

/** True for any photo that could show text on a plain background, where one digit matters. */
export const isPossibleDocument = item =>
  item.isScreenshot ||
  item.backgroundFraction >= MIN_POSSIBLE_DOCUMENT_BACKGROUND;

// Stricter, because a photo of a clear sky or a plain wall can be a burst frame. Cameras write no PNG.
const areLikelyDocuments = items =>
  items.every(isPossibleDocument) &&
  items.some(
    item =>
      item.mimeType === 'image/png' ||
      item.backgroundFraction >= MIN_LIKELY_DOCUMENT_BACKGROUND,
  );

/** True for pairs that exist on purpose: RAW and JPEG, colour and black-and-white, or an excluded pair. */
export function isDeliberatePair(first, second) {
  const saturations = [first.saturation, second.saturation];
  return (
    first.isRaw !== second.isRaw ||
    first.excludedAssetIds.includes(second.assetId) ||
    (Math.min(...saturations) < MAX_MONOCHROME_SATURATION &&
      Math.max(...saturations) > MIN_COLOR_SATURATION)
  );
}

export function isIdenticalPhoto(first, second) {
  return (
    first.bytes > 0 &&
    first.bytes === second.bytes &&
    first.pixelChecksum === second.pixelChecksum &&
    hasSameDimensions(first, second) &&
    computeSignatureDistance(first, second) === 0
  );
}

/** False when two documents cannot show the same content, which saves decoding them. */
export function canBeSameDocument(first, second) {
  // The thumbnail of a cloud-only asset is too small to show a changed digit.
  if (first.isCloudOnly || second.isCloudOnly) {
    return false;
  }
  const areLosslessScreenshots =
    first.losslessSize !== null && first.losslessSize === second.losslessSize;
  const maxDistance = areLosslessScreenshots
    ? MAX_LOSSLESS_SIGNATURE_DISTANCE
    : MAX_DOCUMENT_SIGNATURE_DISTANCE;
  return computeSignatureDistance(first, second) <= maxDistance;
}

/**
 * True when one camera could have taken both within the burst interval. Files
 * that were imported together share a time, so pages and screens are excluded.
 */
export function canBeConsecutiveFrames(first, second) {
  return (
    first.takenAt > 0 &&
    Math.abs(first.takenAt - second.takenAt) <= BURST_INTERVAL_MS &&
    isWithinRatio(first.width, second.width, MAX_FRAME_SIDE_RATIO) &&
    isWithinRatio(first.height, second.height, MAX_FRAME_SIDE_RATIO) &&
    !areLikelyDocuments([first, second]) &&
    ![first, second].some(item => item.isScreenshot || isFlat(item))
  );
}

/** True when two look-alikes are separate exposures of a burst, so neither is a copy of the other. */
export function areSeparateExposures(first, second) {
  if (!hasSameDimensions(first, second)) {
    return false;
  }
  // Without a capture time in the file, takenAt is the modification time.
  const hasDistinctCaptureTimes =
    first.takenAt !== second.takenAt &&
    [first, second].every(item => item.takenAt !== item.modifiedAt);
  const hasDistinctSharpness = !isWithinRatio(
    computeSharpnessRatio(first.sharpness, second.sharpness),
    1,
    MAX_COPY_SHARPNESS_RATIO,
  );
  return (
    hasSameBurstId(first, second) ||
    (canBeConsecutiveFrames(first, second) &&
      (hasDistinctCaptureTimes || hasDistinctSharpness))
  );
}
