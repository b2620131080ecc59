import {GROUP_MEMBERS, IS_LOOK_ALIKE, PROTECTION} from './cleanupPredicates';
import {toMediaItem} from './mediaRepository';

export function createGroupReviewRepository(database) {
  return {
    /**
     * Lists the ids of the groups that have a look-alike or are among
     * `pinnedGroupIds`, newest first. A negative `limit` means all groups.
     */
    async listGroupIds(kind, {limit, pinnedGroupIds}) {
      const {rows} = await database.execute(
        `SELECT groupId FROM ${GROUP_MEMBERS} WHERE kind = ? GROUP BY groupId
         HAVING MAX(${IS_LOOK_ALIKE}) OR groupId IN (SELECT value FROM json_each(?))
         ORDER BY MAX(item.takenAt) DESC, groupId LIMIT ?`,
        [kind, JSON.stringify(pinnedGroupIds), limit],
      );
      return rows.map(row => row.groupId);
    },

    /** Returns `{group, member}` rows in the order of `groupIds`, with each keeper first. */
    async listMembers(groupIds) {
      const {rows} = await database.execute(
        `SELECT similarGroups.*, item.*, ${PROTECTION} AS protection
         FROM json_each(?) AS requested CROSS JOIN ${GROUP_MEMBERS}
         WHERE groupId = requested.value
         ORDER BY requested.key, item.mediaId != keeperId, item.takenAt, item.mediaId`,
        [JSON.stringify(groupIds)],
      );
      return rows.map(({groupId, kind, keeperId, keeperReason, ...item}) => ({
        group: {groupId, kind, keeperId, keeperReason},
        member: toMediaItem(item),
      }));
    },

    /** Returns `{assetId, protection, keeperId, keeperAssetId}` for the non-keepers among `assetIds`. */
    async listNonKeepers(kind, assetIds) {
      const {rows} = await database.execute(
        `SELECT item.assetId, ${PROTECTION} AS protection, keeperId, keeper.assetId AS keeperAssetId
         FROM mediaItems AS item
         CROSS JOIN groupMembers USING (mediaId)
         CROSS JOIN similarGroups USING (groupId)
         CROSS JOIN mediaItems AS keeper ON keeper.mediaId = keeperId
         WHERE item.assetId IN (SELECT value FROM json_each(?)) AND kind = ? AND item.mediaId != keeperId`,
        [JSON.stringify(assetIds), kind],
      );
      return rows;
    },
  };
}
