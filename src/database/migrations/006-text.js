export default [
  // isScored is 0 until the sensitive classifier has read the text.
  `CREATE TABLE ocrTexts (
    mediaId INTEGER PRIMARY KEY REFERENCES mediaItems (mediaId) ON DELETE CASCADE,
    lang TEXT NOT NULL,
    isScored INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE TABLE textLines (
    mediaId INTEGER NOT NULL REFERENCES ocrTexts (mediaId) ON DELETE CASCADE,
    lineIndex INTEGER NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (mediaId, lineIndex)
  ) WITHOUT ROWID`,
  // Layouts are large and read only for scoring, so they stay out of the pages that a search reads.
  `CREATE TABLE textLayouts (
    mediaId INTEGER PRIMARY KEY REFERENCES ocrTexts (mediaId) ON DELETE CASCADE,
    rowsJson TEXT NOT NULL
  )`,
  `CREATE TABLE textTokens (
    token TEXT NOT NULL,
    mediaId INTEGER NOT NULL REFERENCES ocrTexts (mediaId) ON DELETE CASCADE,
    lineIndex INTEGER NOT NULL,
    tokenIndex INTEGER NOT NULL,
    PRIMARY KEY (token, mediaId, lineIndex, tokenIndex)
  ) WITHOUT ROWID`,
  'CREATE INDEX textTokensByMediaId ON textTokens (mediaId)',
  `CREATE TABLE sensitiveFlags (
    mediaId INTEGER PRIMARY KEY REFERENCES ocrTexts (mediaId) ON DELETE CASCADE,
    type TEXT NOT NULL,
    confidence REAL NOT NULL,
    reasons TEXT NOT NULL
  )`,
  'CREATE TABLE sensitiveDismissals (assetId TEXT PRIMARY KEY) WITHOUT ROWID',
];
