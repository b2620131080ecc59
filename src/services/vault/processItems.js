import {sumBy} from 'es-toolkit';
import {ErrorCode} from '../../utils/errors';

/**
 * Runs `processItem(item, reportFraction)` on each item in turn. A failure affects only its item, and cancellation
 * ends the run. `reportFraction` throws once the run is cancelled.
 */
export async function processItems(
  items,
  {session, signal, onProgress},
  processItem,
) {
  const getWeight = item => Math.max(item.bytes, 1);
  const totalWeight = sumBy(items, getWeight);
  const results = [];
  const failures = [];
  let completedWeight = 0;

  for (const [index, item] of items.entries()) {
    const weightBeforeItem = completedWeight;
    const reportFraction = itemFraction => {
      session.throwIfCancelled(signal);
      const fraction =
        (weightBeforeItem + itemFraction * getWeight(item)) / totalWeight;
      onProgress?.({completedCount: index, totalCount: items.length, fraction});
    };
    try {
      reportFraction(0);
      results.push(await processItem(item, reportFraction));
    } catch (error) {
      if (error.code === ErrorCode.CANCELLED) {
        return {results, failures, isCancelled: true};
      }
      failures.push({fileName: item.fileName, code: error.code});
    }
    completedWeight += getWeight(item);
  }
  return {results, failures, isCancelled: false};
}

/** Adapts `reportFraction` to the `onChunk` callback of a vault file. */
export function createChunkReporter(totalBytes, reportFraction) {
  let processedBytes = 0;
  return length => {
    processedBytes += length;
    reportFraction(processedBytes / totalBytes);
  };
}
