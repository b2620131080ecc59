import sharp from 'sharp';
import {createPaymentScreen} from '../../../scripts/evaluate/scan/imageVariants';
import {createPhoto, createTextImage, PHOTOS} from '../../support/images';
import {
  addNoise,
  createDistinctFiles,
  createFlatImage,
  createScannedApp,
  readGroups,
  START_TIME,
} from '../../support/scanFixtures';

async function scanGroups(files) {
  const {services} = await createScannedApp(files);
  expect(services.scan.getStatus()).toMatchObject({
    phase: 'done',
    failedCount: 0,
  });
  return readGroups(services);
}

const COPY_CASES = [
  ['resized', image => image.resize(300).jpeg(), 'highestResolution'],
  [
    'stretched',
    image => image.resize(400, 400, {fit: 'fill'}).jpeg(),
    'highestResolution',
  ],
  ['recompressed', image => image.jpeg({quality: 30}), 'original'],
];

test('keeps the newest of exact copies', async () => {
  const data = await createPhoto(PHOTOS.deer);

  expect(await scanGroups({'a.jpg': data, 'b.jpg': data})).toEqual([
    {
      kind: 'duplicate',
      keeper: 'b.jpg',
      reason: 'newest',
      members: ['a.jpg', 'b.jpg'],
    },
  ]);
});

test.each(COPY_CASES)(
  'keeps the original over a later %s copy',
  async (name, transform, reason) => {
    const original = await createPhoto(PHOTOS.temple);

    const groups = await scanGroups({
      'a.jpg': original,
      'b.jpg': await transform(sharp(original)).toBuffer(),
    });

    expect(groups).toEqual([
      {kind: 'duplicate', keeper: 'a.jpg', reason, members: ['a.jpg', 'b.jpg']},
    ]);
  },
);

test.each(COPY_CASES)(
  'keeps the original over a %s copy with an earlier date',
  async (name, transform) => {
    const original = await createPhoto(PHOTOS.temple);

    const groups = await scanGroups({
      'a.jpg': await transform(sharp(original)).toBuffer(),
      'b.jpg': original,
    });

    expect(groups).toMatchObject([{keeper: 'b.jpg'}]);
  },
);

test.each([
  ['enlarged', image => image.resize(1200).jpeg({quality: 85})],
  ['saved at a higher quality', image => image.jpeg({quality: 98})],
])(
  'keeps the original over a larger copy that was %s',
  async (name, transform) => {
    const original = await createPhoto(PHOTOS.temple, {quality: 80});

    const groups = await scanGroups({
      'a.jpg': original,
      'b.jpg': await transform(sharp(original)).toBuffer(),
    });

    expect(groups).toMatchObject([{keeper: 'a.jpg', reason: 'original'}]);
  },
);

test('treats a recompressed copy with the same capture time as a duplicate, not a burst', async () => {
  const original = await createPhoto(PHOTOS.temple);
  const copy = await sharp(original).jpeg({quality: 50}).toBuffer();

  const groups = await scanGroups({
    'a.jpg': {data: original, takenAt: START_TIME},
    'b.jpg': {data: copy, takenAt: START_TIME},
  });

  expect(groups).toMatchObject([{kind: 'duplicate', keeper: 'a.jpg'}]);
});

test('puts more copies than the neighbour limit in one group', async () => {
  const data = await createPhoto(PHOTOS.deer, {width: 200});

  const groups = await scanGroups(
    Object.fromEntries(
      Array.from({length: 70}, (_, index) => [`${index}.jpg`, data]),
    ),
  );

  expect(groups.map(group => group.members.length)).toEqual([70]);
});

test('groups no distinct photos', async () => {
  expect(await scanGroups(await createDistinctFiles(40))).toEqual([]);
});

test.each(['png', 'jpeg'])(
  'does not group %s screenshots that differ in one digit',
  async format => {
    const files = {
      [`Screenshot_1.${format}`]: await createPaymentScreen('68.50', format),
      [`Screenshot_2.${format}`]: await createPaymentScreen('88.50', format),
    };

    expect(await scanGroups(files)).toEqual([]);
  },
);

test('groups a screenshot with its resized copy only', async () => {
  const screen = await createPaymentScreen('68.50');

  const groups = await scanGroups({
    'Screenshot_1.png': screen,
    'Screenshot_2.png': await createPaymentScreen('88.50'),
    'shared.jpg': await sharp(screen).resize(540).jpeg().toBuffer(),
  });

  expect(groups).toMatchObject([
    {keeper: 'Screenshot_1.png', members: ['Screenshot_1.png', 'shared.jpg']},
  ]);
});

test('does not group receipts with different totals that were saved in the same second', async () => {
  const createReceipt = async total => ({
    data: await sharp(
      await createTextImage([
        'CORNER SHOP',
        'Milk 1.20',
        'Bread 2.40',
        `TOTAL ${total}`,
      ]),
    )
      .jpeg()
      .toBuffer(),
    takenAt: START_TIME,
  });

  expect(
    await scanGroups({
      'a.jpg': await createReceipt('42.10'),
      'b.jpg': await createReceipt('42.70'),
    }),
  ).toEqual([]);
});

test('does not group different flat frames', async () => {
  const files = {
    'a.jpg': await createFlatImage('#050505'),
    'b.jpg': await createFlatImage('#0a0a0a'),
    'c.jpg': await createFlatImage('#ffffff'),
  };

  expect(await scanGroups(files)).toEqual([]);
});

test('does not group near-black frames that hold only a glow and noise', async () => {
  const glow = await createPhoto(PHOTOS.mountain, {
    blurSigma: 40,
    brightness: 0.12,
  });

  expect(
    await scanGroups({
      'a.jpg': await addNoise(glow, 8, 1),
      'b.jpg': await addNoise(glow, 8, 99),
    }),
  ).toEqual([]);
});

test('groups exact copies of a flat frame', async () => {
  const data = await createFlatImage('#050505');

  expect(await scanGroups({'a.jpg': data, 'b.jpg': data})).toHaveLength(1);
});

test('does not group a black-and-white edit with its colour original', async () => {
  const data = await createPhoto(PHOTOS.deer);
  const fields = {takenAt: START_TIME, burstId: 'burst'};

  const groups = await scanGroups({
    'a.jpg': {data, ...fields},
    'b.jpg': {data: await sharp(data).greyscale().jpeg().toBuffer(), ...fields},
  });

  expect(groups).toEqual([]);
});

test('does not group the halves of a RAW+JPEG pair', async () => {
  const file = {data: await createPhoto(PHOTOS.deer), takenAt: START_TIME};

  expect(await scanGroups({'IMG_1.jpg': file, 'IMG_1.DNG': file})).toEqual([]);
});

test('groups identical videos and not another of the same size', async () => {
  const createVideo = content => ({
    data: Buffer.from(content),
    type: 'video',
    durationMs: 1000,
  });

  const groups = await scanGroups({
    'a.mp4': createVideo('first'),
    'b.mp4': createVideo('first'),
    'c.mp4': createVideo('other'),
  });

  expect(groups).toMatchObject([
    {kind: 'duplicate', members: ['a.mp4', 'b.mp4']},
  ]);
});
