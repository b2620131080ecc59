import {compressVideo} from '../../../src/services/compression/compressVideo';
import {mockTranscoder} from '../../support/compressionFixtures';
import {createMp4, DEFAULT_MOVIE} from '../../support/createMp4';
import {createTestServices} from '../../support/createTestServices';

const HLG_MOVIE = {codec: 'hvc1', bitDepth: 10, transfer: 18};
const LOCAL_DATE = {
  keyedValues: {'com.apple.quicktime.creationdate': '2024-04-13T17:35:30-0300'},
};
// 240 as a 32-bit float.
const CAPTURE_AT_240_FPS = {
  keyedValues: {'com.android.capture.fps': [0x43, 0x70, 0, 0]},
};

async function compressMovie({
  source,
  location = null,
  os = 'android',
  ...transcoderOptions
} = {}) {
  const app = await createTestServices({os});
  const transcode = mockTranscoder(app, transcoderOptions);
  const {files} = app.platform;
  const inputPath = `${files.cacheDirectory}/original.mp4`;
  await files.writeBytes(inputPath, createMp4({mediaBytes: 12e6, ...source}));
  const result = await compressVideo(app.platform, {
    inputPath,
    workDirectory: files.cacheDirectory,
    takenAt: 1e12,
    location,
  });
  return {result, request: transcode.mock.calls[0][0]};
}

test('asks the transcoder for a third of the size, with the date and location of the file', async () => {
  const {request} = await compressMovie();

  expect(request).toMatchObject({
    videoBitrate: expect.closeTo(6.3e6, -5),
    takenAt: DEFAULT_MOVIE.createdAt,
    location: {lat: -34.9011, lon: -56.1645},
  });
});

test("uses the gallery's location when the file has none", async () => {
  const location = {lat: 27.7172, lon: 85.324};

  const {request} = await compressMovie({
    source: {iso6709: null},
    location,
    output: {iso6709: '+27.7172+085.3240/'},
  });

  expect(request.location).toEqual(location);
});

test.each([
  ['android', 'video/mp4'],
  ['ios', 'video/quicktime'],
])('writes the container of %s', async (os, mimeType) => {
  expect((await compressMovie({os})).result.mimeType).toBe(mimeType);
});

test.each([
  ['an HDR output of an HDR video', HLG_MOVIE, HLG_MOVIE],
  [
    'a rotation that is applied to the frames',
    {isRotated: true},
    {width: 720, height: 1280},
  ],
  [
    'an output with the same local date',
    LOCAL_DATE,
    {...LOCAL_DATE, createdAt: Date.UTC(2027, 0, 1)},
  ],
])('accepts %s', async (description, source, output) => {
  expect((await compressMovie({source, output})).result.bytes).toBeCloseTo(
    4e6,
    -4,
  );
});

test.each([
  ['no video', 'video track', {}, {videoTrackCount: 0}],
  ['H.264 video', 'codec', {}, {codec: 'avc1'}],
  ['a short duration', 'duration', {}, {durationMs: 4000}],
  ['no audio', 'audio', {}, {audioTrackCount: 0}],
  ['a lower resolution', 'dimensions', {}, {width: 640, height: 360}],
  ['no rotation', 'dimensions', {isRotated: true}, {}],
  ['half the frame rate', 'frameRate', {frameRate: 60}, {}],
  ['no GPS', 'location', {}, {iso6709: null}],
  ['unsigned coordinates', 'location', {}, {iso6709: '+34.9011+056.1645/'}],
  [
    'the encoding time as its date',
    'date',
    {},
    {createdAt: Date.UTC(2027, 0, 1)},
  ],
  ['no UTC offset', 'date', LOCAL_DATE, {}],
  ['SDR instead of HDR', 'hdr', HLG_MOVIE, {}],
])(
  'fails verification for an output with %s',
  async (description, checkName, source, output) => {
    await expect(compressMovie({source, output})).rejects.toMatchObject({
      code: 'INTEGRITY_FAILED',
      message: expect.stringContaining(checkName),
    });
  },
);

test.each([
  ['a high frame rate', 'slowMotion', {source: {frameRate: 120}}],
  ['a high capture frame rate', 'slowMotion', {source: CAPTURE_AT_240_FPS}],
  [
    'HDR and no HDR encoder',
    'hdrUnsupported',
    {source: HLG_MOVIE, canEncodeHdr: false},
  ],
  ['no H.265 encoder', 'noEncoder', {canEncodeHevc: false}],
  [
    '10 bits and no HDR transfer',
    'unsupportedFormat',
    {source: {...HLG_MOVIE, transfer: 2}},
  ],
  [
    'two audio tracks on Android',
    'unsupportedFormat',
    {source: {audioTrackCount: 2}},
  ],
  ['a low bitrate', 'smallSaving', {source: {durationMs: 100000}}],
  [
    'an output that saves under 20%',
    'smallSaving',
    {output: {mediaBytes: 10e6}},
  ],
])('skips a video with %s as %s', async (description, reason, options) => {
  await expect(compressMovie(options)).rejects.toMatchObject({reason});
});
