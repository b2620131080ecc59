import {pick, sumBy} from 'es-toolkit';
import {nanoid} from 'nanoid/non-secure';
import {createError, ErrorCode} from '../../utils/errors';
import {exportResources, requireSpaceForTransfer} from './originals';
import {createChunkReporter} from './processItems';
import {
  findSection,
  PREVIEW_ROLE,
  selectDisplaySection,
  THUMBNAIL_ROLE,
} from './sections';
import {VaultErrorCode} from './vaultErrors';
import {openVaultFile, writeVaultFile} from './vaultFile';

const MAX_SIDES = {[THUMBNAIL_ROLE]: 480, [PREVIEW_ROLE]: 2560};
// <Image> decodes these on both systems. Any other photo, such as HEIC or RAW, is shown from a JPEG preview.
const DISPLAYABLE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const ASSET_FIELDS = [
  'assetId',
  'type',
  'fileName',
  'mimeType',
  'width',
  'height',
  'takenAt',
  'durationMs',
  'isFavorite',
];

async function exportDerivedImages(
  {files, gallery},
  {asset, resources, directory},
) {
  const needsPreview =
    asset.type === 'photo' &&
    !DISPLAYABLE_MIME_TYPES.includes(selectDisplaySection(resources).mimeType);
  const images = [];
  for (const role of needsPreview
    ? [THUMBNAIL_ROLE, PREVIEW_ROLE]
    : [THUMBNAIL_ROLE]) {
    const fileName = `${role}.jpg`;
    const path = `${directory}/${fileName}`;
    try {
      await gallery.exportThumbnail(asset.assetId, {
        maxSide: MAX_SIDES[role],
        path,
      });
    } catch (error) {
      // A file that the phone cannot decode is still stored.
      if (error.code === ErrorCode.DECODE_FAILED) {
        return images;
      }
      throw error;
    }
    const [bytes, sha256] = await Promise.all([
      files.getSize(path),
      files.hashFile(path),
    ]);
    images.push({path, role, fileName, mimeType: 'image/jpeg', bytes, sha256});
  }
  return images;
}

async function verifyVaultFile(platform, {path, dataKey, directory, onChunk}) {
  try {
    const file = await openVaultFile(platform, {path, dataKey});
    for (const section of file.metadata.sections) {
      await file.extractSection(section, `${directory}/verification`, onChunk);
    }
  } catch (error) {
    // INTEGRITY_FAILED would tell the user that their own file is damaged.
    throw error.code === ErrorCode.INTEGRITY_FAILED
      ? createError(
          VaultErrorCode.VERIFICATION_FAILED,
          'The new vault file does not decrypt',
          error,
        )
      : error;
  }
}

/** Stores `asset` as a vault file that has been read back and matches the gallery's original. */
export function encryptAsset(
  {platform, storage, session},
  {asset, sensitiveType, reportFraction},
) {
  const {clock, files, gallery} = platform;
  return session.runTask(async directory => {
    await requireSpaceForTransfer(files, asset.bytes);
    const exportDirectory = `${directory}/export`;
    const resources = await exportResources(
      platform,
      asset.assetId,
      exportDirectory,
    );
    if (
      findSection(resources, 'primary').sha256 !==
      (await gallery.hashOriginal(asset.assetId))
    ) {
      throw createError(
        VaultErrorCode.VERIFICATION_FAILED,
        `Export of asset ${asset.assetId} differs from the original`,
      );
    }
    const sources = [
      ...(await exportDerivedImages(platform, {asset, resources, directory})),
      ...resources,
    ];
    const location = await gallery.getLocation(asset.assetId);
    const metadata = {
      ...pick(asset, ASSET_FIELDS),
      location,
      sensitiveType,
      addedAt: clock.now(),
    };
    // Every byte passes twice: once to be encrypted and once to be verified.
    const onChunk = createChunkReporter(
      2 * sumBy(sources, ({bytes}) => bytes),
      reportFraction,
    );

    const itemId = nanoid();
    await storage.writeItem(itemId, async path => {
      await writeVaultFile(platform, {
        path,
        keys: session.keys,
        metadata,
        sources,
        onChunk,
      });
      await files.remove(exportDirectory);
      await verifyVaultFile(platform, {
        path,
        dataKey: session.keys.dataKey,
        directory,
        onChunk,
      });
    });
    return {itemId, asset, resources};
  });
}
