import fc from 'fast-check';
import {readMovie} from '../../../../src/services/compression/mp4/readMovie';
import {createMp4, DEFAULT_MOVIE} from '../../../support/createMp4';

const PROPERTY_OPTIONS = {seed: 7, numRuns: 2000};
const APPLE_VALUES = {
  'com.apple.quicktime.creationdate': '2024-04-14T02:20:31+0545',
  'com.apple.quicktime.location.ISO6709': '+27.7172+085.3240+1400.000/',
};

function readMovieBytes(bytes) {
  const files = {
    getSize: async () => bytes.length,
    readBytes: async (path, {offset, length}) =>
      bytes.subarray(offset, offset + length),
  };
  return readMovie(files, '/video.mp4');
}

test('reads the codec, duration and frame rate of the video track', async () => {
  const {videoTracks} = await readMovieBytes(
    createMp4({codec: 'hvc1', frameRate: 60}),
  );

  expect(videoTracks).toMatchObject([
    {codec: 'hvc1', durationMs: 5000, frameRate: 60, isHdr: false},
  ]);
});

test('reports upright dimensions for a rotated track', async () => {
  const {videoTracks} = await readMovieBytes(createMp4({isRotated: true}));

  expect(videoTracks).toMatchObject([{width: 720, height: 1280}]);
});

test('recognises an HLG track as HDR', async () => {
  const {videoTracks} = await readMovieBytes(
    createMp4({codec: 'hvc1', bitDepth: 10, transfer: 18}),
  );

  expect(videoTracks).toMatchObject([
    {isHdr: true, hdrTransfer: 'hlg', bitDepth: 10},
  ]);
});

test('reads the date and the south-western location of an Android video', async () => {
  expect(await readMovieBytes(createMp4())).toMatchObject({
    createdAt: DEFAULT_MOVIE.createdAt,
    location: {lat: -34.9011, lon: -56.1645},
  });
});

test('reads the date, UTC offset and location from QuickTime keys', async () => {
  expect(
    await readMovieBytes(createMp4({iso6709: null, keyedValues: APPLE_VALUES})),
  ).toMatchObject({
    captureDate: {time: Date.UTC(2024, 3, 13, 20, 35, 31), utcOffset: '+05:45'},
    location: {lat: 27.7172, lon: 85.324},
  });
});

test('rejects every truncated file with DECODE_FAILED', async () => {
  const bytes = createMp4({mediaBytes: 16});

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), async length => {
      await expect(
        readMovieBytes(bytes.subarray(0, length)),
      ).rejects.toMatchObject({code: 'DECODE_FAILED'});
    }),
    PROPERTY_OPTIONS,
  );
});

test('either reads an altered file or rejects it with DECODE_FAILED', async () => {
  const bytes = createMp4({mediaBytes: 16, keyedValues: APPLE_VALUES});
  const alterations = fc.array(
    fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)),
    {minLength: 1, maxLength: 8},
  );

  await fc.assert(
    fc.asyncProperty(alterations, async changes => {
      const alteredBytes = Uint8Array.from(bytes);
      changes.forEach(([offset, value]) => (alteredBytes[offset] = value));

      const outcome = await readMovieBytes(alteredBytes).then(
        () => 'read',
        error => error.code,
      );

      expect(['read', 'DECODE_FAILED']).toContain(outcome);
    }),
    PROPERTY_OPTIONS,
  );
});
