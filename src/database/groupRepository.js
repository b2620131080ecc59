const REQUESTED_IDS = '(SELECT value FROM json_each(?))';

function buildEnqueue(column, values) {
  return {
    sql: `REPLACE INTO regroupQueue (mediaId) SELECT mediaId FROM mediaItems WHERE ${column} IN ${REQUESTED_IDS}`,
    params: [JSON.stringify(values)],
  };
}

function buildGroupInserts({
  groupId = null,
  kind,
  keeperId,
  keeperReason,
  memberIds,
}) {
  return [
    {
      sql: 'INSERT INTO similarGroups (groupId, kind, keeperId, keeperReason) VALUES (?, ?, ?, ?)',
      params: [groupId, kind, keeperId, keeperReason],
    },
    {
      sql: `INSERT INTO groupMembers (groupId, mediaId)
        SELECT (SELECT groupId FROM similarGroups WHERE keeperId = ? AND kind = ?), value FROM json_each(?)`,
      params: [keeperId, kind, JSON.stringify(memberIds)],
    },
  ];
}

export function createGroupRepository(database) {
  return {
    async listQueueEntries(limit) {
      const {rows} = await database.execute(
        'SELECT entryId, mediaId FROM regroupQueue ORDER BY entryId LIMIT ?',
        [limit],
      );
      return rows;
    },

    async dequeueThrough(entryId) {
      await database.execute('DELETE FROM regroupQueue WHERE entryId <= ?', [
        entryId,
      ]);
    },

    enqueueItems: mediaIds =>
      database.executeBatch([buildEnqueue('mediaId', mediaIds)]),

    /** Returns the groups whose keeper is among `mediaIds`, with `memberIds` in ascending order. */
    async getGroupsByKeeper(mediaIds) {
      const {rows} = await database.execute(
        `SELECT *, (
           SELECT json_group_array(mediaId ORDER BY mediaId) FROM groupMembers WHERE groupId = similarGroups.groupId
         ) AS memberIds
         FROM similarGroups WHERE keeperId IN ${REQUESTED_IDS}`,
        [JSON.stringify(mediaIds)],
      );
      return rows.map(row => ({...row, memberIds: JSON.parse(row.memberIds)}));
    },

    /** Returns `{mediaId, kind}` for each item that the user chose as a keeper, latest choice first. */
    async getKeeperChoices(mediaIds) {
      const {rows} = await database.execute(
        `SELECT mediaId, kind FROM mediaItems CROSS JOIN keeperChoices USING (assetId)
         WHERE mediaId IN ${REQUESTED_IDS} ORDER BY choiceId DESC`,
        [JSON.stringify(mediaIds)],
      );
      return rows;
    },

    /** Rejects, and changes nothing, if a member of an inserted group no longer exists. */
    replaceGroups({removedGroupIds, insertedGroups}) {
      return database.executeBatch([
        {
          sql: `DELETE FROM similarGroups WHERE groupId IN ${REQUESTED_IDS}`,
          params: [JSON.stringify(removedGroupIds)],
        },
        ...insertedGroups.flatMap(buildGroupInserts),
      ]);
    },

    /** Changes nothing if the asset is not a member of the group. */
    saveKeeperChoice(groupId, assetId) {
      const membership = `FROM groupMembers JOIN mediaItems USING (mediaId) JOIN similarGroups AS chosen USING (groupId)
        WHERE chosen.groupId = ? AND assetId = ?`;
      return database.executeBatch([
        {
          sql: `REPLACE INTO keeperChoices (assetId, kind) SELECT assetId, kind ${membership}`,
          params: [groupId, assetId],
        },
        {
          sql: `UPDATE similarGroups SET keeperId = choice.mediaId, keeperReason = 'chosen'
            FROM (SELECT groupId, mediaId ${membership}) AS choice WHERE similarGroups.groupId = choice.groupId`,
          params: [groupId, assetId],
        },
        buildEnqueue('assetId', [assetId]),
      ]);
    },

    saveExcludedPair(assetId, otherAssetId) {
      return database.executeBatch([
        {
          sql: 'REPLACE INTO excludedPairs (assetId, otherAssetId) VALUES (?, ?), (?, ?)',
          params: [assetId, otherAssetId, otherAssetId, assetId],
        },
        buildEnqueue('assetId', [assetId, otherAssetId]),
      ]);
    },
  };
}
