import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

const runProgram = promisify(execFile);
const MAX_OUTPUT_BYTES = 200e6;
const COMPARISON_SIDE = 64;

async function readOutput(program, programArguments) {
  const {stdout} = await runProgram(program, programArguments, {
    encoding: 'buffer',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

/** Returns ExifTool's numeric values of `tags`; an absent tag has no key. */
export async function readTags(path, tags) {
  const output = await readOutput('exiftool', [
    '-json',
    '-n',
    ...tags.map(tag => `-${tag}`),
    path,
  ]);
  const [values] = JSON.parse(output);
  delete values.SourceFile;
  return values;
}

/** Returns the bytes of a binary tag, which are empty when it is absent. */
export function readBinaryTag(path, tag) {
  return readOutput('exiftool', ['-binary', `-${tag}`, path]);
}

/** Returns ffprobe's `{streams, format}`. */
export async function probeVideo(path) {
  return JSON.parse(
    await readOutput('ffprobe', [
      '-v',
      'error',
      '-of',
      'json',
      '-show_streams',
      '-show_format',
      path,
    ]),
  );
}

export async function hashAudio(path) {
  return String(
    await readOutput('ffmpeg', [
      '-v',
      'error',
      '-i',
      path,
      '-map',
      '0:a:0',
      '-c',
      'copy',
      '-f',
      'md5',
      '-',
    ]),
  );
}

/** Decodes the first frame as it is displayed, reduced to RGB at a fixed size. */
export function decodeFirstFrame(path) {
  const scale = `scale=${COMPARISON_SIDE}:${COMPARISON_SIDE}:flags=area`;
  return readOutput('ffmpeg', [
    '-v',
    'error',
    '-i',
    path,
    '-vf',
    scale,
    '-frames:v',
    '1',
    '-pix_fmt',
    'rgb24',
    '-f',
    'rawvideo',
    '-',
  ]);
}

export function computeMeanDifference(pixels, otherPixels) {
  return (
    pixels.reduce(
      (total, value, index) => total + Math.abs(value - otherPixels[index]),
      0,
    ) / pixels.length
  );
}
