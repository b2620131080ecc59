import {noop, sumBy} from 'es-toolkit';
import {useSelector} from 'react-redux';
import {useServiceQuery} from '../useServiceQuery';
import {useServices} from '../useServices';

/** The combined download state of the packs in `packIds`. With `shouldFetchSize`, a missing pack's size is read from the manifest. */
export function usePackDownload(packIds, {shouldFetchSize = false} = {}) {
  const {packs} = useServices();
  const allStatuses = useSelector(state => state.packs);
  const statuses = packIds.map(
    id => allStatuses[id] ?? packs.getPackStatus(id),
  );
  const isReady = statuses.every(status => status.state === 'ready');
  const isDownloading = statuses.some(status => status.state === 'downloading');
  const manifestQuery = useServiceQuery(
    ['packManifest'],
    () => packs.fetchManifest(),
    {enabled: shouldFetchSize && !isReady},
  );
  const totalBytes = statuses.every(status => status.bytes !== null)
    ? sumBy(statuses, status => status.bytes)
    : null;
  const receivedBytes = sumBy(statuses, status =>
    status.state === 'ready' ? status.bytes : status.receivedBytes,
  );
  const manifestErrorCode =
    totalBytes === null ? manifestQuery.error?.code : null;

  return {
    isReady,
    isDownloading,
    isCorrupt: statuses.some(status => status.state === 'corrupt'),
    isRetrying: statuses.some(status => status.isRetrying),
    errorCode: isDownloading
      ? null
      : (statuses.find(status => status.errorCode)?.errorCode ??
        manifestErrorCode),
    totalBytes,
    receivedBytes,

    /** Fetches the packs that are not ready, or all of them again. A failure arrives as `errorCode`. */
    download() {
      statuses
        .filter(status => isReady || status.state !== 'ready')
        .forEach(({id}) => packs.downloadPack(id).catch(noop));
    },
    cancel: () => Promise.all(packIds.map(packs.cancelDownload)),
    remove: () => Promise.all(packIds.map(packs.deletePack)),
  };
}
