import {createBurstFrame} from '../../../scripts/evaluate/scan/imageVariants';
import {createPhoto, PHOTOS} from '../../support/images';
import {
  addNoise,
  createScannedApp,
  readGroups,
  START_TIME,
} from '../../support/scanFixtures';

/** Names the frames 0.jpg, 1.jpg and so on. */
function describeFrames(frames, {intervalMs = 500, ...fields} = {}) {
  return Object.fromEntries(
    frames.map((data, index) => [
      `${index}.jpg`,
      {data, takenAt: START_TIME + index * intervalMs, ...fields},
    ]),
  );
}

async function scanGroups(files) {
  return readGroups((await createScannedApp(files)).services);
}

async function createShiftedFrames() {
  const photo = await createPhoto(PHOTOS.city);
  return [
    await createBurstFrame(photo, {shiftX: 0, shiftY: 0, sigma: 0}),
    await createBurstFrame(photo, {shiftX: 0.03, shiftY: 0.02, sigma: 2}),
  ];
}

const createBlurredFrames = blurSigmas =>
  Promise.all(
    blurSigmas.map(blurSigma => createPhoto(PHOTOS.city, {blurSigma})),
  );

test.each([
  ['a system burst id', {burstId: 'burst', intervalMs: 5000}],
  ['capture times within 2 s', {}],
])('keeps the sharpest of three frames with %s', async (name, fields) => {
  const groups = await scanGroups(
    describeFrames(await createBlurredFrames([1, 0, 3]), fields),
  );

  expect(groups).toEqual([
    {
      kind: 'burst',
      keeper: '1.jpg',
      reason: 'sharpest',
      members: ['0.jpg', '1.jpg', '2.jpg'],
    },
  ]);
});

test('does not take two very blurred frames for copies of each other', async () => {
  const groups = await scanGroups(
    describeFrames(await createBlurredFrames([0, 6, 9])),
  );

  expect(groups).toMatchObject([
    {kind: 'burst', members: ['0.jpg', '1.jpg', '2.jpg']},
  ]);
});

test('groups shifted and blurred frames', async () => {
  expect(
    await scanGroups(describeFrames(await createShiftedFrames())),
  ).toMatchObject([{kind: 'burst', keeper: '0.jpg'}]);
});

test('does not group shifted frames that are more than 2 s apart', async () => {
  expect(
    await scanGroups(
      describeFrames(await createShiftedFrames(), {intervalMs: 2001}),
    ),
  ).toEqual([]);
});

test('does not group different subjects that were taken within 2 s', async () => {
  const frames = [
    await createPhoto(PHOTOS.city),
    await createPhoto(PHOTOS.temple),
  ];

  expect(
    await scanGroups(describeFrames(frames, {width: 800, height: 533})),
  ).toEqual([]);
});

test('keeps a clean sharp frame over a noisy blurred one', async () => {
  const [sharpFrame, blurredFrame] = await createBlurredFrames([0, 1.5]);

  const groups = await scanGroups(
    describeFrames([sharpFrame, await addNoise(blurredFrame, 40)]),
  );

  expect(groups).toMatchObject([{kind: 'burst', keeper: '0.jpg'}]);
});

test('leaves out a frame that is more than 2 s from the keeper', async () => {
  const groups = await scanGroups(
    describeFrames(await createBlurredFrames([0, 2, 6]), {intervalMs: 1500}),
  );

  expect(groups).toMatchObject([
    {keeper: '0.jpg', members: ['0.jpg', '1.jpg']},
  ]);
});

test('lists a copy of a frame under duplicates and only its keeper in the burst', async () => {
  const files = describeFrames(await createBlurredFrames([0, 2]));

  const groups = await scanGroups({
    ...files,
    'copy.jpg': {
      data: await createPhoto(PHOTOS.city, {width: 400}),
      takenAt: START_TIME,
    },
  });

  expect(groups).toHaveLength(2);
  expect(groups.find(group => group.kind === 'duplicate')).toMatchObject({
    keeper: '0.jpg',
    members: ['0.jpg', 'copy.jpg'],
  });
  expect(groups.find(group => group.kind === 'burst')).toMatchObject({
    members: ['0.jpg', '1.jpg'],
  });
});

test.each([
  [500, [{kind: 'burst'}]],
  [2001, []],
])(
  'lets close embeddings join frames that are %d ms apart into %j',
  async (intervalMs, expectedGroups) => {
    const frames = [
      await createPhoto(PHOTOS.city),
      await createPhoto(PHOTOS.temple),
    ];
    const {services} = await createScannedApp(
      describeFrames(frames, {intervalMs, width: 800, height: 533}),
    );
    const [mediaId, neighborId] = (await services.library.listItems()).map(
      item => item.mediaId,
    );
    jest
      .spyOn(services.content, 'findNeighbors')
      .mockResolvedValue([{mediaId, neighborId, cosine: 0.98}]);

    await services.grouping.groupEmbeddedItems([mediaId]);

    expect(await readGroups(services)).toMatchObject(expectedGroups);
  },
);
