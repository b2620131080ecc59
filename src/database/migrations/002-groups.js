const MEDIA_REFERENCE = 'REFERENCES mediaItems (mediaId) ON DELETE CASCADE';

export default [
  `CREATE TABLE similarGroups (
    groupId INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL,
    keeperId INTEGER NOT NULL ${MEDIA_REFERENCE},
    keeperReason TEXT NOT NULL
  )`,
  'CREATE INDEX similarGroupsByKeeper ON similarGroups (keeperId)',
  `CREATE TABLE groupMembers (
    groupId INTEGER NOT NULL REFERENCES similarGroups (groupId) ON DELETE CASCADE,
    mediaId INTEGER NOT NULL ${MEDIA_REFERENCE},
    PRIMARY KEY (groupId, mediaId)
  ) WITHOUT ROWID`,
  'CREATE INDEX groupMembersByMedia ON groupMembers (mediaId)',

  // Items whose groups are out of date. It has no foreign key, because the
  // trigger below also runs while the item itself is being deleted.
  'CREATE TABLE regroupQueue (mediaId INTEGER PRIMARY KEY)',
  `CREATE TRIGGER dissolveGroupWithoutLookAlikes AFTER DELETE ON groupMembers
  BEGIN
    INSERT OR IGNORE INTO regroupQueue (mediaId) VALUES (OLD.mediaId);
    DELETE FROM similarGroups WHERE groupId = OLD.groupId
      AND NOT EXISTS (SELECT 1 FROM groupMembers WHERE groupId = OLD.groupId LIMIT 1 OFFSET 1);
  END`,

  // User decisions are keyed by assetId, so that they survive a rescan.
  `CREATE TABLE keeperChoices (
    choiceId INTEGER PRIMARY KEY AUTOINCREMENT,
    assetId TEXT NOT NULL,
    kind TEXT NOT NULL,
    UNIQUE (assetId, kind)
  )`,
  `CREATE TABLE excludedPairs (
    assetId TEXT NOT NULL,
    otherAssetId TEXT NOT NULL,
    PRIMARY KEY (assetId, otherAssetId)
  ) WITHOUT ROWID`,
];
