import {utf8} from '@scure/base';
import {omit} from 'es-toolkit';
import {createError, ErrorCode} from '../../utils/errors';
import {
  CHUNK_BYTES,
  computeEndOffset,
  decodeHeader,
  encodeHeader,
  encodeIv,
  FILE_BYTES_LIMIT,
  FILE_SALT_BYTES,
  HEADER_BYTES,
  iterateChunks,
} from './fileLayout';
import {TAG_BYTES} from './keyRecord';
import {VaultErrorCode} from './vaultErrors';

const FILE_KEY_INFO = utf8.decode('rollsift vault 1 file key');

async function createRecordCipher(crypto, {dataKey, salt, header}) {
  const key = await crypto.deriveKey({key: dataKey, salt, info: FILE_KEY_INFO});
  return {
    encrypt: (iv, data) =>
      crypto.encrypt({key, iv, additionalData: header, data}),
    decrypt: (iv, data) =>
      crypto.decrypt({key, iv, additionalData: header, data}),
  };
}

/**
 * Encrypts `metadata` and the files in `sources` (`{path, bytes, sha256, ...}`) into one file at `path`.
 * `onChunk(length)` runs after each chunk and can throw to cancel.
 */
export async function writeVaultFile(
  {files, crypto},
  {path, keys, metadata, sources, onChunk, chunkBytes = CHUNK_BYTES},
) {
  const sections = sources.map(source => omit(source, ['path']));
  const encodedMetadata = utf8.decode(JSON.stringify({...metadata, sections}));
  const layout = {chunkBytes, metadataBytes: encodedMetadata.length};
  const fileBytes = computeEndOffset(layout, sections);
  if (fileBytes >= FILE_BYTES_LIMIT) {
    throw createError(
      VaultErrorCode.FILE_TOO_LARGE,
      `Vault file size ${fileBytes} is not below ${FILE_BYTES_LIMIT}`,
    );
  }

  const salt = await crypto.getRandomBytes(FILE_SALT_BYTES);
  const header = encodeHeader({...layout, salt, keyRecord: keys.keyRecord});
  const cipher = await createRecordCipher(crypto, {
    dataKey: keys.dataKey,
    salt,
    header,
  });
  await files.writeBytes(path, header);
  await files.appendBytes(
    path,
    await cipher.encrypt(encodeIv(0, 0), encodedMetadata),
  );
  for (const [sectionIndex, source] of sources.entries()) {
    for (const {chunkIndex, offset, length} of iterateChunks(
      source.bytes,
      chunkBytes,
    )) {
      const plaintext = await files.readBytes(source.path, {offset, length});
      await files.appendBytes(
        path,
        await cipher.encrypt(encodeIv(sectionIndex + 1, chunkIndex), plaintext),
      );
      onChunk?.(length);
    }
  }
}

/** Authenticates the header, metadata and size of the file at `path`. Damage rejects with `INTEGRITY_FAILED`. */
export async function openVaultFile({files, crypto}, {path, dataKey}) {
  const fileBytes = await files.getSize(path);
  const header = await files.readBytes(path, {offset: 0, length: HEADER_BYTES});
  const layout = decodeHeader(header);
  const cipher = await createRecordCipher(crypto, {
    dataKey,
    salt: layout.salt,
    header,
  });

  async function decryptRecord(iv, offset, plaintextBytes) {
    const length = plaintextBytes + TAG_BYTES;
    if (offset + length > fileBytes) {
      throw createError(
        ErrorCode.INTEGRITY_FAILED,
        `Record at offset ${offset} exceeds the file size ${fileBytes}`,
      );
    }
    return cipher.decrypt(iv, await files.readBytes(path, {offset, length}));
  }

  const metadata = JSON.parse(
    utf8.encode(
      await decryptRecord(encodeIv(0, 0), HEADER_BYTES, layout.metadataBytes),
    ),
  );
  const expectedBytes = computeEndOffset(layout, metadata.sections);
  if (fileBytes !== expectedBytes) {
    throw createError(
      ErrorCode.INTEGRITY_FAILED,
      `Vault file has ${fileBytes} bytes, expected ${expectedBytes}`,
    );
  }

  /** Decrypts one of `metadata.sections` to `outputPath` and checks the written file against its SHA-256. */
  async function extractSection(section, outputPath, onChunk) {
    const sectionIndex = metadata.sections.indexOf(section);
    const sectionOffset = computeEndOffset(
      layout,
      metadata.sections.slice(0, sectionIndex),
    );
    await files.writeBytes(outputPath, new Uint8Array(0));
    for (const {chunkIndex, offset, length} of iterateChunks(
      section.bytes,
      layout.chunkBytes,
    )) {
      const recordOffset = sectionOffset + offset + chunkIndex * TAG_BYTES;
      const plaintext = await decryptRecord(
        encodeIv(sectionIndex + 1, chunkIndex),
        recordOffset,
        length,
      );
      await files.appendBytes(outputPath, plaintext);
      onChunk?.(length);
    }
    if ((await files.hashFile(outputPath)) !== section.sha256) {
      throw createError(
        VaultErrorCode.VERIFICATION_FAILED,
        `Section "${section.role}" differs from its SHA-256`,
      );
    }
  }

  return {metadata, extractSection};
}
