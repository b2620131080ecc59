import fs from 'node:fs/promises';
import path from 'node:path';
import {medianBy, sumBy} from 'es-toolkit';
import {createHeadlessApp} from '../../../dev/createHeadlessApp';
import {compressPhoto} from '../../../src/services/compression/compressPhoto';
import {compressVideo} from '../../../src/services/compression/compressVideo';
import {toJobOutcome} from '../../../src/services/compression/jobErrors';
import {
  replaceImageData,
  stripMetadata,
} from '../../../src/services/compression/jpeg/assembleJpeg';
import {parseJpeg} from '../../../src/services/compression/jpeg/parseJpeg';
import {comparePhotos, compareVideos} from '../compression/compareResults';
import {probeVideo, readTags} from '../compression/inspectMedia';

const REASON_TAGS = ['MIMEType', 'ColorComponents', 'MotionPhoto'];
const MIN_SAVING_RATIO = 0.2;

/** Re-encodes a photo without the 20% rule, so that the metadata of a skipped photo is checked too. */
async function reassemblePhoto({imageCompressor}, inputPath, workDirectory) {
  const original = await parseJpeg(await fs.readFile(inputPath));
  const [strippedPath, resultPath] = ['stripped.jpg', 'result.jpg'].map(name =>
    path.join(workDirectory, name),
  );
  await fs.writeFile(strippedPath, stripMetadata(original));
  const encoded = await parseJpeg(
    await fs.readFile(
      await imageCompressor.compressJpeg(strippedPath, {quality: 0.8}),
    ),
  );
  await fs.writeFile(resultPath, replaceImageData(original, encoded));
  return resultPath;
}

/** Confirms a skip reason with ExifTool, ffprobe or an actual encoding. */
async function checkSkip(
  platform,
  {inputPath, tags, isVideo, reason, workDirectory},
) {
  const {size: originalBytes} = await fs.stat(inputPath);
  if (reason !== 'smallSaving') {
    const isTrue = {
      motionPhoto: tags.MotionPhoto === 1,
      unsupportedFormat: !isVideo && tags.ColorComponents !== 3,
    }[reason];
    return {mismatches: isTrue ? [] : ['reason']};
  }
  if (isVideo) {
    // The audio is copied, so it bounds the saving.
    const {streams} = await probeVideo(inputPath);
    const videoBytes = sumBy(streams, stream =>
      stream.codec_type === 'video'
        ? (stream.bit_rate * stream.duration) / 8
        : 0,
    );
    return {
      mismatches:
        videoBytes < originalBytes * MIN_SAVING_RATIO ? [] : ['reason'],
    };
  }
  const resultPath = await reassemblePhoto(platform, inputPath, workDirectory);
  const comparison = await comparePhotos(inputPath, resultPath);
  const isTrue =
    (await fs.stat(resultPath)).size > originalBytes * (1 - MIN_SAVING_RATIO);
  return {
    ...comparison,
    mismatches: isTrue
      ? comparison.mismatches
      : [...comparison.mismatches, 'reason'],
  };
}

async function evaluateFile(platform, {inputPath, tags}) {
  const isVideo = tags.MIMEType.startsWith('video/');
  const workDirectory = await fs.mkdtemp(
    path.join(platform.files.cacheDirectory, 'job-'),
  );
  const request = {
    inputPath,
    workDirectory,
    takenAt: Date.now(),
    location: null,
    onProgress: () => {},
  };
  const {result, error} = await (isVideo ? compressVideo : compressPhoto)(
    platform,
    request,
  ).then(
    value => ({result: value}),
    reason => ({error: reason}),
  );
  if (error) {
    const {status, reason} = toJobOutcome(error);
    return status === 'skipped'
      ? {
          status,
          ...(await checkSkip(platform, {
            inputPath,
            tags,
            isVideo,
            reason,
            workDirectory,
          })),
        }
      : {status, mismatches: [error.message]};
  }
  const comparison = await (isVideo ? compareVideos : comparePhotos)(
    inputPath,
    result.path,
  );
  return {
    status: 'done',
    isVideo,
    sizeRatio: result.bytes / (await fs.stat(inputPath)).size,
    ...comparison,
  };
}

async function listFiles(directory) {
  const {items} = JSON.parse(
    await fs.readFile(path.join(directory, 'labels.json')),
  );
  const files = [];
  for (const {file} of items) {
    const inputPath = path.join(directory, file);
    files.push({inputPath, tags: await readTags(inputPath, REASON_TAGS)});
  }
  return files.filter(({tags}) => /^(image\/jpeg|video\/)/.test(tags.MIMEType));
}

export default async function evaluateCompression({datasetDirectory}) {
  const app = await createHeadlessApp();
  const outcomes = [];
  try {
    for (const file of await listFiles(
      path.join(datasetDirectory, 'formats'),
    )) {
      const outcome = await evaluateFile(app.platform, file);
      outcomes.push(outcome);
      if (outcome.mismatches.length > 0) {
        console.error(`${file.inputPath}: ${outcome.mismatches.join(', ')}`);
      }
    }
  } finally {
    await app.close();
  }

  const countOutcomes = predicate => outcomes.filter(predicate).length;
  const getMedianRatio = isVideo =>
    medianBy(
      outcomes.filter(outcome => outcome.isVideo === isVideo),
      outcome => outcome.sizeRatio,
    );
  return [
    {metric: 'JPEG and video files', value: outcomes.length, min: 1},
    {
      metric: 'compressed',
      value: countOutcomes(({status}) => status === 'done'),
      min: 1,
    },
    {
      metric: 'skipped',
      value: countOutcomes(({status}) => status === 'skipped'),
    },
    {
      metric: 'files with a mismatch, a failure or an untrue reason',
      value: countOutcomes(({mismatches}) => mismatches.length > 0),
      max: 0,
    },
    {
      metric: 'gain maps compared',
      value: countOutcomes(({hasGainMap}) => hasGainMap),
      min: 1,
    },
    {
      metric: 'largest mean colour difference (0-255)',
      value: Math.max(
        ...outcomes.map(({pixelDifference = 0}) => pixelDifference),
      ),
    },
    {metric: 'median photo size ratio', value: getMedianRatio(false)},
    {
      metric: 'median video size ratio',
      value: getMedianRatio(true),
      min: 0.25,
      max: 0.4,
    },
  ];
}
