import fc from 'fast-check';
import {replaceImageData} from '../../../../src/services/compression/jpeg/assembleJpeg';
import {parseJpeg} from '../../../../src/services/compression/jpeg/parseJpeg';
import {
  appendGainMap,
  createCameraJpeg,
  createGainMap,
} from '../../../support/createCameraJpeg';

const PROPERTY_OPTIONS = {seed: 7, numRuns: 2000};
const SMALL_SIZE = {width: 32, height: 24};

test('reads the stored dimensions from the frame header', async () => {
  const {frame} = await parseJpeg(await createCameraJpeg({orientation: 6}));

  expect(frame).toMatchObject({
    width: 320,
    height: 240,
    bitDepth: 8,
    componentCount: 3,
  });
});

test.each([false, true])(
  'separates the trailer from the scans when progressive is %s',
  async progressive => {
    const gainMap = await createGainMap();

    const {trailer} = await parseJpeg(
      appendGainMap(await createCameraJpeg({progressive}), gainMap),
    );

    expect(Buffer.from(trailer)).toEqual(gainMap);
  },
);

test('accepts fill bytes before a marker', async () => {
  const bytes = await createCameraJpeg();

  const {frame} = await parseJpeg(
    Buffer.concat([
      bytes.subarray(0, 2),
      Buffer.from([0xff, 0xff]),
      bytes.subarray(2),
    ]),
  );

  expect(frame.width).toBe(320);
});

test('rejects every truncated file with DECODE_FAILED', async () => {
  const bytes = await createCameraJpeg(SMALL_SIZE);

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), async length => {
      await expect(parseJpeg(bytes.subarray(0, length))).rejects.toMatchObject({
        code: 'DECODE_FAILED',
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('either reassembles an altered file or rejects it with DECODE_FAILED', async () => {
  const bytes = appendGainMap(
    await createCameraJpeg(SMALL_SIZE),
    await createGainMap(),
  );
  // The first 70 bytes are the MPF segment.
  const offsets = fc.oneof(fc.nat(70), fc.nat(bytes.length - 1));
  const alterations = fc.array(fc.tuple(offsets, fc.nat(255)), {
    minLength: 1,
    maxLength: 8,
  });

  await fc.assert(
    fc.asyncProperty(alterations, async changes => {
      const alteredBytes = Uint8Array.from(bytes);
      changes.forEach(([offset, value]) => (alteredBytes[offset] = value));

      const outcome = await parseJpeg(alteredBytes)
        .then(jpeg => replaceImageData(jpeg, jpeg))
        .then(
          () => 'reassembled',
          error => error.code,
        );

      expect(['reassembled', 'DECODE_FAILED']).toContain(outcome);
    }),
    PROPERTY_OPTIONS,
  );
});
