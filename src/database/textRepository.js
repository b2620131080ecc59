/** Selects the lines in which the `tokens` of a term are adjacent; binds one parameter per token. */
function buildTermSql(tokens) {
  const followerConditions = tokens.slice(1).map(
    (token, index) => `AND EXISTS (
      SELECT 1 FROM textTokens AS follower
      WHERE follower.token = ? AND follower.mediaId = head.mediaId AND follower.lineIndex = head.lineIndex
        AND follower.tokenIndex = head.tokenIndex + ${index + 1})`,
  );
  return `SELECT head.mediaId, head.lineIndex FROM textTokens AS head
    WHERE head.token = ? ${followerConditions.join(' ')}`;
}

function buildSearchSql([firstTerm, ...otherTerms]) {
  const photoMatches = otherTerms.map(
    term => `${buildTermSql(term)} AND head.mediaId = hit.mediaId`,
  );
  const sameLineCounts = photoMatches.map(
    sql => `+ EXISTS (${sql} AND head.lineIndex = hit.lineIndex)`,
  );
  const photoConditions = photoMatches.map(sql => `AND EXISTS (${sql})`);
  // With one MAX() aggregate, SQLite takes the bare column lineIndex from the row that holds the maximum.
  return `
    SELECT best.mediaId,
      CASE WHEN isScored AND (
        best.mediaId NOT IN (SELECT mediaId FROM sensitiveFlags) OR assetId IN (SELECT assetId FROM sensitiveDismissals)
      ) THEN (SELECT text FROM textLines WHERE mediaId = best.mediaId AND lineIndex = best.lineIndex) END AS matchedLine
    FROM (
      SELECT hit.mediaId, hit.lineIndex, MAX(1 ${sameLineCounts.join(' ')}) AS termCount
      FROM (${buildTermSql(firstTerm)}) AS hit
      WHERE TRUE ${photoConditions.join(' ')}
      GROUP BY hit.mediaId
    ) AS best
    JOIN ocrTexts USING (mediaId)
    JOIN mediaItems USING (mediaId)
    ORDER BY best.termCount DESC, takenAt DESC`;
}

export function createTextRepository(database) {
  /** Replaces a photo's text with `lines` of `{text, segments, tokens}`. A removed photo stores nothing. */
  function replaceText(mediaId, {lines, lang}) {
    const deletion = {
      sql: 'DELETE FROM ocrTexts WHERE mediaId = ?',
      params: [mediaId],
    };
    const insertions = [
      {
        sql: 'INSERT INTO ocrTexts (mediaId, lang) SELECT mediaId, ? FROM mediaItems WHERE mediaId = ?',
        params: [lang, mediaId],
      },
      {
        sql: 'INSERT INTO textLayouts (mediaId, rowsJson) SELECT mediaId, ? FROM ocrTexts WHERE mediaId = ?',
        params: [JSON.stringify(lines.map(line => line.segments)), mediaId],
      },
      {
        sql: `INSERT INTO textLines (mediaId, lineIndex, text)
          SELECT mediaId, line.key, line.value FROM ocrTexts, json_each(?) AS line WHERE mediaId = ?`,
        params: [JSON.stringify(lines.map(line => line.text)), mediaId],
      },
      {
        sql: `INSERT INTO textTokens (token, mediaId, lineIndex, tokenIndex)
          SELECT token.value, mediaId, line.key, token.key
          FROM ocrTexts, json_each(?) AS line, json_each(line.value) AS token WHERE mediaId = ?`,
        params: [JSON.stringify(lines.map(line => line.tokens)), mediaId],
      },
    ];
    return database.executeBatch(
      lines.length > 0 ? [deletion, ...insertions] : [deletion],
    );
  }

  async function getText(mediaId) {
    const {rows} = await database.execute(
      'SELECT text FROM textLines WHERE mediaId = ? ORDER BY lineIndex',
      [mediaId],
    );
    return rows.length > 0 ? rows.map(row => row.text).join('\n') : null;
  }

  /** Returns the stored rows of segments, or null when the photo has no text. */
  async function getLayout(mediaId) {
    const {rows} = await database.execute(
      'SELECT rowsJson FROM textLayouts WHERE mediaId = ?',
      [mediaId],
    );
    return rows.length > 0 ? JSON.parse(rows[0].rowsJson) : null;
  }

  /**
   * Finds the photos that contain all `terms` (arrays of tokens), ranked by the number of terms in one
   * line and then by date. `matchedLine` is null unless the photo is known not to be sensitive.
   */
  async function searchTerms(terms) {
    const otherTokens = terms.slice(1).flat();
    const {rows} = await database.execute(buildSearchSql(terms), [
      ...otherTokens,
      ...terms[0],
      ...otherTokens,
    ]);
    return rows;
  }

  // Deleting the child tables first avoids one cascade lookup per photo.
  function deleteAll() {
    const tables = [
      'textTokens',
      'textLines',
      'textLayouts',
      'sensitiveFlags',
      'ocrTexts',
    ];
    return database.executeBatch(
      tables.map(table => ({sql: `DELETE FROM ${table}`})),
    );
  }

  return {replaceText, getText, getLayout, searchTerms, deleteAll};
}
