/** Merges two ranked hit lists without duplicates. Photos in both come first, in the order of `primaryHits`. */
export function mergeHits(primaryHits, secondaryHits) {
  if (primaryHits.length === 0 || secondaryHits.length === 0) {
    return primaryHits.length > 0 ? primaryHits : secondaryHits;
  }
  const unmatchedHits = new Map(secondaryHits.map(hit => [hit.mediaId, hit]));
  const sharedHits = [];
  const primaryOnlyHits = [];
  for (const hit of primaryHits) {
    const otherHit = unmatchedHits.get(hit.mediaId);
    if (otherHit) {
      unmatchedHits.delete(hit.mediaId);
      sharedHits.push({
        mediaId: hit.mediaId,
        matchedLine: hit.matchedLine ?? otherHit.matchedLine,
      });
    } else {
      primaryOnlyHits.push(hit);
    }
  }
  return sharedHits.concat(primaryOnlyHits, [...unmatchedHits.values()]);
}
