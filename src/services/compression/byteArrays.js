import {sumBy} from 'es-toolkit';

export function toDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Decodes at most 65,535 bytes, the size of a JPEG segment, as Latin-1. */
export function decodeLatin1(bytes) {
  return String.fromCharCode.apply(null, bytes.subarray(0, 0xffff));
}

export function concatenateBytes(parts) {
  const bytes = new Uint8Array(sumBy(parts, part => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
