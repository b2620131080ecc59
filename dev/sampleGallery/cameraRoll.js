import fs from 'node:fs';
import path from 'node:path';
import {format} from 'date-fns/format';
import sharp from 'sharp';

const MP4_EPOCH_OFFSET_SECONDS = 2082844800;

function formatExifDegrees(degrees) {
  return `${Math.round(Math.abs(degrees) * 1e4)}/10000 0/1 0/1`;
}

function createExif(takenAt, location) {
  return {
    IFD0: {Make: 'Sample', Model: 'Sample Phone'},
    IFD2: {
      DateTimeOriginal: format(takenAt, 'yyyy:MM:dd HH:mm:ss'),
      SubSecTimeOriginal: format(takenAt, 'SSS'),
      OffsetTimeOriginal: format(takenAt, 'xxx'),
    },
    ...(location && {
      IFD3: {
        GPSLatitudeRef: location.lat < 0 ? 'S' : 'N',
        GPSLatitude: formatExifDegrees(location.lat),
        GPSLongitudeRef: location.lon < 0 ? 'W' : 'E',
        GPSLongitude: formatExifDegrees(location.lon),
      },
    }),
  };
}

/** Writes files into `outputDirectory` with the names, metadata and times that a phone gives them. */
export function createCameraRoll(outputDirectory) {
  const formatTime = time => format(time, 'yyyyMMdd_HHmmssSSS');

  function writeFile(relativePath, data, time, fileBytes = data.length) {
    const filePath = path.join(outputDirectory, relativePath);
    fs.mkdirSync(path.dirname(filePath), {recursive: true});
    fs.writeFileSync(filePath, data);
    fs.truncateSync(filePath, fileBytes);
    fs.utimesSync(filePath, new Date(time), new Date(time));
  }

  return {
    writeFile,

    /** Returns the JPEG's bytes. */
    async writePhoto(image, takenAt, location) {
      const data = await image
        .withExif(createExif(takenAt, location))
        .jpeg({quality: 97, chromaSubsampling: '4:4:4'})
        .toBuffer();
      writeFile(`Camera/IMG_${formatTime(takenAt)}.jpg`, data, takenAt);
      return data;
    },

    /** A smaller copy without metadata, as a messaging app saves it. */
    async writeSharedCopy(original, savedAt) {
      const data = await sharp(original)
        .resize({width: 1024})
        .jpeg({quality: 70})
        .toBuffer();
      writeFile(`Messages/IMG-${formatTime(savedAt)}.jpg`, data, savedAt);
    },

    async writeScreenshot(image, takenAt) {
      writeFile(
        `Screenshots/Screenshot_${formatTime(takenAt)}.png`,
        await image.png().toBuffer(),
        takenAt,
      );
    },

    /** Writes the MP4 `source` with a new creation time, extended to `fileBytes` by a sparse `free` box. */
    writeVideo(source, takenAt, fileBytes) {
      const data = Buffer.concat([source, Buffer.from('....free')]);
      data.writeUInt32BE(fileBytes - source.length, source.length);
      data.writeUInt32BE(
        Math.floor(takenAt / 1000) + MP4_EPOCH_OFFSET_SECONDS,
        data.indexOf('mvhd') + 8,
      );
      writeFile(
        `Camera/VID_${formatTime(takenAt)}.mp4`,
        data,
        takenAt,
        fileBytes,
      );
    },
  };
}
