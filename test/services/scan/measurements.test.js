import sharp from 'sharp';
import {
  buildBlurryPredicate,
  buildDarkPredicate,
  buildRawPairPredicate,
} from '../../../src/database/mediaPredicates';
import {createPhoto, createTextImage, PHOTOS} from '../../support/images';
import {
  addNoise,
  createFlatImage,
  createScannedApp,
  START_TIME,
} from '../../support/scanFixtures';

async function selectAssetIds(files, buildPredicate) {
  const {services} = await createScannedApp(files);
  expect(services.scan.getStatus()).toMatchObject({
    phase: 'done',
    failedCount: 0,
  });
  const {rows} = await services.database.execute(
    `SELECT assetId FROM mediaItems AS item WHERE ${buildPredicate('item')} ORDER BY assetId`,
  );
  return rows.map(row => row.assetId);
}

async function addSharpSubject(background) {
  const subject = await sharp(await createPhoto(PHOTOS.temple))
    .extract({left: 330, top: 200, width: 140, height: 140})
    .toBuffer();
  return sharp(background)
    .composite([{input: subject}])
    .jpeg()
    .toBuffer();
}

test('flags a defocused photo as blurry and not its sharp original', async () => {
  const files = {
    'sharp.jpg': await createPhoto(PHOTOS.city),
    'soft.jpg': await createPhoto(PHOTOS.city, {blurSigma: 2.5}),
  };

  expect(await selectAssetIds(files, buildBlurryPredicate)).toEqual([
    'soft.jpg',
  ]);
});

test('flags camera shake along one axis as blurry', async () => {
  const kernel = [
    ...Array(15).fill(0),
    ...Array(15).fill(1),
    ...Array(15).fill(0),
  ];
  const shaken = await sharp(await createPhoto(PHOTOS.city))
    .convolve({width: 15, height: 3, kernel})
    .jpeg({quality: 90})
    .toBuffer();

  expect(
    await selectAssetIds({'shaken.jpg': shaken}, buildBlurryPredicate),
  ).toEqual(['shaken.jpg']);
});

test('flags a blurred photo with sensor noise as blurry', async () => {
  const noisy = await addNoise(
    await createPhoto(PHOTOS.city, {blurSigma: 3}),
    20,
  );

  expect(
    await selectAssetIds({'noisy.jpg': noisy}, buildBlurryPredicate),
  ).toEqual(['noisy.jpg']);
});

test('does not flag a sharp subject on a defocused background', async () => {
  const photo = await addSharpSubject(
    await createPhoto(PHOTOS.forest, {blurSigma: 12}),
  );

  expect(
    await selectAssetIds({'bokeh.jpg': photo}, buildBlurryPredicate),
  ).toEqual([]);
});

test('does not flag a sharp subject on a plain background', async () => {
  const photo = await addSharpSubject(
    await createFlatImage('#c8d2dc', {width: 800, height: 600}),
  );

  expect(
    await selectAssetIds({'plain.jpg': photo}, buildBlurryPredicate),
  ).toEqual([]);
});

test('flags an underexposed photo as dark and not a dark-mode screenshot', async () => {
  const files = {
    'day.jpg': await createPhoto(PHOTOS.city),
    'night.jpg': await createPhoto(PHOTOS.city, {brightness: 0.1}),
    'Screenshot_1.jpg': await createFlatImage('#121212'),
  };

  expect(await selectAssetIds(files, buildDarkPredicate)).toEqual([
    'night.jpg',
  ]);
});

test('does not flag a dark-mode screen that is not marked as a screenshot', async () => {
  const screen = await sharp(await createTextImage(['Settings', 'Display']))
    .negate({alpha: false})
    .png()
    .toBuffer();

  expect(
    await selectAssetIds({'shared.png': screen}, buildDarkPredicate),
  ).toEqual([]);
});

test('matches both halves of a RAW+JPEG pair and no other photo', async () => {
  const data = await createPhoto(PHOTOS.deer);
  const files = {
    'PXL_1.RAW-01.COVER.jpg': {data, takenAt: START_TIME},
    'PXL_1.RAW-02.ORIGINAL.dng': {data, takenAt: START_TIME},
    'PXL_2.jpg': {data, takenAt: START_TIME},
  };

  expect(await selectAssetIds(files, buildRawPairPredicate)).toEqual([
    'PXL_1.RAW-01.COVER.jpg',
    'PXL_1.RAW-02.ORIGINAL.dng',
  ]);
});
