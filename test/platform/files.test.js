import {startPhone} from './support/startPhone';

const DOWNLOAD = {url: 'https://packs.invalid/pack', path: '/phone/pack'};
const createPendingPromise = () => new Promise(() => {});

test('reports a write failure on a full disk as DISK_FULL whatever its code', async () => {
  const {platform, nativeModules} = await startPhone({os: 'ios'});
  nativeModules.RNFSManager.writeFile.mockRejectedValue({code: 'ENOENT'});
  nativeModules.RNFSManager.getFSInfo.mockResolvedValue({freeSpace: 4096});

  await expect(
    platform.files.writeBytes('/phone/file', Uint8Array.of(1)),
  ).rejects.toMatchObject({code: 'DISK_FULL'});
});

test('reads no bytes for a length of 0', async () => {
  const {platform, nativeModules} = await startPhone({os: 'ios'});
  nativeModules.RNFSManager.read.mockResolvedValue('AQID');

  expect(
    await platform.files.readBytes('/phone/file', {offset: 0, length: 0}),
  ).toHaveLength(0);
});

test('reports a failed download as NETWORK_UNAVAILABLE', async () => {
  const {platform, nativeModules} = await startPhone({os: 'android'});
  nativeModules.RNFSManager.downloadFile.mockRejectedValue(
    new Error('Unable to resolve host'),
  );

  await expect(platform.files.download(DOWNLOAD)).rejects.toMatchObject({
    code: 'NETWORK_UNAVAILABLE',
  });
});

test('rejects an interrupted iOS download that the library leaves pending', async () => {
  const {platform, nativeModules, emitEvent} = await startPhone({os: 'ios'});
  nativeModules.RNFSManager.downloadFile.mockImplementation(
    createPendingPromise,
  );
  const download = platform.files.download(DOWNLOAD);

  emitEvent('DownloadResumable', {jobId: 1});

  await expect(download).rejects.toMatchObject({code: 'NETWORK_UNAVAILABLE'});
});

test('reports an aborted download as CANCELLED', async () => {
  const {platform, nativeModules, emitEvent} = await startPhone({os: 'ios'});
  nativeModules.RNFSManager.downloadFile.mockImplementation(
    createPendingPromise,
  );
  nativeModules.RNFSManager.stopDownload.mockImplementation(jobId =>
    emitEvent('DownloadResumable', {jobId}),
  );
  const controller = new AbortController();
  const download = platform.files.download({
    ...DOWNLOAD,
    signal: controller.signal,
  });

  controller.abort();

  await expect(download).rejects.toMatchObject({code: 'CANCELLED'});
});
