import {createGroupReviewRepository} from '../../database/groupReviewRepository';
import {GROUP_KINDS} from './categories';

const getAssetId = item => item.assetId;

/** Returns the function that checks a batch against the gallery just before its system request. */
export function createBatchVerifier({database, library}) {
  const groupRepository = createGroupReviewRepository(database);

  // An edited asset receives a new mediaId when it is refreshed.
  async function selectUnchangedItems(items) {
    const mediaIds = new Set(items.map(item => item.mediaId));
    const currentItems = await library.refreshItems(items.map(getAssetId));
    return currentItems.filter(
      item => item.isDeletable && mediaIds.has(item.mediaId),
    );
  }

  async function selectItemsWithKeeper(items, groupKind, request) {
    const listNonKeepers = () =>
      groupRepository.listNonKeepers(groupKind, items.map(getAssetId));
    const keeperAssetIds = (await listNonKeepers())
      .map(member => member.keeperAssetId)
      .filter(assetId => !request.assetIds.has(assetId));
    // Refreshing a deleted or edited keeper dissolves its group.
    const keepers = await library.refreshItems(keeperAssetIds);
    const keeperIds = new Set(keepers.map(keeper => keeper.mediaId));
    const safeAssetIds = new Set(
      (await listNonKeepers())
        .filter(member => keeperIds.has(member.keeperId))
        .filter(member => request.includesProtected || !member.protection)
        .map(getAssetId),
    );
    return items.filter(item => safeAssetIds.has(item.assetId));
  }

  /**
   * Returns the current state of the `items` that exist, are deletable and are
   * unedited. In a group category, an item also needs an unchanged keeper that
   * is outside `request.assetIds`, the Set of all ids in the request.
   */
  return async function verifyBatch(items, request) {
    const unchangedItems = await selectUnchangedItems(items);
    const groupKind = GROUP_KINDS[request.category];
    return groupKind
      ? selectItemsWithKeeper(unchangedItems, groupKind, request)
      : unchangedItems;
  };
}
