import {nanoid} from 'nanoid/non-secure';
import {createError, ErrorCode} from '../../utils/errors';
import {
  DESCRIPTOR_NAME,
  PackErrorCode,
  parseDescriptor,
  parseManifest,
} from './packSchemas';

/** Fetches the manifest and verified pack files from the configured pack host. */
export function createPackDownloader({config, files}) {
  async function downloadFile(relativeUrl, path, options) {
    if (config.isRelease && !config.packBaseUrl?.startsWith('https://')) {
      throw new Error(
        `packBaseUrl must use HTTPS in a release build, received "${config.packBaseUrl}"`,
      );
    }
    const url = `${config.packBaseUrl.replace(/\/$/, '')}/${relativeUrl}`;
    const {statusCode} = await files.download({
      url,
      path,
      onProgress: () => {},
      ...options,
    });
    if (statusCode !== 200) {
      throw createError(
        PackErrorCode.INVALID_RESPONSE,
        `Request for ${url} returned status ${statusCode}`,
      );
    }
  }

  async function hasChecksum(path, sha256) {
    return (
      (await files.exists(path)) && (await files.hashFile(path)) === sha256
    );
  }

  /** Keeps a file that an interrupted download already completed. */
  async function downloadVerifiedFile(relativeUrl, path, sha256, options) {
    if (await hasChecksum(path, sha256)) {
      return;
    }
    await files.remove(path);
    await downloadFile(relativeUrl, path, options);
    const receivedSha256 = await files.hashFile(path);
    if (receivedSha256 !== sha256) {
      await files.remove(path);
      throw createError(
        PackErrorCode.CHECKSUM_MISMATCH,
        `Checksum mismatch for "${relativeUrl}": expected sha256 ${sha256}, received ${receivedSha256}`,
      );
    }
  }

  return {
    async fetchManifest(signal) {
      const path = `${files.cacheDirectory}/manifest-${nanoid()}.json`;
      try {
        await downloadFile('manifest.json', path, {signal});
        return parseManifest(await files.readText(path));
      } finally {
        await files.remove(path);
      }
    },

    /** Downloads the pack of a manifest `entry` into `outputDirectory` and returns its descriptor. */
    async downloadPackFiles(entry, outputDirectory, {onProgress, signal}) {
      const freeBytes = await files.getFreeBytes();
      if (freeBytes < entry.bytes) {
        throw createError(
          ErrorCode.DISK_FULL,
          `Pack "${entry.id}" needs ${entry.bytes} bytes, but ${freeBytes} are free`,
        );
      }
      await files.createDirectory(outputDirectory);
      const descriptorPath = `${outputDirectory}/${DESCRIPTOR_NAME}`;
      await downloadVerifiedFile(entry.url, descriptorPath, entry.sha256, {
        signal,
      });
      const descriptor = parseDescriptor(await files.readText(descriptorPath));

      const directoryUrl = entry.url.slice(0, entry.url.lastIndexOf('/'));
      let completedBytes = 0;
      for (const {name, bytes, sha256} of descriptor.files) {
        await downloadVerifiedFile(
          `${directoryUrl}/${name}`,
          `${outputDirectory}/${name}`,
          sha256,
          {
            signal,
            onProgress: receivedBytes =>
              onProgress(completedBytes + receivedBytes),
          },
        );
        completedBytes += bytes;
      }
      return descriptor;
    },
  };
}
