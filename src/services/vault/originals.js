import {createError, ErrorCode} from '../../utils/errors';

const RESERVED_FREE_BYTES = 50_000_000;

/** A move or restore holds two copies at its peak: one encrypted or imported, and one temporary. */
export async function requireSpaceForTransfer(files, itemBytes) {
  const requiredBytes = 2 * itemBytes + RESERVED_FREE_BYTES;
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw createError(
      ErrorCode.DISK_FULL,
      `Transfer needs ${requiredBytes} free bytes, found ${freeBytes}`,
    );
  }
}

/** Exports every resource of an asset into a new `outputDirectory` and adds its `sha256`. */
export async function exportResources(
  {files, gallery},
  assetId,
  outputDirectory,
) {
  await files.createDirectory(outputDirectory);
  const resources = await gallery.exportOriginal(assetId, outputDirectory);
  return Promise.all(
    resources.map(async resource => ({
      ...resource,
      sha256: await files.hashFile(resource.path),
    })),
  );
}

export async function findAsset(gallery, assetId) {
  const [asset] = await gallery.getAssets([assetId]);
  return asset ?? null;
}
