import {keyBy, partition, uniq} from 'es-toolkit';
import {ErrorCode} from '../../utils/errors';
import {encryptAsset} from './encryptAsset';
import {FILE_BYTES_LIMIT} from './fileLayout';
import {findAsset} from './originals';
import {processItems} from './processItems';
import {containsResources, findSection, selectResources} from './sections';
import {VaultErrorCode} from './vaultErrors';

function getRefusalCode(asset) {
  if (!asset) {
    return ErrorCode.ASSET_NOT_FOUND;
  }
  if (asset.isCloudOnly) {
    return ErrorCode.ASSET_IN_CLOUD;
  }
  if (asset.bytes >= FILE_BYTES_LIMIT) {
    return VaultErrorCode.FILE_TOO_LARGE;
  }
  return asset.isDeletable ? null : VaultErrorCode.ASSET_NOT_DELETABLE;
}

const getAssetIds = copies => copies.map(({asset}) => asset.assetId);
const toFailures = (copies, code) =>
  copies.map(({asset}) => ({fileName: asset.fileName, code}));

/** Moves gallery assets into the vault. At every step the original, its verified copy, or both exist. */
export function createMover({
  platform,
  storage,
  lockGuard,
  library,
  sensitive,
  trash,
}) {
  const {files, gallery} = platform;

  const getAssetsById = async assetIds =>
    keyBy(await gallery.getAssets(assetIds), asset => asset.assetId);

  /** Splits `assetIds` into movable `assets` and `failures`, without the key and without reading any file. */
  async function planMove(assetIds) {
    const assetsById = await getAssetsById(uniq(assetIds));
    const [assets, refusedAssets] = partition(
      uniq(assetIds).map(assetId => assetsById[assetId]),
      asset => !getRefusalCode(asset),
    );
    return {
      assets,
      failures: refusedAssets.map(asset => ({
        fileName: asset?.fileName,
        code: getRefusalCode(asset),
      })),
    };
  }

  async function getSensitiveType(assetId) {
    const item = await library.getItem(assetId);
    const flag = item && (await sensitive.getFlag(item.mediaId));
    return flag?.type ?? null;
  }

  /** Removes each copy whose original is confirmed to be in the gallery with the same content. */
  async function rollBackCopies(copies) {
    for (const {itemId, asset, resources} of copies) {
      const isInGallery = Boolean(await findAsset(gallery, asset.assetId));
      if (
        isInGallery &&
        (await gallery.hashOriginal(asset.assetId)) ===
          findSection(resources, 'primary').sha256
      ) {
        await storage.removeItem(itemId);
      }
    }
  }

  /** An interrupted move leaves an asset in both places. Moving it again replaces the earlier copy. */
  async function removeSupersededItems(earlierItems, copies) {
    const copiesByAssetId = keyBy(copies, ({asset}) => asset.assetId);
    for (const item of earlierItems) {
      const copy = copiesByAssetId[item.assetId];
      if (
        copy &&
        containsResources(copy.resources, selectResources(item.sections))
      ) {
        await storage.removeItem(item.id);
      }
    }
  }

  async function findRemovedAssetIds(assetIds) {
    const assetsById = await getAssetsById(assetIds);
    return assetIds.filter(assetId => !assetsById[assetId]);
  }

  async function eraseDerivedData(assetIds) {
    if (assetIds.length > 0) {
      await files.remove(`${files.cacheDirectory}/share`);
      await library.eraseItems(assetIds);
    }
  }

  async function requestTrash(assetIds) {
    try {
      const {status, trashedAssetIds} = await lockGuard.runSystemPrompt(() =>
        trash.trashItems(assetIds, {kind: 'vault'}),
      );
      return {
        trashedAssetIds,
        failureCode:
          status === 'cancelled' || status === 'partial'
            ? ErrorCode.CANCELLED
            : VaultErrorCode.ASSET_CHANGED,
      };
    } catch (error) {
      // The request can fail after some originals were trashed, so the gallery decides.
      return {
        trashedAssetIds: await findRemovedAssetIds(assetIds),
        failureCode: error.code,
      };
    }
  }

  async function trashOriginals(copies) {
    const assetIds = getAssetIds(copies);
    const entryId = await storage
      .writeJournalEntry(assetIds)
      .catch(async error => {
        await rollBackCopies(copies);
        throw error;
      });
    const {trashedAssetIds, failureCode} = await requestTrash(assetIds);
    const trashedIdSet = new Set(trashedAssetIds);
    const [movedCopies, unmovedCopies] = partition(copies, ({asset}) =>
      trashedIdSet.has(asset.assetId),
    );
    await rollBackCopies(unmovedCopies);
    await eraseDerivedData(trashedAssetIds);
    await storage.removeJournalEntry(entryId);
    return {movedCopies, failures: toFailures(unmovedCopies, failureCode)};
  }

  async function encryptAssets(assets, {session, signal, onProgress}) {
    const run = await processItems(
      assets,
      {session, signal, onProgress},
      async (asset, reportFraction) => {
        const sensitiveType = await getSensitiveType(asset.assetId);
        return encryptAsset(
          {platform, storage, session},
          {asset, sensitiveType, reportFraction},
        );
      },
    );
    // The trash takes only assets that have a current library row.
    const currentItems = await library.refreshItems(getAssetIds(run.results));
    const itemsById = keyBy(currentItems, item => item.assetId);
    const [copies, staleCopies] = partition(
      run.results,
      ({asset}) => itemsById[asset.assetId]?.modifiedAt === asset.modifiedAt,
    );
    await rollBackCopies(staleCopies);
    return {
      copies,
      failures: [
        ...run.failures,
        ...toFailures(staleCopies, VaultErrorCode.ASSET_CHANGED),
      ],
    };
  }

  async function moveAssets(assetIds, {session, signal, onProgress}) {
    const earlierItems = session.listItems();
    const plan = await planMove(assetIds);
    const encryption = await encryptAssets(plan.assets, {
      session,
      signal,
      onProgress,
    });
    const {copies} = encryption;
    const failures = [...plan.failures, ...encryption.failures];
    if (session.isCancelled(signal)) {
      await rollBackCopies(copies);
      return {isCancelled: true, completedCount: 0, failures};
    }
    if (copies.length === 0) {
      return {isCancelled: false, completedCount: 0, failures};
    }

    onProgress?.({
      completedCount: plan.assets.length,
      totalCount: plan.assets.length,
      fraction: 1,
    });
    const outcome = await trashOriginals(copies);
    await removeSupersededItems(earlierItems, outcome.movedCopies);
    const [cancellations, trashFailures] = partition(
      outcome.failures,
      ({code}) => code === ErrorCode.CANCELLED,
    );
    return {
      isCancelled: cancellations.length > 0,
      completedCount: outcome.movedCopies.length,
      failures: [...failures, ...trashFailures],
    };
  }

  /** Both copies of an unconfirmed move are kept: the system dialog can outlive the process and still be confirmed. */
  async function completeInterruptedMoves() {
    // During a background launch that dialog can still be open.
    if (platform.lifecycle.getState() === 'background') {
      return;
    }

    try {
      for (const entryId of await storage.listJournalEntries()) {
        const assetIds = await storage.readJournalEntry(entryId);
        await eraseDerivedData(await findRemovedAssetIds(assetIds));
        await storage.removeJournalEntry(entryId);
      }
    } catch (error) {
      // The entry remains, and the next start tries again.
      if (
        error.code !== ErrorCode.ACCESS_DENIED &&
        error.code !== ErrorCode.DISK_FULL
      ) {
        throw error;
      }
    }
  }

  return {planMove, moveAssets, completeInterruptedMoves};
}
