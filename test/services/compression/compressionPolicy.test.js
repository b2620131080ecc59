import {
  assertSufficientSaving,
  planVideoEncoding,
} from '../../../src/services/compression/compressionPolicy';

const FULL_HD_TRACK = {
  width: 1920,
  height: 1080,
  frameRate: 30,
  durationMs: 120000,
};

test('plans a third of the original size with the audio included', () => {
  const plan = planVideoEncoding({
    originalBytes: 300e6,
    videoTrack: FULL_HD_TRACK,
    audioBytes: 4e6,
  });

  expect(plan).toEqual({videoBitrate: 6.4e6, expectedBytes: 100e6});
});

test('never plans less than the minimum bitrate for the resolution', () => {
  const {videoBitrate} = planVideoEncoding({
    originalBytes: 45e6,
    videoTrack: FULL_HD_TRACK,
    audioBytes: 0,
  });

  expect(videoBitrate).toBe(2177280);
});

test('accepts a saving of exactly 20%', () => {
  expect(() => assertSufficientSaving(1000, 800)).not.toThrow();
});

test('rejects a saving below 20%', () => {
  expect(() => assertSufficientSaving(1000, 801)).toThrow(
    expect.objectContaining({reason: 'smallSaving'}),
  );
});
