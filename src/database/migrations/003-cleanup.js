// These indexes cover a category's list, which is sorted by size.
const LISTED_COLUMNS =
  'bytes, assetId, isCloudOnly, isDeletable, isFavorite, isScreenshot';

export default [
  `CREATE INDEX blurryItems ON mediaItems (${LISTED_COLUMNS}, sharpness) WHERE sharpness < 0.25`,
  `CREATE INDEX darkItems ON mediaItems (${LISTED_COLUMNS}, brightness) WHERE brightness < 0.12`,
  `CREATE INDEX screenshotItems ON mediaItems (${LISTED_COLUMNS}, takenAt) WHERE isScreenshot = 1`,

  // One row for each system request. status is 'pending', 'done' or 'cancelled'.
  `CREATE TABLE cleanupActions (
    actionId TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    category TEXT,
    status TEXT NOT NULL,
    itemCount INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  )`,
  `CREATE TABLE cleanupActionItems (
    actionId TEXT NOT NULL REFERENCES cleanupActions (actionId) ON DELETE CASCADE,
    assetId TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    PRIMARY KEY (actionId, assetId)
  ) WITHOUT ROWID`,
  'CREATE INDEX cleanupActionItemsByAsset ON cleanupActionItems (assetId)',
  'CREATE TABLE quota (freedBytesTotal INTEGER NOT NULL)',
  'INSERT INTO quota VALUES (0)',

  // The last computed totals as JSON, for the first frame after a launch.
  'CREATE TABLE cleanupSummary (summary TEXT)',
  'INSERT INTO cleanupSummary VALUES (NULL)',

  // User decisions are keyed by assetId, so that they survive a rescan.
  'CREATE TABLE keptItems (assetId TEXT PRIMARY KEY) WITHOUT ROWID',
  `CREATE TABLE swipes (
    swipeId INTEGER PRIMARY KEY AUTOINCREMENT,
    deckId TEXT NOT NULL,
    assetId TEXT NOT NULL,
    decision TEXT NOT NULL,
    UNIQUE (assetId, deckId)
  )`,
];
