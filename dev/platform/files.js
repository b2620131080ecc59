import {createHash} from 'node:crypto';
import {constants, createReadStream, existsSync, mkdirSync} from 'node:fs';
import fs from 'node:fs/promises';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {createError, ErrorCode} from '../../src/utils/errors';
import {downloadFile} from './downloadFile';

const MAX_OFFSET = 2 ** 31 - 1;

async function runWithFile(path, operation) {
  const file = await fs.open(path);
  try {
    return await operation(file);
  } finally {
    await file.close();
  }
}

export const getSize = async path => (await fs.stat(path)).size;

export async function readBytes(path, {offset = 0, length = Infinity} = {}) {
  if (offset > MAX_OFFSET) {
    throw new Error(`offset ${offset} exceeds ${MAX_OFFSET}`);
  }
  const data = new Uint8Array(
    Math.max(0, Math.min(length, (await getSize(path)) - offset)),
  );
  await runWithFile(path, file => file.read(data, 0, data.length, offset));
  return data;
}

/** Stands in for react-native-fs. Writes use up the device's `freeBytes`, and removals return them. */
export function createFiles(device, {exitSignal}) {
  const [dataDirectory, cacheDirectory] = ['data', 'cache'].map(name =>
    join(device.stateDirectory, name),
  );
  [dataDirectory, cacheDirectory].forEach(directory =>
    mkdirSync(directory, {recursive: true}),
  );

  function allocateBytes(byteCount) {
    const {freeBytes} = device.state;
    if (byteCount > freeBytes) {
      throw createError(
        ErrorCode.DISK_FULL,
        `Cannot write ${byteCount} bytes with ${freeBytes} bytes free`,
      );
    }
    device.state.freeBytes -= byteCount;
  }

  async function writeData(path, data, flag) {
    allocateBytes(Buffer.byteLength(data));
    await fs.writeFile(path, data, {flag});
  }

  return {
    dataDirectory,
    cacheDirectory,
    getSize,
    readBytes,
    getUri: path => pathToFileURL(path).href,
    getFreeBytes: async () => device.state.freeBytes,
    exists: async path => existsSync(path),
    listDirectory: async path => [...(await fs.readdir(path))],
    readText: path => fs.readFile(path, 'utf8'),
    writeText: (path, text) => writeData(path, text, 'w'),
    writeBytes: (path, data) => writeData(path, data, 'w'),
    appendBytes: (path, data) => writeData(path, data, 'a'),
    syncToDisk: path => runWithFile(path, file => file.sync()),
    download: request =>
      downloadFile(device, {...request, allocateBytes, exitSignal}),

    async createDirectory(path) {
      await fs.mkdir(path, {recursive: true});
    },

    async remove(path) {
      const stats = await fs.stat(path).catch(() => null);
      await fs.rm(path, {recursive: true, force: true});
      device.state.freeBytes += stats?.isFile() ? stats.size : 0;
    },

    async move(sourcePath, targetPath) {
      if (existsSync(targetPath)) {
        throw new Error(`targetPath ${targetPath} already exists`);
      }
      await fs.rename(sourcePath, targetPath);
    },

    async copy(sourcePath, targetPath) {
      allocateBytes(await getSize(sourcePath));
      await fs.copyFile(sourcePath, targetPath, constants.COPYFILE_EXCL);
      // copyFile keeps the mode of a read-only gallery file.
      await fs.chmod(targetPath, 0o644);
    },

    async hashFile(path) {
      const hash = createHash('sha256');
      for await (const chunk of createReadStream(path, {
        highWaterMark: 2 ** 20,
      })) {
        hash.update(chunk);
      }
      return hash.digest('hex');
    },
  };
}
