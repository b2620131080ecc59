import {
  areSeparateExposures,
  canBeConsecutiveFrames,
  canBeSameDocument,
  hasSameDimensions,
  isFlat,
  isIdenticalPhoto,
  isPossibleDocument,
  RULED_OUT,
} from './pairRules';
import {compareAge, compareSize, selectKeeper} from './selectKeeper';

// Differences are in 8-bit levels. At 1,024 pixels one changed digit of small
// grey text exceeds the document limit, and JPEG quality 20 does not.
const DOCUMENT_LIMITS = {side: 1024, maxLumaDifference: 18};
const PHOTO_LIMITS = {side: 320, maxLumaDifference: 20};
const MAX_CHROMA_DIFFERENCE = 40;
// Two dark frames differ little because they hold only noise, which does not correlate.
const MIN_DETAIL_CORRELATION = 0.8;
const MIN_SHARPER_DETAIL_RATIO = 1.5;
const MAX_REENCODED_INFORMATION_RATIO = 1.05;
const MAX_ENLARGED_INFORMATION_RATIO = 1.25;

function createMatch({keeper, reason}) {
  return {isMatch: true, preferredId: keeper.mediaId, reason};
}

/** True when `larger` was made later from `smaller`, by enlarging it or saving it at a higher quality. */
async function isDerivedFromSmaller(comparer, larger, smaller) {
  const isComparable =
    smaller.width > 0 && !larger.isCloudOnly && !smaller.isCloudOnly;
  // No camera writes WebP, so such a file is a copy whatever its date.
  if (
    !isComparable ||
    compareAge(larger, smaller) >= 0 ||
    smaller.mimeType === 'image/webp'
  ) {
    return false;
  }
  const maxRatio = hasSameDimensions(larger, smaller)
    ? MAX_REENCODED_INFORMATION_RATIO
    : MAX_ENLARGED_INFORMATION_RATIO;
  return (await comparer.measureInformationRatio(larger, smaller)) <= maxRatio;
}

async function selectOriginal(comparer, items) {
  const [larger, smaller] = [...items].sort(compareSize);
  if (compareSize(larger, smaller) === 0) {
    return selectKeeper(items);
  }
  if (await isDerivedFromSmaller(comparer, larger, smaller)) {
    return {keeper: smaller, reason: 'original'};
  }
  return {
    keeper: larger,
    reason: hasSameDimensions(larger, smaller)
      ? 'original'
      : 'highestResolution',
  };
}

async function compareStillImages(comparer, first, second) {
  if (isIdenticalPhoto(first, second)) {
    return createMatch(selectKeeper([first, second]));
  }
  const isDocumentPair =
    isPossibleDocument(first) || isPossibleDocument(second);
  if (
    isFlat(first) ||
    isFlat(second) ||
    areSeparateExposures(first, second) ||
    (isDocumentPair && !canBeSameDocument(first, second))
  ) {
    return RULED_OUT;
  }

  const limits = isDocumentPair ? DOCUMENT_LIMITS : PHOTO_LIMITS;
  const {lumaDifference, chromaDifference, detailCorrelation, detailRatio} =
    await comparer.measureDifference(first, second, limits.side);
  if (
    lumaDifference > limits.maxLumaDifference ||
    chromaDifference > MAX_CHROMA_DIFFERENCE ||
    detailCorrelation < MIN_DETAIL_CORRELATION
  ) {
    return {isMatch: false};
  }
  if (Math.max(detailRatio, 1 / detailRatio) >= MIN_SHARPER_DETAIL_RATIO) {
    // Two very blurred frames share the lowest sharpness score but still differ here.
    return canBeConsecutiveFrames(first, second)
      ? {isMatch: false}
      : createMatch({
          keeper: detailRatio > 1 ? first : second,
          reason: 'sharpest',
        });
  }
  return createMatch(await selectOriginal(comparer, [first, second]));
}

/** Returns `{isMatch, preferredId, reason}` for two photos whose hashes or embeddings are close. */
export async function comparePhotoDuplicates(comparer, first, second) {
  const result = await compareStillImages(comparer, first, second);
  // A still copy lacks the video of its Live Photo, whatever its pixels.
  return result.isMatch && first.isLivePhoto !== second.isLivePhoto
    ? createMatch({
        keeper: first.isLivePhoto ? first : second,
        reason: 'original',
      })
    : result;
}

/** Videos match only when their files are identical. */
export async function compareVideoDuplicates(comparer, first, second) {
  if (
    first.bytes !== second.bytes ||
    first.durationMs !== second.durationMs ||
    first.isCloudOnly ||
    second.isCloudOnly
  ) {
    return RULED_OUT;
  }
  const isIdentical = await comparer.hasIdenticalFiles(first, second);
  return isIdentical
    ? createMatch(selectKeeper([first, second]))
    : {isMatch: false};
}
