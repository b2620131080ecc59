import {pick} from 'es-toolkit';
import {createError} from '../../utils/errors';
import {exportResources, requireSpaceForTransfer} from './originals';
import {createChunkReporter} from './processItems';
import {findSection, getTemporaryFileName, selectResources} from './sections';
import {VaultErrorCode} from './vaultErrors';

// What the camera recorded. PhotoKit can rewrite or refuse the other resources, and swap the roles of RAW and JPEG.
const CAPTURED_ROLES = ['primary', 'pairedVideo', 'alternate'];

/** Imports `sections` of a vault file as one asset, with the first as its primary resource. */
async function importSections(
  {files, gallery},
  {file, sections, directory, onChunk},
) {
  await files.createDirectory(directory);
  const resources = [];
  for (const [index, section] of sections.entries()) {
    const path = `${directory}/${getTemporaryFileName(section, index)}`;
    await file.extractSection(section, path, onChunk);
    resources.push({
      ...section,
      path,
      role: index === 0 ? 'primary' : section.role,
    });
  }
  const assetId = await gallery.importOriginal({
    ...pick(file.metadata, ['takenAt', 'location', 'isFavorite']),
    resources,
  });
  await files.remove(directory);
  return assetId;
}

function verifyImport(sections, importedHashes) {
  const missingSection = sections.find(
    ({sha256}) => !importedHashes.includes(sha256),
  );
  if (missingSection) {
    throw createError(
      VaultErrorCode.VERIFICATION_FAILED,
      `The imported asset lacks section "${missingSection.role}"`,
    );
  }
}

async function importFile(platform, {file, directory, onChunk}) {
  const sections = selectResources(file.metadata.sections);
  const request = {file, directory: `${directory}/import`};
  const assetId = await importSections(platform, {
    ...request,
    sections,
    onChunk,
  });
  const importedResources = await exportResources(
    platform,
    assetId,
    `${directory}/export`,
  );
  await platform.files.remove(`${directory}/export`);
  const importedHashes = importedResources.map(({sha256}) => sha256);
  verifyImport(
    sections.filter(({role}) => CAPTURED_ROLES.includes(role)),
    importedHashes,
  );

  // An edit that the gallery did not keep becomes an asset of its own.
  const editedSection = findSection(sections, 'edited');
  if (editedSection && !importedHashes.includes(editedSection.sha256)) {
    const editedAssetId = await importSections(platform, {
      ...request,
      sections: [editedSection],
    });
    verifyImport(
      [editedSection],
      [await platform.gallery.hashOriginal(editedAssetId)],
    );
  }
}

/** Returns `item` to the gallery. Its vault file is removed only after the import reads back identical. */
export function restoreItem(
  {platform, storage, session},
  {item, reportFraction},
) {
  return session.runTask(async directory => {
    await requireSpaceForTransfer(platform.files, item.bytes);
    const onChunk = createChunkReporter(item.bytes, reportFraction);
    await session.readFile(item.id, file =>
      importFile(platform, {file, directory, onChunk}),
    );
    await storage.removeItem(item.id);
  });
}
