const MEDIA_REFERENCE = 'REFERENCES mediaItems (mediaId) ON DELETE CASCADE';

export default [
  // hash has 63 bits, so JavaScript reads and writes it as two halves.
  // losslessSize encodes the dimensions of a PNG screenshot and is otherwise null.
  `CREATE TABLE fingerprints (
    mediaId INTEGER PRIMARY KEY ${MEDIA_REFERENCE},
    hash INTEGER NOT NULL,
    ${Array.from({length: 12}, (_, index) => `signature${index} INTEGER NOT NULL`).join(', ')},
    contrast REAL NOT NULL,
    saturation REAL NOT NULL,
    backgroundFraction REAL NOT NULL,
    losslessSize INTEGER
  )`,
  ...[0, 16, 32, 48].map(
    shift =>
      `CREATE INDEX fingerprintsByBand${shift} ON fingerprints ((hash >> ${shift}) & 65535, losslessSize, hash)`,
  ),

  // The result of comparing two items, with firstId < secondId. For duplicates,
  // preferredId is the one to keep.
  `CREATE TABLE comparisons (
    firstId INTEGER NOT NULL ${MEDIA_REFERENCE},
    secondId INTEGER NOT NULL ${MEDIA_REFERENCE},
    kind TEXT NOT NULL,
    isMatch INTEGER NOT NULL,
    preferredId INTEGER,
    reason TEXT,
    PRIMARY KEY (firstId, secondId, kind)
  ) WITHOUT ROWID`,
  'CREATE INDEX comparisonsBySecond ON comparisons (secondId, isMatch)',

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

  // Items whose groups are out of date. Queueing an item again replaces its
  // entryId, so a pass that is already running does not dequeue the new entry.
  `CREATE TABLE regroupQueue (
    entryId INTEGER PRIMARY KEY AUTOINCREMENT,
    mediaId INTEGER NOT NULL UNIQUE ${MEDIA_REFERENCE}
  )`,
  `CREATE TRIGGER enqueueInsertedVideo AFTER INSERT ON mediaItems
  WHEN NEW.type = 'video' AND EXISTS (
    SELECT 1 FROM mediaItems WHERE type = 'video' AND bytes = NEW.bytes AND mediaId != NEW.mediaId
  )
  BEGIN
    INSERT INTO regroupQueue (mediaId) VALUES (NEW.mediaId);
  END`,
  `CREATE TRIGGER releaseGroupsOfDeletedItem BEFORE DELETE ON mediaItems
  BEGIN
    REPLACE INTO regroupQueue (mediaId)
      SELECT other.mediaId FROM groupMembers AS own JOIN groupMembers AS other USING (groupId)
      WHERE own.mediaId = OLD.mediaId AND other.mediaId != OLD.mediaId;
    DELETE FROM similarGroups
      WHERE groupId IN (SELECT groupId FROM groupMembers WHERE mediaId = OLD.mediaId)
        AND (SELECT COUNT(*) FROM groupMembers WHERE groupId = similarGroups.groupId) <= 2;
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
