import {isEqual} from 'es-toolkit';
import sharp from 'sharp';
import {
  computeMeanDifference,
  decodeFirstFrame,
  hashAudio,
  probeVideo,
  readBinaryTag,
  readTags,
} from './inspectMedia';

const PHOTO_TAGS = ['EXIF:all', 'IPTC:all', 'ImageSize', 'Warning'];
const PHOTO_BINARY_TAGS = ['XMP', 'ICC_Profile', 'MPImage2'];
const VIDEO_TAGS = ['CreateDate', 'CreationDate', 'Rotation', 'ImageSize'];
const COORDINATE_TAGS = ['GPSLatitude', 'GPSLongitude'];
const JPEG_BLOCK_SIDE = 8;
const MAX_COORDINATE_DIFFERENCE = 0.0001;
const MAX_DURATION_DIFFERENCE_SECONDS = 0.1;
// Mean difference per channel, out of 255, between the displayed pictures at a reduced size.
const MAX_PHOTO_DIFFERENCE = 1.5;
const MAX_VIDEO_DIFFERENCE = 4;

function listDifferentKeys(expected, actual) {
  return Object.keys({...expected, ...actual}).filter(
    key => !isEqual(expected[key], actual[key]),
  );
}

// sharp applies the ICC profile, so these are the displayed colours, about one per JPEG block.
async function decodePhoto(path) {
  const {autoOrient} = await sharp(path).metadata();
  return sharp(path)
    .autoOrient()
    .resize(Math.round(autoOrient.width / JPEG_BLOCK_SIDE))
    .raw()
    .toBuffer();
}

async function describePhoto(path) {
  const description = await readTags(path, PHOTO_TAGS);
  for (const tag of PHOTO_BINARY_TAGS) {
    description[tag] = await readBinaryTag(path, tag);
  }
  return description;
}

/** Compares with ExifTool and sharp. The gain map stays aligned when the stored size and orientation do. */
export async function comparePhotos(originalPath, resultPath) {
  const original = await describePhoto(originalPath);
  const mismatches = listDifferentKeys(
    original,
    await describePhoto(resultPath),
  );
  const pixelDifference = computeMeanDifference(
    await decodePhoto(originalPath),
    await decodePhoto(resultPath),
  );
  return {
    pixelDifference,
    hasGainMap: original.MPImage2.length > 0,
    mismatches:
      pixelDifference <= MAX_PHOTO_DIFFERENCE
        ? mismatches
        : [...mismatches, 'pixels'],
  };
}

/** Compares with ExifTool, ffprobe and FFmpeg. */
export async function compareVideos(originalPath, resultPath) {
  const readBoth = read => Promise.all([originalPath, resultPath].map(read));
  const [originalTags, resultTags] = await readBoth(path =>
    readTags(path, VIDEO_TAGS),
  );
  const [originalLocation, resultLocation] = await readBoth(path =>
    readTags(path, COORDINATE_TAGS),
  );
  const [originalStream, resultStream] = await readBoth(async path =>
    (await probeVideo(path)).streams.find(
      stream => stream.codec_type === 'video',
    ),
  );
  const [originalAudio, resultAudio] = await readBoth(hashAudio);
  const pixelDifference = computeMeanDifference(
    ...(await readBoth(decodeFirstFrame)),
  );
  const checks = {
    codec: resultStream.codec_name === 'hevc',
    duration:
      Math.abs(resultStream.duration - originalStream.duration) <=
      MAX_DURATION_DIFFERENCE_SECONDS,
    location: Object.keys(originalLocation).every(
      tag =>
        Math.abs(originalLocation[tag] - resultLocation[tag]) <=
        MAX_COORDINATE_DIFFERENCE,
    ),
    audio: resultAudio === originalAudio,
    pixels: pixelDifference <= MAX_VIDEO_DIFFERENCE,
  };
  return {
    pixelDifference,
    hasGainMap: false,
    mismatches: [
      ...listDifferentKeys(originalTags, resultTags),
      ...Object.keys(checks).filter(name => !checks[name]),
    ],
  };
}
