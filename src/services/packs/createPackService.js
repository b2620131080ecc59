import {retry, throttle} from 'es-toolkit';
import {createPackRepository} from '../../database/packRepository';
import {createError, ErrorCode} from '../../utils/errors';
import {createPackDownloader} from './createPackDownloader';
import {createPackStorage} from './createPackStorage';
import {PackErrorCode} from './packSchemas';

const MAX_RETRY_COUNT = 2;
const RETRY_DELAY_MS = 500;
const PROGRESS_INTERVAL_MS = 200;
const MISSING_STATUS = {
  state: 'missing',
  isInstalled: false,
  bytes: null,
  receivedBytes: 0,
  isRetrying: false,
  errorCode: null,
};

const isChecksumMismatch = error =>
  error.code === PackErrorCode.CHECKSUM_MISMATCH;

/** Downloads, verifies, installs and deletes model packs. An installed pack stays usable until its replacement is complete. */
export function createPackService({platform, database, events}) {
  const repository = createPackRepository(database);
  const downloader = createPackDownloader(platform);
  const storage = createPackStorage(platform.files);
  const installedPacks = new Map();
  const downloads = new Map();
  let statuses = {};

  const getPackStatus = id => statuses[id] ?? {id, ...MISSING_STATUS};

  function updateStatus(id, changes) {
    statuses = {...statuses, [id]: {...getPackStatus(id), ...changes}};
    events.emit('packStatusChanged', statuses);
  }

  function registerPack(pack, {metadata}) {
    const {id, version, bytes, sha256} = pack;
    installedPacks.set(id, {
      id,
      version,
      bytes,
      sha256,
      metadata,
      directory: storage.getDirectory(pack),
    });
    updateStatus(id, {
      ...MISSING_STATUS,
      state: 'ready',
      isInstalled: true,
      bytes,
    });
  }

  function unregisterPack(id, state) {
    installedPacks.delete(id);
    updateStatus(id, {state, isInstalled: false, errorCode: null});
    events.emit('packsChanged');
  }

  async function fetchManifest(signal) {
    const manifest = await downloader.fetchManifest(signal);
    manifest.packs.forEach(({id, bytes}) => updateStatus(id, {bytes}));
    return manifest;
  }

  async function installPack(id, signal) {
    const entry = (await fetchManifest(signal)).packs.find(
      pack => pack.id === id,
    );
    if (!entry) {
      throw createError(
        PackErrorCode.INVALID_RESPONSE,
        `The manifest has no pack "${id}"`,
      );
    }
    const onProgress = throttle(
      receivedBytes => updateStatus(id, {receivedBytes}),
      PROGRESS_INTERVAL_MS,
    );
    try {
      const descriptor = await downloader.downloadPackFiles(
        entry,
        storage.getStagingDirectory(entry),
        {onProgress, signal},
      );
      await storage.installStagedPack(entry);
      await repository.savePack({...entry, state: 'ready'});
      await storage.removeOtherVersions(entry);
      registerPack(entry, descriptor);
      events.emit('packsChanged');
    } catch (error) {
      if (isChecksumMismatch(error) && !installedPacks.has(id)) {
        await repository.savePack({...entry, state: 'corrupt'});
      }
      throw error;
    } finally {
      onProgress.cancel();
    }
  }

  async function runDownload(id, signal) {
    updateStatus(id, {
      state: 'downloading',
      receivedBytes: 0,
      isRetrying: false,
      errorCode: null,
    });
    try {
      await retry(() => installPack(id, signal), {
        retries: MAX_RETRY_COUNT,
        delay: RETRY_DELAY_MS,
        signal,
        shouldRetry(error) {
          updateStatus(id, {isRetrying: isChecksumMismatch(error)});
          return isChecksumMismatch(error);
        },
      });
    } catch (error) {
      const failedState = isChecksumMismatch(error) ? 'corrupt' : 'missing';
      updateStatus(id, {
        state: installedPacks.has(id) ? 'ready' : failedState,
        receivedBytes: 0,
        isRetrying: false,
        errorCode: signal.aborted
          ? null
          : (error.code ?? PackErrorCode.INVALID_RESPONSE),
      });
      throw signal.aborted
        ? createError(
            ErrorCode.CANCELLED,
            `Download of pack "${id}" was cancelled`,
          )
        : error;
    } finally {
      downloads.delete(id);
    }
  }

  function downloadPack(id) {
    if (!downloads.has(id)) {
      const controller = new AbortController();
      downloads.set(id, {
        controller,
        promise: runDownload(id, controller.signal),
      });
    }
    return downloads.get(id).promise;
  }

  async function cancelDownload(id) {
    const download = downloads.get(id);
    download?.controller.abort();
    await Promise.allSettled([download?.promise]);
  }

  return {
    async load() {
      if (database.wasReset) {
        for (const pack of installedPacks.values()) {
          await repository.savePack({...pack, state: 'ready'});
        }
      }
      for (const pack of await repository.listPacks()) {
        const descriptor =
          pack.state === 'ready' && (await storage.readDescriptor(pack));
        if (descriptor) {
          registerPack(pack, descriptor);
        } else {
          updateStatus(pack.id, {state: 'corrupt', bytes: pack.bytes});
        }
      }
    },

    stop: () => Promise.all([...downloads.keys()].map(cancelDownload)),
    getInstalledPack: id => installedPacks.get(id) ?? null,
    getPackStatus,
    getPackStatuses: () => statuses,
    fetchManifest,
    downloadPack,
    cancelDownload,

    /** Marks each installed pack whose files are gone or truncated as corrupt. */
    async verifyInstalledPacks() {
      for (const pack of [...installedPacks.values()]) {
        if (!downloads.has(pack.id) && !(await storage.readDescriptor(pack))) {
          unregisterPack(pack.id, 'corrupt');
        }
      }
    },

    async deletePack(id) {
      await cancelDownload(id);
      await repository.deletePack(id);
      unregisterPack(id, 'missing');
      await storage.removePack(id);
    },
  };
}
