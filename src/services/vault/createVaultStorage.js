import {nanoid} from 'nanoid/non-secure';
import {KEY_RECORD_OFFSET} from './fileLayout';
import {KEY_RECORD_BYTES} from './keyRecord';

const ITEM_EXTENSION = '.vault';

/** The vault's directories. A file enters them complete: it is written to staging, flushed and renamed. */
export function createVaultStorage(files) {
  const rootDirectory = `${files.dataDirectory}/vault`;
  const itemDirectory = `${rootDirectory}/items`;
  const journalDirectory = `${rootDirectory}/journal`;
  const stagingDirectory = `${rootDirectory}/staging`;
  const keyRecordPath = `${rootDirectory}/key-record`;
  const plaintextDirectory = `${files.cacheDirectory}/vault`;

  const getItemPath = itemId => `${itemDirectory}/${itemId}${ITEM_EXTENSION}`;
  const listNames = async directory =>
    (await files.exists(directory)) ? files.listDirectory(directory) : [];

  async function listItemIds() {
    const names = await listNames(itemDirectory);
    return names
      .filter(name => name.endsWith(ITEM_EXTENSION))
      .map(name => name.slice(0, -ITEM_EXTENSION.length));
  }

  async function writeAtomically(path, writeFile) {
    const directory = path.slice(0, path.lastIndexOf('/'));
    const stagingPath = `${stagingDirectory}/${nanoid()}`;
    await files.createDirectory(stagingDirectory);
    await files.createDirectory(directory);
    try {
      await writeFile(stagingPath);
      await files.syncToDisk(stagingPath);
      await files.move(stagingPath, path);
      await files.syncToDisk(directory);
    } finally {
      await files.remove(stagingPath);
    }
  }

  async function readKeyRecord(path, offset) {
    const hasRecord =
      (await files.exists(path)) &&
      (await files.getSize(path)) >= offset + KEY_RECORD_BYTES;
    return hasRecord
      ? files.readBytes(path, {offset, length: KEY_RECORD_BYTES})
      : null;
  }

  return {
    plaintextDirectory,
    getItemPath,
    listItemIds,
    writeItem: (itemId, writeFile) =>
      writeAtomically(getItemPath(itemId), writeFile),
    removeItem: itemId => files.remove(getItemPath(itemId)),
    writeKeyRecord: keyRecord =>
      writeAtomically(keyRecordPath, path => files.writeBytes(path, keyRecord)),
    hasVault: async () =>
      (await files.exists(keyRecordPath)) || (await listItemIds()).length > 0,
    removeVault: () => files.remove(rootDirectory),

    /** Offers the key record, then its copy in each item's header, until `unwrapKeys` resolves to a value. */
    async searchKeyRecords(unwrapKeys) {
      const itemLocations = (await listItemIds()).map(itemId => [
        getItemPath(itemId),
        KEY_RECORD_OFFSET,
      ]);
      for (const [path, offset] of [[keyRecordPath, 0], ...itemLocations]) {
        const keyRecord = await readKeyRecord(path, offset);
        const keys = keyRecord && (await unwrapKeys(keyRecord));
        if (keys) {
          return keys;
        }
      }
      return null;
    },

    async writeJournalEntry(assetIds) {
      const entryId = nanoid();
      await writeAtomically(`${journalDirectory}/${entryId}`, path =>
        files.writeText(path, assetIds.join('\n')),
      );
      return entryId;
    },
    listJournalEntries: () => listNames(journalDirectory),
    readJournalEntry: async entryId =>
      (await files.readText(`${journalDirectory}/${entryId}`)).split('\n'),
    removeJournalEntry: entryId =>
      files.remove(`${journalDirectory}/${entryId}`),

    async removeTemporaryFiles() {
      await files.remove(plaintextDirectory);
      await files.remove(stagingDirectory);
    },
  };
}
