import {createWriteStream} from 'node:fs';
import http from 'node:http';
import {pipeline} from 'node:stream/promises';
import {createError, ErrorCode} from '../../src/utils/errors';

/** Implements `files.download`. As on Android, a failed transfer leaves its partial file. */
export async function downloadFile(
  device,
  {url, path, onProgress, signal, exitSignal, allocateBytes},
) {
  if (signal?.aborted) {
    throw createError(ErrorCode.CANCELLED, `Download of ${url} was cancelled`);
  }
  device.networkLog.push(url);
  if (!device.state.isOnline) {
    throw createError(
      ErrorCode.NETWORK_UNAVAILABLE,
      `The device is offline; cannot request ${url}`,
    );
  }
  const request = http.get(url, {
    agent: false,
    timeout: device.state.downloadStallTimeoutMs,
  });
  const abortRequest = () => request.destroy();
  const signals = [signal, exitSignal].filter(Boolean);
  request.on('timeout', abortRequest);
  signals.forEach(source => source.addEventListener('abort', abortRequest));
  device.events.on('isOnline', abortRequest);

  try {
    const response = await new Promise((resolve, reject) =>
      request.on('response', resolve).on('error', reject),
    );
    // react-native-fs writes no file for an error status.
    if (response.statusCode >= 300) {
      response.destroy();
      return {statusCode: response.statusCode};
    }
    let receivedBytes = 0;
    response.on('data', chunk => {
      receivedBytes += chunk.length;
      onProgress?.(receivedBytes);
    });
    await pipeline(response, createWriteStream(path));
    allocateBytes(receivedBytes);
    return {statusCode: response.statusCode};
  } catch (error) {
    if (error.code === ErrorCode.DISK_FULL) {
      throw error;
    }
    const code = signal?.aborted
      ? ErrorCode.CANCELLED
      : ErrorCode.NETWORK_UNAVAILABLE;
    throw createError(
      code,
      `Download of ${url} failed: ${error.message}`,
      error,
    );
  } finally {
    signals.forEach(source =>
      source.removeEventListener('abort', abortRequest),
    );
    device.events.off('isOnline', abortRequest);
  }
}
