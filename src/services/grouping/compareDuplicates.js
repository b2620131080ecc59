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
const MIN_ORIGINAL_INFORMATION_RATIO = 1.05;

function createMatch({keeper, reason}) {
  return {isMatch: true, preferredId: keeper.mediaId, reason};
}

/** Of two copies the larger is the original, unless it was made later and adds no information. */
async function selectOriginal(comparer, items) {
  const [larger, smaller] = [...items].sort(compareSize);
  if (compareSize(larger, smaller) === 0) {
    return selectKeeper(items);
  }
  const canBeDerived =
    compareAge(larger, smaller) < 0 &&
    smaller.width > 0 &&
    !larger.isCloudOnly &&
    !smaller.isCloudOnly;
  if (
    canBeDerived &&
    (await comparer.measureInformationRatio(larger, smaller)) <
      MIN_ORIGINAL_INFORMATION_RATIO
  ) {
    return {keeper: smaller, reason: 'original'};
  }
  return {
    keeper: larger,
    reason: hasSameDimensions(larger, smaller)
      ? 'original'
      : 'highestResolution',
  };
}

/** Returns `{isMatch, preferredId, reason}` for two photos whose hashes or embeddings are close. */
export async function comparePhotoDuplicates(comparer, first, second) {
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

/** Videos match only when their files are identical. */
export async function compareVideoDuplicates(gallery, first, second) {
  if (
    first.bytes !== second.bytes ||
    first.durationMs !== second.durationMs ||
    first.isCloudOnly ||
    second.isCloudOnly
  ) {
    return RULED_OUT;
  }
  const isIdentical =
    (await gallery.hashOriginal(first.assetId)) ===
    (await gallery.hashOriginal(second.assetId));
  return isIdentical
    ? createMatch(selectKeeper([first, second]))
    : {isMatch: false};
}
