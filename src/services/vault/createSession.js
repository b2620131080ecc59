import {chunk, orderBy, sumBy} from 'es-toolkit';
import {nanoid} from 'nanoid/non-secure';
import {createError, ErrorCode} from '../../utils/errors';
import {
  findSection,
  getTemporaryFileName,
  hasThumbnail,
  selectDisplaySection,
  selectResources,
  THUMBNAIL_ROLE,
} from './sections';
import {openVaultFile} from './vaultFile';

const READ_CONCURRENCY = 16;

/** Everything that exists only while the vault is unlocked: the keys, the item list and temporary plaintext. */
export function createSession({platform, storage, keys, onItemsChanged}) {
  const {files} = platform;
  const sessionDirectory = `${storage.plaintextDirectory}/${nanoid()}`;
  const runningTasks = new Set();
  const itemsById = new Map();
  const thumbnailUrisById = new Map();
  let isClosed = false;

  const openFile = itemId =>
    openVaultFile(platform, {
      path: storage.getItemPath(itemId),
      dataKey: keys.dataKey,
    });

  const isCancelled = signal => isClosed || Boolean(signal?.aborted);

  function throwIfCancelled(signal) {
    if (isCancelled(signal)) {
      throw createError(
        ErrorCode.CANCELLED,
        isClosed ? 'The vault was locked' : 'The signal was aborted',
      );
    }
  }

  /** Runs `task(directory)` with a new plaintext directory, which is removed afterwards unless `keepOutput` is set. */
  async function runTask(task, {keepOutput = false} = {}) {
    throwIfCancelled();
    const directory = `${sessionDirectory}/${nanoid()}`;
    const promise = (async () => {
      let isOutputKept = false;
      try {
        await files.createDirectory(directory);
        const result = await task(directory);
        isOutputKept = keepOutput;
        return result;
      } finally {
        if (!isOutputKept) {
          await files.remove(directory);
        }
      }
    })();
    runningTasks.add(promise);
    try {
      return await promise;
    } finally {
      runningTasks.delete(promise);
    }
  }

  async function readItem(id) {
    try {
      const {metadata} = await openFile(id);
      return {
        ...metadata,
        id,
        bytes: sumBy(selectResources(metadata.sections), ({bytes}) => bytes),
        isDamaged: false,
      };
    } catch {
      // Whatever the cause, one unreadable file must not hide the other items.
      return {id, bytes: 0, takenAt: 0, sections: [], isDamaged: true};
    }
  }

  async function reloadItems() {
    const itemIds = new Set(await storage.listItemIds());
    const newIds = [...itemIds].filter(id => !itemsById.has(id));
    for (const batch of chunk(newIds, READ_CONCURRENCY)) {
      const items = await Promise.all(batch.map(readItem));
      items.forEach(item => itemsById.set(item.id, item));
    }
    for (const id of [...itemsById.keys()].filter(
      knownId => !itemIds.has(knownId),
    )) {
      itemsById.delete(id);
    }
    onItemsChanged();
  }

  /** Runs `read(file)` on an item's file and records any damage that it finds. */
  async function readFile(itemId, read) {
    try {
      return await read(await openFile(itemId));
    } catch (error) {
      if (error.code === ErrorCode.INTEGRITY_FAILED && itemsById.has(itemId)) {
        itemsById.set(itemId, {...itemsById.get(itemId), isDamaged: true});
        onItemsChanged();
      }
      throw error;
    }
  }

  function decryptSection(file, section, {signal, onProgress} = {}) {
    const extractResources = async directory => {
      const path = `${directory}/${getTemporaryFileName(section, 0)}`;
      let decryptedBytes = 0;
      await file.extractSection(section, path, length => {
        throwIfCancelled(signal);
        decryptedBytes += length;
        onProgress?.(decryptedBytes / section.bytes);
      });
      return {uri: files.getUri(path), release: () => files.remove(directory)};
    };
    return runTask(extractResources, {keepOutput: true});
  }

  // A damaged thumbnail says nothing about the original, so it does not mark the item.
  async function getThumbnailUri(itemId) {
    if (!hasThumbnail(itemsById.get(itemId)?.sections ?? [])) {
      return null;
    }
    if (!thumbnailUrisById.has(itemId)) {
      const file = await openFile(itemId);
      const {uri} = await decryptSection(
        file,
        findSection(file.metadata.sections, THUMBNAIL_ROLE),
      );
      thumbnailUrisById.set(itemId, uri);
    }
    return thumbnailUrisById.get(itemId);
  }

  return {
    keys,
    isCancelled,
    throwIfCancelled,
    runTask,
    readFile,
    reloadItems,
    getThumbnailUri,
    getItem: itemId => itemsById.get(itemId),
    listItems: () =>
      orderBy([...itemsById.values()], ['takenAt', 'id'], ['desc', 'asc']),
    openItem: (itemId, options) =>
      readFile(itemId, file =>
        decryptSection(
          file,
          selectDisplaySection(file.metadata.sections),
          options,
        ),
      ),

    async close() {
      isClosed = true;
      await Promise.allSettled([...runningTasks]);
      await files.remove(sessionDirectory);
    },
  };
}
