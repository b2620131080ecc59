import {chunk, uniq, uniqBy} from 'es-toolkit';

import {createMediaRepository} from '../../database/mediaRepository';
import {createExclusiveRunner} from '../../utils/createExclusiveRunner';
import {createError, ErrorCode} from '../../utils/errors';
import {diffAssets} from './diffAssets';
import {normalizeAsset} from './normalizeAsset';

const PAGE_SIZE = 500;

/** Keeps the mediaItems table equal to the device's gallery. */
export function createLibraryService({platform, database, events}) {
  const {gallery, permissions} = platform;
  const repository = createMediaRepository(database);
  // Held from a gallery read to its write, so that a stale page cannot restore a removed item.
  const runExclusive = createExclusiveRunner();

  async function requireFullAccess() {
    const access = await permissions.getLibraryAccess();
    if (access !== 'granted') {
      throw createError(
        ErrorCode.ACCESS_DENIED,
        `Library access is "${access}", expected "granted"`,
      );
    }
  }

  async function commitChanges(changes) {
    if (Object.values(changes).some(entries => entries.length > 0)) {
      await repository.applyChanges(changes);
      events.emit('libraryChanged', {removedMediaIds: changes.removedMediaIds});
    }
  }

  async function storeAssets(galleryAssets, missingAssetIds = []) {
    const assets = uniqBy(galleryAssets, asset => asset.assetId).map(
      normalizeAsset,
    );
    if (
      missingAssetIds.length === 0 &&
      (await repository.areAssetsStored(assets))
    ) {
      return;
    }
    const storedItems = await repository.getByAssetIds(
      assets.map(asset => asset.assetId),
    );
    const changes = await diffAssets(gallery, assets, storedItems);
    if (missingAssetIds.length > 0) {
      const missingItems = await repository.getByAssetIds(missingAssetIds);
      changes.removedMediaIds.push(...missingItems.map(item => item.mediaId));
    }
    await commitChanges(changes);
  }

  function refreshPage(assetIds) {
    return runExclusive(async () => {
      const assets = await gallery.getAssets(assetIds);
      // With partial access the gallery omits assets that still exist.
      await requireFullAccess();
      const foundAssetIds = new Set(assets.map(asset => asset.assetId));
      await storeAssets(
        assets,
        assetIds.filter(assetId => !foundAssetIds.has(assetId)),
      );
    });
  }

  // A listing can skip assets or end early, so absence from it proves nothing.
  async function refreshUnlistedItems(listedAssetIds, signal) {
    let assetIds = await repository.listAssetIds({
      afterAssetId: '',
      limit: PAGE_SIZE,
    });
    while (assetIds.length > 0 && !signal?.aborted) {
      const unlistedAssetIds = assetIds.filter(
        assetId => !listedAssetIds.has(assetId),
      );
      if (unlistedAssetIds.length > 0) {
        await refreshPage(unlistedAssetIds);
      }
      assetIds = await repository.listAssetIds({
        afterAssetId: assetIds[assetIds.length - 1],
        limit: PAGE_SIZE,
      });
    }
  }

  function syncPage(cursor) {
    return runExclusive(async () => {
      const page = await gallery.listAssets({cursor, limit: PAGE_SIZE});
      await storeAssets(page.assets);
      return page;
    });
  }

  /** Applies every addition, edit and removal. `onPage` is called after each stored page. */
  async function syncLibrary({signal, onPage} = {}) {
    await requireFullAccess();
    const listedAssetIds = new Set();
    let cursor = null;
    do {
      const page = await syncPage(cursor);
      page.assets.forEach(asset => listedAssetIds.add(asset.assetId));
      cursor = page.nextCursor;
      await onPage?.();
    } while (cursor !== null && !signal?.aborted);
    await refreshUnlistedItems(listedAssetIds, signal);
  }

  /** Returns the items in the order of `assetIds`, omitting unknown ids. */
  async function getItems(assetIds) {
    const items = [];
    for (const page of chunk(assetIds, PAGE_SIZE)) {
      items.push(...(await repository.getByAssetIds(page)));
    }
    return items;
  }

  async function getItem(assetId) {
    const [item] = await repository.getByAssetIds([assetId]);
    return item ?? null;
  }

  /** Reads the assets from the gallery again and returns the items that still exist. */
  async function refreshItems(assetIds) {
    const uniqueAssetIds = uniq(assetIds);
    for (const page of chunk(uniqueAssetIds, PAGE_SIZE)) {
      await refreshPage(page);
    }
    return getItems(uniqueAssetIds);
  }

  async function removeItems(assetIds) {
    for (const page of chunk(assetIds, PAGE_SIZE)) {
      await runExclusive(() => storeAssets([], page));
    }
  }

  /** Removes the items and leaves none of their derived data in the database files. */
  async function eraseItems(assetIds) {
    await removeItems(assetIds);
    await repository.truncateLog();
  }

  return {
    countItems: repository.countItems,
    listItems: repository.listItems,
    getItem,
    getItems,
    syncLibrary,
    refreshItems,
    removeItems,
    eraseItems,
  };
}
