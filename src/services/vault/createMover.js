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

  /** Erases what the app derived from the entry's assets that have left the gallery, and returns their IDs. */
  async function completeJournalEntry(entryId) {
    const assetIds = await storage.readJournalEntry(entryId);
    const assetsById = await getAssetsById(assetIds);
    const movedAssetIds = assetIds.filter(assetId => !assetsById[assetId]);
    if (movedAssetIds.length > 0) {
      await files.remove(`${files.cacheDirectory}/share`);
      await library.eraseItems(movedAssetIds);
    }
    await storage.removeJournalEntry(entryId);
    return new Set(movedAssetIds);
  }

  async function trashOriginals(copies) {
    let entryId;
    let failureCode = VaultErrorCode.TRASH_FAILED;
    try {
      entryId = await storage.writeJournalEntry(getAssetIds(copies));
      const {status} = await lockGuard.runSystemPrompt(() =>
        trash.trashItems(getAssetIds(copies), {kind: 'vault'}),
      );
      if (status === 'cancelled' || status === 'partial') {
        failureCode = ErrorCode.CANCELLED;
      }
    } catch (error) {
      // The request can fail after some originals were trashed, so the gallery decides the outcome below.
      if (error.code === ErrorCode.DISK_FULL) {
        failureCode = error.code;
      }
    }
    const movedAssetIds = entryId
      ? await completeJournalEntry(entryId)
      : new Set();
    const [movedCopies, unmovedCopies] = partition(copies, ({asset}) =>
      movedAssetIds.has(asset.assetId),
    );
    await rollBackCopies(unmovedCopies);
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
    const assetsById = await getAssetsById(getAssetIds(run.results));
    const [copies, staleCopies] = partition(
      run.results,
      ({asset}) => assetsById[asset.assetId]?.modifiedAt === asset.modifiedAt,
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
    try {
      for (const entryId of await storage.listJournalEntries()) {
        await completeJournalEntry(entryId);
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
