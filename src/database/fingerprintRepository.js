export const SIGNATURE_LENGTH = 12;
export const MAX_HAMMING_DISTANCE = 6;

const SIGNATURE_COLUMNS = Array.from(
  {length: SIGNATURE_LENGTH},
  (_, index) => `signature${index}`,
);

// Multi-index hashing. Two hashes that differ in more than `radius` bits of
// every 16-bit band differ in at least 2 + 2 + 2 + 1 = 7 bits, so probing each
// band within its radius finds every hash within MAX_HAMMING_DISTANCE.
const BANDS = [
  {shift: 0, radius: 1},
  {shift: 16, radius: 1},
  {shift: 32, radius: 1},
  {shift: 48, radius: 0},
];
const PROBE_MASKS = [0, ...Array.from({length: 16}, (_, bit) => 2 ** bit)];

// SQLite has neither an XOR operator nor a population count.
const buildXor = (left, right) =>
  `((${left} | ${right}) - (${left} & ${right}))`;

function buildBitCount(value) {
  const pairs = `(${value} - ((${value} >> 1) & 0x5555555555555555))`;
  const nibbles = `((${pairs} & 0x3333333333333333) + ((${pairs} >> 2) & 0x3333333333333333))`;
  return `(((${nibbles} + (${nibbles} >> 4)) & 0x0f0f0f0f0f0f0f0f) % 255)`;
}

const buildBand = (alias, shift) => `((${alias}.hash >> ${shift}) & 65535)`;

function buildBandQuery({shift, radius}, sizeCondition) {
  const masks = radius === 0 ? [0] : PROBE_MASKS;
  return `SELECT probed.mediaId, ${buildXor('own.hash', 'probed.hash')} AS difference
    FROM (VALUES ${masks.map(mask => `(${mask})`).join(', ')}) AS mask
    CROSS JOIN fingerprints AS probed INDEXED BY fingerprintsByBand${shift}
    WHERE ${buildBand('probed', shift)} = ${buildXor(buildBand('own', shift), 'mask.column1')}
      AND ${sizeCondition}`;
}

const buildBandQueries = sizeCondition =>
  BANDS.map(band => buildBandQuery(band, sizeCondition));

const SQUARED_SIGNATURE_DISTANCE = SIGNATURE_COLUMNS.map(
  column =>
    `(own.${column} - other.${column}) * (own.${column} - other.${column})`,
).join(' + ');

// OFFSET stops SQLite from copying the bit count into each of the `candidateQueries`.
function buildNeighborQuery(ownCondition, candidateQueries) {
  return `SELECT own.mediaId, (
      SELECT json_group_array(mediaId) FROM (
        SELECT other.mediaId, ${SQUARED_SIGNATURE_DISTANCE} AS distance
        FROM fingerprints AS other WHERE other.mediaId IN (
          SELECT mediaId FROM (${candidateQueries.join(' UNION ALL ')} LIMIT -1 OFFSET 0)
          WHERE mediaId != own.mediaId AND ${buildBitCount('difference')} <= ${MAX_HAMMING_DISTANCE}
        )
        ORDER BY distance, other.mediaId LIMIT ?
      )
    ) AS neighborIds
    FROM fingerprints AS own
    WHERE own.mediaId IN (SELECT value FROM json_each(?)) AND ${ownCondition}`;
}

const PHOTO_NEIGHBORS_SQL = buildNeighborQuery(
  'own.losslessSize IS NULL',
  buildBandQueries('TRUE'),
);

// Lossless screenshots of one size are duplicates only if they are identical.
// The three index ranges skip that size, which can hold thousands of near hashes.
const SCREENSHOT_NEIGHBORS_SQL = buildNeighborQuery(
  'own.losslessSize IS NOT NULL',
  [
    ...buildBandQueries('probed.losslessSize IS NULL'),
    ...buildBandQueries('probed.losslessSize < own.losslessSize'),
    ...buildBandQueries('probed.losslessSize > own.losslessSize'),
    buildBandQuery(
      {shift: 0, radius: 0},
      'probed.losslessSize = own.losslessSize AND probed.hash = own.hash AND probed.signature0 = own.signature0',
    ),
  ],
);

/** The select list of a fingerprint; `signature` is a JSON array. */
export const FINGERPRINT_COLUMNS = `hash >> 32 AS hashHigh, hash & 0xffffffff AS hashLow,
  json_array(${SIGNATURE_COLUMNS.join(', ')}) AS signature, contrast, saturation, backgroundFraction, losslessSize`;

/** Builds the statement that stores a fingerprint, unless its item has been removed meanwhile. */
export function buildFingerprintInsert(
  mediaId,
  {hashHigh, hashLow, signature, contrast, saturation, backgroundFraction},
) {
  return {
    sql: `REPLACE INTO fingerprints (mediaId, hash, ${SIGNATURE_COLUMNS.join(', ')}, contrast, saturation, backgroundFraction, losslessSize)
      SELECT mediaId, (? << 32) | ?, ${SIGNATURE_COLUMNS.map(() => '?').join(', ')}, ?, ?, ?,
        CASE WHEN isScreenshot = 1 AND mimeType = 'image/png' THEN (width << 20) | height END
      FROM mediaItems WHERE mediaId = ?`,
    params: [
      hashHigh,
      hashLow,
      ...signature,
      contrast,
      saturation,
      backgroundFraction,
      mediaId,
    ],
  };
}

export function createFingerprintRepository(database) {
  return {
    /**
     * Returns `[mediaId, neighborId]` pairs within MAX_HAMMING_DISTANCE: for each
     * item, the `limit` neighbours with the nearest signatures (all if negative).
     */
    async findHashNeighbors(mediaIds, limit) {
      const params = [limit, JSON.stringify(mediaIds)];
      const rows = [
        ...(await database.execute(PHOTO_NEIGHBORS_SQL, params)).rows,
        ...(await database.execute(SCREENSHOT_NEIGHBORS_SQL, params)).rows,
      ];
      return rows.flatMap(row =>
        JSON.parse(row.neighborIds).map(neighborId => [
          row.mediaId,
          neighborId,
        ]),
      );
    },
  };
}
