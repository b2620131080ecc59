import {maxBy} from 'es-toolkit';
import {computeSharpnessRatio} from '../scan/computeSharpness';

// Scores within this ratio of edge energy look equally sharp.
const SHARPNESS_TIE_RATIO = 1.1;

export const countPixels = item => item.width * item.height;

/** Returns `{keeper, reason}`: the sharpest item, then the highest resolution, then the newest. */
export function selectKeeper(items) {
  const maxSharpness = maxBy(items, item => item.sharpness).sharpness;
  const sharpestItems = items.filter(
    item =>
      item.sharpness === maxSharpness ||
      computeSharpnessRatio(maxSharpness, item.sharpness) <=
        SHARPNESS_TIE_RATIO,
  );
  if (sharpestItems.length === 1) {
    return {keeper: sharpestItems[0], reason: 'sharpest'};
  }
  const maxPixelCount = countPixels(maxBy(sharpestItems, countPixels));
  const largestItems = sharpestItems.filter(
    item => countPixels(item) === maxPixelCount,
  );
  if (largestItems.length === 1) {
    return {keeper: largestItems[0], reason: 'highestResolution'};
  }
  const [keeper] = largestItems.sort(
    (first, second) =>
      compareAge(first, second) || first.mediaId - second.mediaId,
  );
  return {keeper, reason: 'newest'};
}

/** Negative when `first` is newer than `second`. */
export function compareAge(first, second) {
  return second.takenAt - first.takenAt || second.modifiedAt - first.modifiedAt;
}

/** Negative when `first` has more pixels than `second`, or as many and more bytes. */
export function compareSize(first, second) {
  return countPixels(second) - countPixels(first) || second.bytes - first.bytes;
}
