import {decodeLatin1, toDataView} from '../byteArrays';
import {createFormatError} from '../jobErrors';

export const MIN_HEADER_LENGTH = 8;
export const MAX_HEADER_LENGTH = 16;

export function readUint64(view, offset) {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

/** Reads the header at the start of `bytes`. `availableLength` is the rest of the parent box or file. */
export function readBoxHeader(bytes, availableLength) {
  const view = toDataView(bytes);
  const type = decodeLatin1(bytes.subarray(4, 8));
  const sizeField = view.getUint32(0);
  // Size 1 announces a 64-bit size, and size 0 extends the box to the end of its parent.
  const headerLength = sizeField === 1 ? MAX_HEADER_LENGTH : MIN_HEADER_LENGTH;
  const size =
    sizeField === 1 ? readUint64(view, 8) : sizeField || availableLength;
  if (size < headerLength || size > availableLength) {
    throw createFormatError(
      `MP4 box "${type}" has size ${size} with ${availableLength} bytes available`,
    );
  }
  return {type, size, headerLength};
}

/** Splits `bytes` into `{type, body}` boxes. */
export function listBoxes(bytes) {
  const boxes = [];
  let offset = 0;
  // QuickTime may end a list of boxes with four zero bytes.
  while (bytes.length - offset >= MIN_HEADER_LENGTH) {
    const {type, size, headerLength} = readBoxHeader(
      bytes.subarray(offset),
      bytes.length - offset,
    );
    boxes.push({
      type,
      body: bytes.subarray(offset + headerLength, offset + size),
    });
    offset += size;
  }
  return boxes;
}

/** Returns the body of the first box at `path`, such as "mdia/mdhd", or undefined. */
export function findBox(bytes, path) {
  return path
    .split('/')
    .reduce(
      (parent, type) =>
        parent && listBoxes(parent).find(box => box.type === type)?.body,
      bytes,
    );
}

export function getBox(bytes, path) {
  const body = findBox(bytes, path);
  if (!body) {
    throw createFormatError(`MP4 has no box at path "${path}"`);
  }
  return body;
}

/** Reads an mvhd or mdhd box, whose version 1 has 64-bit times. `creationTime` counts seconds since 1904. */
export function readTimeHeader(body) {
  const view = toDataView(body);
  return body[0] === 1
    ? {
        creationTime: readUint64(view, 4),
        timescale: view.getUint32(20),
        duration: readUint64(view, 24),
      }
    : {
        creationTime: view.getUint32(4),
        timescale: view.getUint32(12),
        duration: view.getUint32(16),
      };
}
