import {readFile} from 'node:fs/promises';
import exifr from 'exifr';
import sharp from 'sharp';
import {compressPhoto} from '../../../src/services/compression/compressPhoto';
import {listSecondaryImages} from '../../../src/services/compression/jpeg/multiPictureIndex';
import {parseJpeg} from '../../../src/services/compression/jpeg/parseJpeg';
import {
  appendGainMap,
  createCameraJpeg,
  createGainMap,
  insertSegment,
  insertXmp,
} from '../../support/createCameraJpeg';
import {createTestServices} from '../../support/createTestServices';

async function compressBytes(bytes, app) {
  const {platform} = app ?? (await createTestServices());
  const workDirectory = platform.files.cacheDirectory;
  const inputPath = `${workDirectory}/original.jpg`;
  await platform.files.writeBytes(inputPath, bytes);
  const {path} = await compressPhoto(platform, {
    inputPath,
    workDirectory,
    onProgress: () => {},
  });
  return readFile(path);
}

function readDisplayedCorners(bytes) {
  return sharp(bytes).autoOrient().resize(2, 2, {fit: 'fill'}).raw().toBuffer();
}

test.each(['android', 'ios'])(
  'keeps the date, UTC offset and south-western position on %s',
  async os => {
    const result = await compressBytes(
      await createCameraJpeg(),
      await createTestServices({os}),
    );

    expect(
      await exifr.parse(new Uint8Array(result), {reviveValues: false}),
    ).toMatchObject({
      DateTimeOriginal: '2024:04:13 17:35:30',
      OffsetTimeOriginal: '-03:00',
      latitude: expect.closeTo(-34.9011, 3),
      longitude: expect.closeTo(-56.1644, 3),
    });
  },
);

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'displays the same Display P3 picture for EXIF orientation %i',
  async orientation => {
    const original = await createCameraJpeg({orientation});
    const expectedCorners = await readDisplayedCorners(original);

    const corners = await readDisplayedCorners(await compressBytes(original));

    expect(
      Math.max(
        ...corners.map((value, index) =>
          Math.abs(value - expectedCorners[index]),
        ),
      ),
    ).toBeLessThanOrEqual(3);
  },
);

test('keeps the XMP packet and the ICC profile', async () => {
  const original = insertXmp(await createCameraJpeg(), 'hdrgm:Version="1.0"');
  const {xmp, icc} = await sharp(original).metadata();

  const resultMetadata = await sharp(await compressBytes(original)).metadata();

  expect([
    resultMetadata.xmp.equals(xmp),
    resultMetadata.icc.equals(icc),
  ]).toEqual([true, true]);
});

test.each([false, true])(
  'points the MPF entry at the unchanged gain map when isLittleEndian is %s',
  async isLittleEndian => {
    const gainMap = await createGainMap();

    const result = await parseJpeg(
      await compressBytes(
        appendGainMap(await createCameraJpeg(), gainMap, {isLittleEndian}),
      ),
    );

    expect(listSecondaryImages(result)).toEqual([
      {trailerOffset: 0, length: gainMap.length, isValid: true},
    ]);
    expect(gainMap.equals(result.trailer)).toBe(true);
  },
);

test.each(['android', 'ios'])(
  'skips a photo that is already small on %s',
  async os => {
    const compression = compressBytes(
      await createCameraJpeg({quality: 30}),
      await createTestServices({os}),
    );

    await expect(compression).rejects.toMatchObject({reason: 'smallSaving'});
  },
);

test.each([
  [
    'an XMP motion photo',
    'motionPhoto',
    jpeg => insertXmp(jpeg, 'GCamera:MotionPhoto="1"'),
  ],
  [
    'a Samsung motion photo',
    'motionPhoto',
    jpeg => Buffer.concat([jpeg, Buffer.from('MotionPhoto_Data')]),
  ],
  [
    'a CMYK photo',
    'unsupportedFormat',
    jpeg => sharp(jpeg).toColourspace('cmyk').jpeg().toBuffer(),
  ],
  [
    'a PNG file named .jpg',
    'unsupportedFormat',
    jpeg => sharp(jpeg).png().toBuffer(),
  ],
  [
    'a photo with a C2PA manifest',
    'unsupportedFormat',
    jpeg => insertSegment(jpeg, 0xeb, 'JP\0\x01'),
  ],
  [
    'a photo whose gain map is cut off',
    'unsupportedFormat',
    async jpeg => appendGainMap(jpeg, await createGainMap()).subarray(0, -10),
  ],
])('skips %s with reason %s', async (description, reason, transform) => {
  await expect(
    compressBytes(await transform(await createCameraJpeg())),
  ).rejects.toMatchObject({reason});
});

test('fails verification when the encoder changes the dimensions', async () => {
  const app = await createTestServices();
  jest
    .spyOn(app.platform.imageCompressor, 'compressJpeg')
    .mockImplementation(async path => {
      await sharp(path).resize(100).toFile(`${path}.small.jpg`);
      return `${path}.small.jpg`;
    });

  await expect(
    compressBytes(await createCameraJpeg(), app),
  ).rejects.toMatchObject({
    code: 'INTEGRITY_FAILED',
    message: expect.stringContaining('dimensions'),
  });
});
