import {execFile, spawn} from 'node:child_process';
import {createInterface} from 'node:readline';
import {promisify} from 'node:util';
import {once} from 'es-toolkit';
import {createError, ErrorCode} from '../../src/utils/errors';

const runProgram = promisify(execFile);

const detectHevcEncoder = once(() =>
  runProgram('ffmpeg', ['-hide_banner', '-encoders']).then(
    ({stdout}) => stdout.includes('libx265'),
    () => false,
  ),
);

async function readDurationSeconds(path) {
  const {stdout} = await runProgram('ffprobe', [
    '-v',
    'error',
    '-show_entries',
    'format=duration',
    '-of',
    'csv=p=0',
    path,
  ]);
  return Number(stdout);
}

// ISO 6709 with four decimals, the precision of Media3's muxer.
function formatLocation({lat, lon}) {
  const formatDegrees = (degrees, length) =>
    (degrees < 0 ? '-' : '+') +
    Math.abs(degrees).toFixed(4).padStart(length, '0');
  return `${formatDegrees(lat, 7)}${formatDegrees(lon, 8)}/`;
}

function buildArguments(
  os,
  {inputPath, outputPath, videoBitrate, takenAt, location},
) {
  const locationKey =
    os === 'ios' ? 'com.apple.quicktime.location.ISO6709' : 'location';
  return [
    ['-v', 'error', '-nostdin', '-progress', 'pipe:1', '-stats_period', '0.25'],
    ['-noautorotate', '-i', inputPath],
    // Media3 Transformer writes one audio track. Neither platform copies timed metadata tracks.
    [
      '-map',
      '0:v:0',
      '-map',
      os === 'android' ? '0:a:0?' : '0:a?',
      '-c:a',
      'copy',
    ],
    [
      '-c:v',
      'libx265',
      '-preset',
      'ultrafast',
      '-x265-params',
      'log-level=error',
      '-tag:v',
      'hvc1',
    ],
    // Half a second of buffer holds a short clip close to videoBitrate.
    ['-b:v', videoBitrate, '-maxrate', videoBitrate],
    ['-bufsize', Math.round(videoBitrate / 2), '-fps_mode', 'passthrough'],
    [
      '-movflags',
      'use_metadata_tags+write_colr',
      '-metadata',
      `creation_time=${new Date(takenAt).toISOString()}`,
    ],
    location ? ['-metadata', `${locationKey}=${formatLocation(location)}`] : [],
    [outputPath],
  ]
    .flat()
    .map(String);
}

function createExitError(exitCode, errorOutput) {
  const code = errorOutput.includes('No space left on device')
    ? ErrorCode.DISK_FULL
    : ErrorCode.TRANSCODE_FAILED;
  return createError(
    code,
    `ffmpeg exited with code ${exitCode}: ${errorOutput.trim()}`,
  );
}

/** Stands in for the VideoTranscoder module. Without FFmpeg it acts as a phone with no H.265 encoder. */
export function createVideoTranscoder({os, exitSignal}) {
  return {
    async getCapabilities() {
      const hasEncoder = await detectHevcEncoder();
      return {canEncodeHevc: hasEncoder, canEncodeHdr: hasEncoder};
    },

    async transcode({onProgress, signal, ...request}) {
      if (![request.videoBitrate, request.takenAt].every(Number.isFinite)) {
        throw createError(
          ErrorCode.TRANSCODE_FAILED,
          `videoBitrate ${request.videoBitrate} and takenAt ${request.takenAt} must be numbers`,
        );
      }
      const durationSeconds = await readDurationSeconds(
        request.inputPath,
      ).catch(error => {
        throw createError(
          ErrorCode.TRANSCODE_FAILED,
          `Cannot read inputPath ${request.inputPath}`,
          error,
        );
      });
      const encoder = spawn('ffmpeg', buildArguments(os, request), {
        signal: AbortSignal.any([signal, exitSignal].filter(Boolean)),
        killSignal: 'SIGKILL',
      });
      let errorOutput = '';
      encoder.stderr.on('data', text => (errorOutput += text));
      encoder.on('error', error => (errorOutput += error.message));
      createInterface({input: encoder.stdout}).on('line', line => {
        const match = /^out_time_us=(\d+)$/.exec(line);
        if (match) {
          onProgress?.(Math.min(1, Number(match[1]) / 1e6 / durationSeconds));
        }
      });

      const exitCode = await new Promise(resolve =>
        encoder.on('close', resolve),
      );
      if (signal?.aborted) {
        throw createError(
          ErrorCode.CANCELLED,
          `Transcoding of inputPath ${request.inputPath} was cancelled`,
        );
      }
      if (exitCode !== 0) {
        throw createExitError(exitCode, errorOutput);
      }
    },
  };
}
