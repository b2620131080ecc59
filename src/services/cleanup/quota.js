export const FREE_QUOTA_BYTES = 500e6;

/** A cloud-only item occupies no local storage. */
export const getLocalBytes = item => (item.isCloudOnly ? 0 : item.bytes);

/** Takes items in order while they fit in `remainingBytes`, skipping each one that does not fit. */
export function applyQuotaLimit(items, remainingBytes) {
  const allowedItems = [];
  const overQuotaItems = [];
  let bytes = 0;
  for (const item of items) {
    if (bytes + getLocalBytes(item) <= remainingBytes) {
      allowedItems.push(item);
      bytes += getLocalBytes(item);
    } else {
      overQuotaItems.push(item);
    }
  }
  return {allowedItems, overQuotaItems, bytes};
}
