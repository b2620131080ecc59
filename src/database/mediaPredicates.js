// Each function returns an SQL condition on the mediaItems table named `alias`.

export const BLURRY_THRESHOLD = 0.25;
const DARK_THRESHOLD = 0.12;

const MIN_SCREEN_SHARPNESS = 0.5;
// The two halves can disagree on the time zone, and cameras reuse file names.
const MAX_RAW_PAIR_INTERVAL_MS = 24 * 60 * 60 * 1000;

export function buildBlurryPredicate(alias) {
  return `(${alias}.sharpness < ${BLURRY_THRESHOLD} AND ${alias}.isScreenshot = 0)`;
}

/** A crisp PNG is a dark-mode screen that the system did not mark as a screenshot. */
export function buildDarkPredicate(alias) {
  return `(${alias}.brightness < ${DARK_THRESHOLD} AND ${alias}.isScreenshot = 0
    AND NOT (${alias}.mimeType = 'image/png' AND ${alias}.sharpness >= ${MIN_SCREEN_SHARPNESS}))`;
}

/** Matches either half of a RAW+JPEG pair. */
export function buildRawPairPredicate(alias) {
  return `EXISTS (
    SELECT 1 FROM mediaItems AS rawPartner INDEXED BY mediaItemsByBaseName
    WHERE rawPartner.baseName = ${alias}.baseName
      AND rawPartner.isRaw = 1 - ${alias}.isRaw
      AND rawPartner.type = ${alias}.type
      AND abs(rawPartner.takenAt - ${alias}.takenAt) <= ${MAX_RAW_PAIR_INTERVAL_MS}
  )`;
}
