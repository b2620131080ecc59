import {chunk, uniq} from 'es-toolkit';
import {createComparisonRepository} from '../../database/comparisonRepository';
import {createFingerprintRepository} from '../../database/fingerprintRepository';
import {createGroupRepository} from '../../database/groupRepository';
import {createSerialTask} from '../../utils/createSerialTask';
import {createSubscriptionList} from '../../utils/createSubscriptionList';
import {runConcurrently} from '../../utils/runConcurrently';
import {subscribeToEvents} from '../../utils/subscribeToEvents';
import {createPixelComparer} from './createPixelComparer';
import {diffGroups} from './diffGroups';
import {electGroups} from './electGroups';
import {loadMatcher} from './loadMatcher';
import {BURST_INTERVAL_MS} from './pairRules';

const MIN_DUPLICATE_COSINE = 0.97;
const MIN_BURST_COSINE = 0.92;
// Bounds the decodes per photo in a cluster of thousands of similar screenshots.
const NEIGHBOR_LIMIT = 8;
// One batch of the scan. Each page prepares about 20 statements, whatever its size.
const PAGE_SIZE = 128;
const NEIGHBOR_PAGE_SIZE = 256;
const COMPARISON_CONCURRENCY = 2;

const toCandidates = (kind, pairs) => pairs.map(mediaIds => ({kind, mediaIds}));

/** Maintains duplicate and burst groups. Each change regroups only the items connected to it. */
export function createGroupingService({
  platform,
  database,
  events,
  library,
  content,
}) {
  const groupRepository = createGroupRepository(database);
  const comparisonRepository = createComparisonRepository(database);
  const fingerprintRepository = createFingerprintRepository(database);
  const comparer = createPixelComparer(platform);
  const subscriptions = createSubscriptionList();
  const regroupTask = createSerialTask(processQueue);
  let controller = new AbortController();

  function createMatcher(mediaIds) {
    return loadMatcher(
      {
        library,
        comparer,
        repository: comparisonRepository,
        signal: controller.signal,
      },
      mediaIds,
    );
  }

  /** Calls `compare(matcher, candidate, items)` for each candidate and returns the ids that match. */
  async function matchCandidates(candidates, compare) {
    const matcher = await createMatcher(
      uniq(candidates.flatMap(candidate => candidate.mediaIds)),
    );
    const matchedIds = [];
    await runConcurrently(
      candidates,
      COMPARISON_CONCURRENCY,
      async candidate => {
        const items = candidate.mediaIds.map(mediaId =>
          matcher.itemsById.get(mediaId),
        );
        if (
          items.every(Boolean) &&
          (await compare(matcher, candidate, items)).isMatch
        ) {
          matchedIds.push(...candidate.mediaIds);
        }
      },
    );
    await matcher.saveResults();
    return uniq(matchedIds);
  }

  async function matchScannedItems(mediaIds) {
    const candidates = [
      ...toCandidates(
        'duplicate',
        await fingerprintRepository.findHashNeighbors(mediaIds, NEIGHBOR_LIMIT),
      ),
      ...toCandidates(
        'duplicate',
        await comparisonRepository.findSameSizeVideos(mediaIds),
      ),
      ...toCandidates(
        'burst',
        await comparisonRepository.findBurstCandidates(
          mediaIds,
          BURST_INTERVAL_MS,
        ),
      ),
    ];
    await matchCandidates(candidates, (matcher, {kind}, items) =>
      matcher.compareItems(kind, ...items),
    );
  }

  async function regroupConnectedItems(seedIds) {
    const mediaIds = await comparisonRepository.findConnectedIds(seedIds);
    if (mediaIds.length === 0) {
      return;
    }
    const matcher = await createMatcher(mediaIds);
    const groups = await electGroups(
      matcher,
      await groupRepository.getKeeperChoices(mediaIds),
    );
    await matcher.saveResults();
    const changes = diffGroups(
      await groupRepository.getGroupsByKeeper(mediaIds),
      groups,
    );
    if (
      changes.removedGroupIds.length === 0 &&
      changes.insertedGroups.length === 0
    ) {
      return;
    }
    try {
      await groupRepository.replaceGroups(changes);
      events.emit('groupsChanged');
    } catch (error) {
      // A member that was removed during the election violates a foreign key.
      if (
        (await comparisonRepository.getScannedItems(mediaIds)).length ===
        matcher.itemsById.size
      ) {
        throw error;
      }
      await regroupConnectedItems(mediaIds);
    }
  }

  async function processQueue() {
    try {
      let entries = await groupRepository.listQueueEntries(PAGE_SIZE);
      while (entries.length > 0 && !controller.signal.aborted) {
        const mediaIds = entries.map(entry => entry.mediaId);
        await matchScannedItems(mediaIds);
        await regroupConnectedItems(mediaIds);
        await groupRepository.dequeueThrough(
          entries[entries.length - 1].entryId,
        );
        entries = await groupRepository.listQueueEntries(PAGE_SIZE);
      }
    } finally {
      comparer.clearCache();
    }
  }

  // The queue is stored, so the next scan repeats a failed pass and reports its error.
  const regroupInBackground = () => Promise.allSettled([regroupTask.run()]);

  async function matchNeighbor(matcher, {cosine}, items) {
    const burst = matcher.addBurstMatch(...items);
    const isDuplicate =
      cosine >= MIN_DUPLICATE_COSINE &&
      (await matcher.compareItems('duplicate', ...items)).isMatch;
    return {isMatch: burst.isMatch || isDuplicate};
  }

  return {
    start() {
      controller = new AbortController();
      subscriptions.add(
        subscribeToEvents(
          events,
          ['libraryChanged'],
          ({removedMediaIds}) =>
            removedMediaIds.length > 0 && regroupInBackground(),
        ),
      );
    },

    async stop() {
      subscriptions.clear();
      controller.abort();
      await regroupTask.waitUntilIdle();
      await comparer.release();
    },

    /** Resolves when the groups reflect every scanned, edited and removed item. */
    regroupPending: regroupTask.run,

    /** Adds the duplicates and burst frames that the embeddings of `mediaIds` reveal. */
    async groupEmbeddedItems(mediaIds) {
      const neighbors = await content.findNeighbors(
        mediaIds,
        MIN_BURST_COSINE,
        {limit: NEIGHBOR_LIMIT},
      );
      for (const page of chunk(neighbors, NEIGHBOR_PAGE_SIZE)) {
        const candidates = page.map(({mediaId, neighborId, cosine}) => ({
          mediaIds: [mediaId, neighborId],
          cosine,
        }));
        await groupRepository.enqueueItems(
          await matchCandidates(candidates, matchNeighbor),
        );
      }
      await regroupTask.run();
    },

    /** The choice holds for any later group of the same kind that contains the asset. */
    async setKeeper(groupId, assetId) {
      await groupRepository.saveKeeperChoice(groupId, assetId);
      events.emit('groupsChanged');
      regroupInBackground();
    },

    /** Records that the user keeps both assets on purpose, so neither is offered in favour of the other. */
    async excludePair(assetId, otherAssetId) {
      await groupRepository.saveExcludedPair(assetId, otherAssetId);
      await regroupTask.run();
    },
  };
}
