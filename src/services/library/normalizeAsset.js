const RAW_EXTENSION_PATTERN =
  /\.(dng|arw|cr2|cr3|nef|nrw|orf|pef|raf|rw2|srw)$/i;

/** Adds the derived columns to a gallery asset and fills in missing metadata. */
export function normalizeAsset(asset) {
  return {
    ...asset,
    width: asset.width ?? 0,
    height: asset.height ?? 0,
    bytes: asset.bytes ?? 0,
    takenAt: asset.takenAt || asset.modifiedAt || 0,
    modifiedAt: asset.modifiedAt ?? 0,
    durationMs: asset.durationMs ?? 0,
    burstId: asset.burstId ?? null,
    isRaw: RAW_EXTENSION_PATTERN.test(asset.fileName),
    // Pixel phones name a pair PXL_1.RAW-01.COVER.jpg and PXL_1.RAW-02.ORIGINAL.dng.
    baseName: asset.fileName.replace(/(\.RAW-.*|\.[^.]*)$/, '').toLowerCase(),
  };
}
