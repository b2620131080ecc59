// The byte layout of a vault file. docs/vault.md specifies it.
import {utf8} from '@scure/base';
import {sumBy} from 'es-toolkit';
import {createError, ErrorCode} from '../../utils/errors';
import {IV_BYTES, KEY_RECORD_BYTES, TAG_BYTES} from './keyRecord';

const MAGIC = utf8.decode('RSVAULT');
const FORMAT_VERSION = 1;
const VERSION_OFFSET = 7;
const CHUNK_BYTES_OFFSET = 8;
const METADATA_BYTES_OFFSET = 12;
const SALT_OFFSET = 16;
// Bounds the read that precedes authentication of the header.
const MAX_METADATA_BYTES = 64 * 1024;

export const FILE_SALT_BYTES = 32;
export const KEY_RECORD_OFFSET = SALT_OFFSET + FILE_SALT_BYTES;
export const HEADER_BYTES = KEY_RECORD_OFFSET + KEY_RECORD_BYTES;
export const CHUNK_BYTES = 256 * 1024;
// react-native-fs takes 32-bit offsets on Android.
export const FILE_BYTES_LIMIT = 2 ** 31;

export function encodeHeader({chunkBytes, metadataBytes, salt, keyRecord}) {
  const header = new Uint8Array(HEADER_BYTES);
  const view = new DataView(header.buffer);
  header.set(MAGIC);
  view.setUint8(VERSION_OFFSET, FORMAT_VERSION);
  view.setUint32(CHUNK_BYTES_OFFSET, chunkBytes);
  view.setUint32(METADATA_BYTES_OFFSET, metadataBytes);
  header.set(salt, SALT_OFFSET);
  header.set(keyRecord, KEY_RECORD_OFFSET);
  return header;
}

export function decodeHeader(header) {
  if (
    header.length !== HEADER_BYTES ||
    MAGIC.some((byte, index) => header[index] !== byte)
  ) {
    throw createError(
      ErrorCode.INTEGRITY_FAILED,
      'Vault file header is truncated or lacks the magic number',
    );
  }
  const view = new DataView(
    header.buffer,
    header.byteOffset,
    header.byteLength,
  );
  const version = view.getUint8(VERSION_OFFSET);
  const metadataBytes = view.getUint32(METADATA_BYTES_OFFSET);
  if (version !== FORMAT_VERSION || metadataBytes > MAX_METADATA_BYTES) {
    throw createError(
      ErrorCode.INTEGRITY_FAILED,
      `Unsupported vault file header: version ${version}, metadataBytes ${metadataBytes}`,
    );
  }
  return {
    chunkBytes: view.getUint32(CHUNK_BYTES_OFFSET),
    metadataBytes,
    salt: header.slice(SALT_OFFSET, KEY_RECORD_OFFSET),
  };
}

/** The IV binds a record to its position. The metadata is section 0, chunk 0. */
export function encodeIv(sectionNumber, chunkIndex) {
  const iv = new Uint8Array(IV_BYTES);
  const view = new DataView(iv.buffer);
  view.setUint32(4, sectionNumber);
  view.setUint32(8, chunkIndex);
  return iv;
}

/** The offset at which the records of `sections` end. With every section, it is the file size. */
export function computeEndOffset({chunkBytes, metadataBytes}, sections) {
  const sectionBytes = sumBy(
    sections,
    ({bytes}) => bytes + Math.ceil(bytes / chunkBytes) * TAG_BYTES,
  );
  return HEADER_BYTES + metadataBytes + TAG_BYTES + sectionBytes;
}

export function* iterateChunks(sectionBytes, chunkBytes) {
  for (let offset = 0; offset < sectionBytes; offset += chunkBytes) {
    yield {
      chunkIndex: offset / chunkBytes,
      offset,
      length: Math.min(chunkBytes, sectionBytes - offset),
    };
  }
}
