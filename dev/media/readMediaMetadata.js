import path from 'node:path';
import exifr from 'exifr';
import sharp from 'sharp';
import {readMovie} from '../../src/services/compression/mp4/readMovie';
import {getSize, readBytes} from '../platform/files';

const MIME_TYPES = {
  '.3gp': 'video/3gpp',
  '.avif': 'image/avif',
  '.bmp': 'image/bmp',
  '.dng': 'image/x-adobe-dng',
  '.gif': 'image/gif',
  '.heic': 'image/heic',
  '.heif': 'image/heic',
  '.jpeg': 'image/jpeg',
  '.jpg': 'image/jpeg',
  '.m4v': 'video/mp4',
  '.mkv': 'video/x-matroska',
  '.mov': 'video/quicktime',
  '.mp4': 'video/mp4',
  '.png': 'image/png',
  '.tif': 'image/tiff',
  '.tiff': 'image/tiff',
  '.webm': 'video/webm',
  '.webp': 'image/webp',
};
const EXIF_PREFIX = 'Exif\0\0';
const EXIF_OPTIONS = {gps: true, reviveValues: false};

/** The MIME type for the extension of `fileName`, or undefined when it is not a photo or video. */
export const getMimeType = fileName =>
  MIME_TYPES[path.extname(fileName).toLowerCase()];

// A time without an offset is local time.
function parseExifTime({
  DateTimeOriginal,
  CreateDate,
  SubSecTimeOriginal,
  OffsetTimeOriginal,
}) {
  const match = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/.exec(
    DateTimeOriginal ?? CreateDate,
  );
  if (!match) {
    return null;
  }
  const [, year, month, day, time] = match;
  const fraction = /^\d+/.exec(SubSecTimeOriginal)?.[0] ?? '0';
  const offset = /^[+-]\d\d:\d\d/.exec(OffsetTimeOriginal)?.[0] ?? '';
  return (
    Date.parse(`${year}-${month}-${day}T${time}.${fraction}${offset}`) || null
  );
}

async function readExif(filePath, {format, exif}) {
  const hasPrefix =
    exif?.toString('latin1', 0, EXIF_PREFIX.length) === EXIF_PREFIX;
  const source =
    format === 'tiff'
      ? await readBytes(filePath)
      : exif?.subarray(hasPrefix ? EXIF_PREFIX.length : 0);
  const tags =
    (source && (await exifr.parse(source, EXIF_OPTIONS).catch(() => null))) ??
    {};
  const {latitude: lat, longitude: lon} = tags;
  return {
    takenAt: parseExifTime(tags),
    location: lat || lon ? {lat, lon} : null,
  };
}

async function readImageMetadata(filePath) {
  const metadata = await sharp(filePath, {limitInputPixels: false}).metadata();
  const {format, compression, autoOrient} = metadata;
  const extension =
    {
      heif: compression === 'av1' ? '.avif' : '.heic',
      tiff: path.extname(filePath),
    }[format] ?? `.${format}`;
  return {
    ...autoOrient,
    mimeType: getMimeType(`image${extension}`),
    ...(await readExif(filePath, metadata)),
  };
}

async function readBitmapMetadata(filePath) {
  const header = Buffer.from(
    await readBytes(filePath, {offset: 18, length: 8}),
  );
  return {
    width: header.readInt32LE(0),
    height: Math.abs(header.readInt32LE(4)),
  };
}

async function readVideoMetadata(filePath) {
  const {videoTracks, captureDate, createdAt, location} = await readMovie(
    {getSize, readBytes},
    filePath,
  );
  const [{width, height, durationMs}] = videoTracks;
  return {
    width,
    height,
    durationMs: Math.round(durationMs),
    takenAt: captureDate?.time ?? createdAt,
    location,
  };
}

/** Reads asset fields from a file's headers. A damaged file yields only `bytes`, as it does in the system's index. */
export async function readMediaMetadata(filePath) {
  const mimeType = getMimeType(filePath);
  let readMetadata =
    mimeType === 'image/bmp' ? readBitmapMetadata : readImageMetadata;
  if (mimeType?.startsWith('video/')) {
    readMetadata = readVideoMetadata;
  }
  const [bytes, metadata] = await Promise.all([
    getSize(filePath).catch(() => 0),
    readMetadata(filePath).catch(() => null),
  ]);
  return {bytes, ...metadata};
}
