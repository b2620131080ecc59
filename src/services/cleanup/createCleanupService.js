import {chunk, isEqual, noop, sumBy, throttle} from 'es-toolkit';
import {createCategoryRepository} from '../../database/categoryRepository';
import {createDecisionRepository} from '../../database/decisionRepository';
import {createGroupReviewRepository} from '../../database/groupReviewRepository';
import {createSubscriptionList} from '../../utils/createSubscriptionList';
import {subscribeToEvents} from '../../utils/subscribeToEvents';
import {CATEGORIES} from './categories';
import {getLocalBytes} from './quota';

const PREVIEW_COUNT = 4;
const CHANGE_INTERVAL_MS = 1000;
const GROUP_PAGE_SIZE = 100;

function toGroups(rows) {
  const groups = new Map();
  for (const {group, member} of rows) {
    if (!groups.has(group.groupId)) {
      groups.set(group.groupId, {...group, members: []});
    }
    const isKeeper = member.mediaId === group.keeperId;
    groups.get(group.groupId).members.push({
      ...member,
      isKeeper,
      isLookAlike: !isKeeper && member.protection === null,
    });
  }
  return [...groups.values()].map(group => ({
    ...group,
    reclaimBytes: sumBy(
      group.members.filter(member => member.isLookAlike),
      getLocalBytes,
    ),
  }));
}

/** The suggestions of each category, their totals, and the user's decisions to keep items. */
export function createCleanupService({
  platform,
  database,
  events,
  library,
  grouping,
}) {
  const {clock} = platform;
  const categoryRepository = createCategoryRepository(database);
  const groupRepository = createGroupReviewRepository(database);
  const decisionRepository = createDecisionRepository(database);
  const subscriptions = createSubscriptionList();
  const emitChange = () => events.emit('cleanupChanged');
  const emitThrottledChange = throttle(emitChange, CHANGE_INTERVAL_MS);
  let storedSummary = null;

  /** Computes the totals. `reclaimBytes` and `itemCount` count each item once. */
  async function getSummary() {
    const counts = await categoryRepository.countCategories(
      CATEGORIES,
      clock.now(),
    );
    const summary = {
      reclaimBytes: sumBy(counts, count => count.exclusiveBytes),
      itemCount: sumBy(counts, count => count.exclusiveCount),
      libraryCount: await library.countItems(),
      keptCount: await decisionRepository.countKeptItems(),
      categories: CATEGORIES.map((category, index) => ({
        category,
        ...counts[index],
      })),
    };
    if (!isEqual(summary, storedSummary)) {
      storedSummary = summary;
      // The stored copy is a cache: a full disk must not hide the totals.
      await categoryRepository.saveSummary(summary).catch(noop);
    }
    return summary;
  }

  const listCategoryItems = (category, limit) =>
    categoryRepository.listItems(category, clock.now(), limit);

  async function getGroups(groupIds) {
    const pages = [];
    for (const page of chunk(groupIds, GROUP_PAGE_SIZE)) {
      pages.push(toGroups(await groupRepository.listMembers(page)));
    }
    return pages.flat();
  }

  return {
    async load() {
      storedSummary = await categoryRepository.readSummary();
    },

    start() {
      subscriptions.add(
        subscribeToEvents(
          events,
          ['libraryChanged', 'groupsChanged', 'scanStatusChanged'],
          () => emitThrottledChange(),
        ),
      );
    },

    stop() {
      subscriptions.clear();
      emitThrottledChange.cancel();
    },

    getSummary,

    /** The last result of `getSummary`, also from an earlier launch, or null. */
    getStoredSummary: () => storedSummary,

    /** Lists a category's MediaItems, largest first, up to the optional `limit`. */
    listCategoryItems,

    /** Returns the largest items of each category, keyed by category. */
    async getPreviews() {
      const previews = {};
      for (const category of CATEGORIES) {
        previews[category] = await listCategoryItems(category, PREVIEW_COUNT);
      }
      return previews;
    },

    /** Lists `{assetId, bytes}` for a whole category, largest first. */
    listCategoryEntries: category =>
      categoryRepository.listEntries(category, clock.now()),

    /** Lists the groups that have look-alikes, and those in `pinnedGroupIds`, with the keeper as first member. */
    async listGroups(kind, {limit = -1, pinnedGroupIds = []} = {}) {
      return getGroups(
        await groupRepository.listGroupIds(kind, {limit, pinnedGroupIds}),
      );
    },

    async getGroup(groupId) {
      const [group] = await getGroups([groupId]);
      return group ?? null;
    },

    /** A kept item is left out of every category until the decision is reverted. */
    async setKept(assetIds, isKept) {
      await decisionRepository.setKept(assetIds, isKept);
      emitChange();
    },

    async setKeeper(groupId, assetId) {
      await grouping.setKeeper(groupId, assetId);
      emitChange();
    },

    async clearKeptItems() {
      await decisionRepository.clearKeptItems();
      emitChange();
    },
  };
}
