import {mapValues} from 'es-toolkit';
import alignmentGraph from '../../assets/graphs/scanAlignment.generated';
import coefficientGraph from '../../assets/graphs/scanCoefficient.generated';
import differenceGraph from '../../assets/graphs/scanDifference.generated';
import {createError, ErrorCode} from '../../utils/errors';
import {readPixels, toPixelTensor} from '../library/readPixels';
import {createLazySession} from '../scan/createLazySession';
import {hasSameDimensions} from './pairRules';

const MIN_COMPARISON_SIDE = 32;
const THUMBNAIL_SIDE = 48;
const MAX_CACHED_THUMBNAIL_COUNT = 256;
const CROP_SIDE = 512;
// A multiple of the JPEG block size, so that a crop keeps the block grid.
const CROP_ALIGNMENT = 16;

/** The size of the smaller photo, limited to `maxSide`. An unknown dimension counts as `maxSide`. */
function getCommonSize(first, second, maxSide) {
  const width = Math.min(first.width, second.width) || maxSide;
  const height = Math.min(first.height, second.height) || maxSide;
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return mapValues({width, height}, side =>
    Math.max(MIN_COMPARISON_SIDE, Math.round(side * scale)),
  );
}

function getCenterCrop({width, height}) {
  const size = mapValues({width, height}, side => Math.min(CROP_SIDE, side));
  const getOffset = (side, cropSide) =>
    CROP_ALIGNMENT * Math.floor((side - cropSide) / 2 / CROP_ALIGNMENT);
  return {
    ...size,
    region: {
      x: getOffset(width, size.width) / width,
      y: getOffset(height, size.height) / height,
      width: size.width / width,
      height: size.height / height,
    },
  };
}

function throwReadError(item, cause) {
  throw createError(
    ErrorCode.DECODE_FAILED,
    `Cannot read asset "${item.assetId}": ${cause.message}`,
    cause,
  );
}

/** Measures how two items differ. Any failure to read one rejects with DECODE_FAILED. */
export function createPixelComparer(platform) {
  const sessions = mapValues(
    {
      alignment: alignmentGraph,
      coefficient: coefficientGraph,
      difference: differenceGraph,
    },
    graph => createLazySession(platform, graph),
  );
  // A burst frame is compared with several of its neighbours.
  const thumbnails = new Map();

  function readTensor(item, options) {
    return readPixels(platform.gallery, item.assetId, {
      ...options,
      fit: 'fill',
    }).then(toPixelTensor, error => throwReadError(item, error));
  }

  function hashFile(item) {
    return platform.gallery
      .hashOriginal(item.assetId)
      .catch(error => throwReadError(item, error));
  }

  function readThumbnail(item) {
    if (!thumbnails.has(item.mediaId)) {
      thumbnails.set(
        item.mediaId,
        readTensor(item, {width: THUMBNAIL_SIDE, height: THUMBNAIL_SIDE}),
      );
    }
    const thumbnail = thumbnails.get(item.mediaId);
    if (thumbnails.size > MAX_CACHED_THUMBNAIL_COUNT) {
      thumbnails.delete(thumbnails.keys().next().value);
    }
    return thumbnail;
  }

  async function runGraph(session, feeds) {
    return mapValues(await session.run(feeds), output => output.data[0]);
  }

  return {
    /** Returns `{lumaDifference, chromaDifference, detailCorrelation, detailRatio}`. */
    async measureDifference(firstItem, secondItem, maxSide) {
      const size = getCommonSize(firstItem, secondItem, maxSide);
      const [first, second] = await Promise.all(
        [firstItem, secondItem].map(item => readTensor(item, size)),
      );
      return runGraph(sessions.difference, {first, second});
    },

    /** Returns the correlation of two frames at their best alignment. */
    async measureAlignedCorrelation(firstItem, secondItem) {
      const [first, second] = await Promise.all(
        [firstItem, secondItem].map(readThumbnail),
      );
      return (await runGraph(sessions.alignment, {first, second})).correlation;
    },

    /** Returns how many times more information `larger` holds than `smaller`, at the resolution of `larger`. */
    async measureInformationRatio(larger, smaller) {
      const crop = getCenterCrop(larger);
      const tensors = await Promise.all(
        [larger, smaller].map(item => readTensor(item, crop)),
      );
      const [first, second] = await Promise.all(
        tensors.map(pixels => runGraph(sessions.coefficient, {pixels})),
      );
      return hasSameDimensions(larger, smaller)
        ? first.nonzeroFraction / second.nonzeroFraction
        : first.highFrequencyEnergy / second.highFrequencyEnergy;
    },

    hasIdenticalFiles: async (first, second) =>
      (await hashFile(first)) === (await hashFile(second)),

    clearCache: () => thumbnails.clear(),
    release: () =>
      Promise.all(Object.values(sessions).map(session => session.release())),
  };
}
