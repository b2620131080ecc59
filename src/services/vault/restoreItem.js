import {pick} from 'es-toolkit';
import {createError} from '../../utils/errors';
import {exportResources, requireSpaceForTransfer} from './originals';
import {createChunkReporter} from './processItems';
import {
  containsResources,
  getTemporaryFileName,
  selectResources,
} from './sections';
import {VaultErrorCode} from './vaultErrors';

async function extractResources(file, outputDirectory, onChunk) {
  const resources = [];
  for (const [index, section] of selectResources(
    file.metadata.sections,
  ).entries()) {
    const path = `${outputDirectory}/${getTemporaryFileName(section, index)}`;
    await file.extractSection(section, path, onChunk);
    resources.push({...section, path});
  }
  return resources;
}

/** Returns `item` to the gallery. Its vault file is removed only after the new asset reads back identical. */
export function restoreItem(
  {platform, storage, session},
  {item, reportFraction},
) {
  const {files, gallery} = platform;
  return session.runTask(async directory => {
    await requireSpaceForTransfer(files, item.bytes);
    const importDirectory = `${directory}/import`;
    await files.createDirectory(importDirectory);
    const onChunk = createChunkReporter(item.bytes, reportFraction);
    const request = await session.readFile(item.id, async file => ({
      ...pick(file.metadata, ['takenAt', 'location', 'isFavorite']),
      resources: await extractResources(file, importDirectory, onChunk),
    }));

    const assetId = await gallery.importOriginal(request);
    await files.remove(importDirectory);
    const importedResources = await exportResources(
      platform,
      assetId,
      `${directory}/export`,
    );
    if (!containsResources(importedResources, request.resources)) {
      throw createError(
        VaultErrorCode.VERIFICATION_FAILED,
        `Imported asset ${assetId} differs from item ${item.id}`,
      );
    }
    await storage.removeItem(item.id);
    return assetId;
  });
}
