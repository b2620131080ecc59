import RNFS from 'react-native-fs';
import {fromByteArray, toByteArray} from 'react-native-quick-base64';
import {downloadFile} from './downloadFile';
import {FileAccess} from './nativeModules';
import {getFreeBytes, withDiskFullCode} from './storageSpace';

/** Creates a directory that iOS leaves out of backups. Android backs up nothing. */
export const createPrivateDirectory = path =>
  RNFS.mkdir(path, {NSURLIsExcludedFromBackupKey: true});

async function readBytes(path, {offset = 0, length} = {}) {
  // On iOS, RNFS.read treats a length of 0 as the rest of the file.
  if (length === 0) {
    return new Uint8Array(0);
  }
  if (length === undefined) {
    return toByteArray(await RNFS.readFile(path, 'base64')).subarray(offset);
  }
  return toByteArray(await RNFS.read(path, length, offset, 'base64'));
}

export const files = {
  dataDirectory: `${RNFS.DocumentDirectoryPath}/data`,
  cacheDirectory: RNFS.CachesDirectoryPath,

  download: downloadFile,
  getFreeBytes,
  readBytes,
  exists: path => RNFS.exists(path),
  getSize: async path => Number((await RNFS.stat(path)).size),
  getUri: path => `file://${encodeURI(path)}`,
  listDirectory: path => RNFS.readdir(path),
  readText: path => RNFS.readFile(path, 'utf8'),
  hashFile: path => FileAccess.hashFile(path),
  syncToDisk: path => FileAccess.syncToDisk(path),

  createDirectory: path => withDiskFullCode(RNFS.mkdir(path)),
  move: (sourcePath, targetPath) =>
    withDiskFullCode(RNFS.moveFile(sourcePath, targetPath)),
  copy: (sourcePath, targetPath) =>
    withDiskFullCode(RNFS.copyFile(sourcePath, targetPath)),
  writeText: (path, text) =>
    withDiskFullCode(RNFS.writeFile(path, text, 'utf8')),
  writeBytes: (path, data) =>
    withDiskFullCode(RNFS.writeFile(path, fromByteArray(data), 'base64')),
  appendBytes: (path, data) =>
    withDiskFullCode(RNFS.appendFile(path, fromByteArray(data), 'base64')),

  async remove(path) {
    if (await RNFS.exists(path)) {
      await RNFS.unlink(path);
    }
  },
};
