import {chunk} from 'es-toolkit';
import {createError, ErrorCode} from '../../utils/errors';
import {compareBurstFrames} from './compareBurstFrames';
import {
  comparePhotoDuplicates,
  compareVideoDuplicates,
} from './compareDuplicates';
import {
  canBeConsecutiveFrames,
  hasSameBurstId,
  isDeliberatePair,
  RULED_OUT,
} from './pairRules';

const PAGE_SIZE = 250;

const orderPair = (first, second) =>
  first.mediaId < second.mediaId ? [first, second] : [second, first];
const createKey = (kind, firstId, secondId) => `${kind}:${firstId}:${secondId}`;

function canMatch(kind, first, second) {
  return (
    first.type === second.type &&
    !isDeliberatePair(first, second) &&
    (kind === 'duplicate' ||
      hasSameBurstId(first, second) ||
      canBeConsecutiveFrames(first, second))
  );
}

/**
 * Loads the scanned items among `mediaIds` and their stored comparisons. The
 * matcher compares any other pair on demand and stores the result, so no pair
 * is decoded twice.
 */
export async function loadMatcher(
  {library, comparer, repository, signal},
  mediaIds,
) {
  const itemsById = new Map();
  const storedComparisons = [];
  for (const page of chunk(mediaIds, PAGE_SIZE)) {
    (await repository.getScannedItems(page)).forEach(item =>
      itemsById.set(item.mediaId, item),
    );
    (await repository.getComparisons(page)).forEach(comparison =>
      storedComparisons.push(comparison),
    );
  }
  const results = new Map(
    storedComparisons.map(row => [
      createKey(row.kind, row.firstId, row.secondId),
      row,
    ]),
  );
  const newComparisons = [];

  function recordResult(kind, first, second, result) {
    if (result !== RULED_OUT) {
      newComparisons.push({
        kind,
        firstId: first.mediaId,
        secondId: second.mediaId,
        ...result,
      });
    }
    return result;
  }

  function compareContent(kind, first, second) {
    if (kind === 'burst') {
      return compareBurstFrames(comparer, first, second);
    }
    return first.type === 'video'
      ? compareVideoDuplicates(comparer, first, second)
      : comparePhotoDuplicates(comparer, first, second);
  }

  async function computeResult(kind, first, second) {
    if (signal.aborted) {
      throw createError(ErrorCode.CANCELLED, 'Grouping was stopped');
    }
    try {
      return recordResult(
        kind,
        first,
        second,
        await compareContent(kind, first, second),
      );
    } catch (error) {
      if (error.code !== ErrorCode.DECODE_FAILED) {
        throw error;
      }
      // Drops the row of a removed or edited asset, and rejects if access was revoked.
      await library.refreshItems([first.assetId, second.assetId]);
      return RULED_OUT;
    }
  }

  return {
    itemsById,
    storedComparisons,

    /** Returns `{isMatch, preferredId, reason}`; the last two are set for duplicates. */
    async compareItems(kind, item, otherItem) {
      const [first, second] = orderPair(item, otherItem);
      if (!canMatch(kind, first, second)) {
        return RULED_OUT;
      }
      const key = createKey(kind, first.mediaId, second.mediaId);
      if (!results.has(key)) {
        results.set(key, computeResult(kind, first, second));
      }
      return results.get(key);
    },

    /** Matches two items with close embeddings as a burst if the other burst rules hold. */
    addBurstMatch(item, otherItem) {
      const [first, second] = orderPair(item, otherItem);
      return canMatch('burst', first, second)
        ? recordResult('burst', first, second, {isMatch: true})
        : RULED_OUT;
    },

    saveResults: () => repository.saveComparisons(newComparisons.splice(0)),
  };
}
