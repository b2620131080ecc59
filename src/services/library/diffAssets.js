import {ASSET_COLUMNS} from '../../database/mediaRepository';
import {computePixelChecksum, readScanPixels} from './readPixels';

// A change to one of these invalidates the measurements or the groups of an item.
const INVALIDATING_COLUMNS = [
  'type',
  'width',
  'height',
  'durationMs',
  'takenAt',
  'burstId',
];

async function hasSamePixels(gallery, item) {
  try {
    const pixels = await readScanPixels(gallery, item.assetId);
    return computePixelChecksum(pixels) === item.pixelChecksum;
  } catch {
    // The scan decodes the reinserted item again and records the error.
    return false;
  }
}

async function isEdited(gallery, item, asset) {
  // The size of an asset changes when iCloud evicts or downloads its original.
  const isSizeComparable = !item.isCloudOnly && !asset.isCloudOnly;
  if (
    INVALIDATING_COLUMNS.some(column => item[column] !== asset[column]) ||
    (isSizeComparable && item.bytes !== asset.bytes)
  ) {
    return true;
  }
  if (item.modifiedAt === asset.modifiedAt) {
    return false;
  }
  // On iOS a favourite toggle also changes modifiedAt, and an edit can change
  // nothing else. Only the pixels distinguish a toggle from a toggle and an edit.
  if (item.isFavorite === asset.isFavorite) {
    return true;
  }
  return item.pixelChecksum !== null && !(await hasSamePixels(gallery, item));
}

/**
 * Compares normalized assets with their stored items. An edited asset is removed
 * and inserted again, which deletes everything derived from its old content.
 */
export async function diffAssets(gallery, assets, storedItems) {
  const itemsByAssetId = new Map(storedItems.map(item => [item.assetId, item]));
  const changes = {removedMediaIds: [], updatedAssets: [], insertedAssets: []};
  for (const asset of assets) {
    const item = itemsByAssetId.get(asset.assetId);
    if (!item) {
      changes.insertedAssets.push(asset);
    } else if (ASSET_COLUMNS.some(column => item[column] !== asset[column])) {
      if (await isEdited(gallery, item, asset)) {
        changes.removedMediaIds.push(item.mediaId);
        changes.insertedAssets.push(asset);
      } else {
        changes.updatedAssets.push(asset);
      }
    }
  }
  return changes;
}
