import fs from 'node:fs';
import sharp from 'sharp';
import {
  createTestDevice,
  createTestDirectory,
} from '../../support/createTestDevice';

const WHOLE_IMAGE = {width: 500, height: 500, fit: 'inside'};
const TOP_QUARTER = {x: 0, y: 0, width: 1, height: 0.25};

/** 80 by 40 pixels: white on the left and black on the right. */
const createImage = () =>
  sharp({
    create: {width: 40, height: 40, channels: 3, background: 'white'},
  }).extend({right: 40, background: 'black'});

function openGallery(files, options) {
  const galleryDirectory = createTestDirectory(files);
  const {platform, ...rest} = createTestDevice({galleryDirectory, ...options});
  return {gallery: platform.gallery, galleryDirectory, ...rest};
}

test('lists nested media files by relative path and skips other files', async () => {
  const data = await createImage().jpeg().toBuffer();
  const {gallery} = openGallery({
    'trip/a.JPG': data,
    '.hidden/b.jpg': data,
    'labels.json': '{}',
  });

  const {assets} = await gallery.listAssets({cursor: null, limit: 10});

  expect(assets.map(asset => asset.assetId)).toEqual(['trip/a.JPG']);
});

test('reads the capture time with its fraction and offset from EXIF', async () => {
  const exif = {
    IFD2: {
      DateTimeOriginal: '2024:04:13 17:35:30',
      SubSecTimeOriginal: '25',
      OffsetTimeOriginal: '-03:00',
    },
  };
  const {gallery} = openGallery({
    'a.jpg': await createImage().withExif(exif).jpeg().toBuffer(),
  });

  const [asset] = await gallery.getAssets(['a.jpg']);

  expect(asset.takenAt).toBe(Date.UTC(2024, 3, 13, 20, 35, 30, 250));
});

test('takes a region from the upright image', async () => {
  const {gallery} = openGallery({
    'a.jpg': await createImage()
      .withMetadata({orientation: 6})
      .jpeg()
      .toBuffer(),
  });

  const {width, height, data} = await gallery.readPixels('a.jpg', {
    ...WHOLE_IMAGE,
    region: TOP_QUARTER,
  });

  expect([width, height]).toEqual([40, 20]);
  expect(Math.min(...data)).toBeGreaterThan(240);
});

test('lists a damaged file and rejects its pixels with DECODE_FAILED', async () => {
  const {gallery} = openGallery({'a.jpg': 'not an image'});

  expect(await gallery.getAssets(['a.jpg'])).toMatchObject([
    {width: 0, bytes: 12},
  ]);
  await expect(gallery.readPixels('a.jpg', WHOLE_IMAGE)).rejects.toMatchObject({
    code: 'DECODE_FAILED',
  });
});

test('leaves the file of a trashed asset in the gallery directory', async () => {
  const {gallery, galleryDirectory} = openGallery({'a.jpg': 'content'});

  await gallery.requestTrash(['a.jpg']);

  expect(await gallery.getAssets(['a.jpg'])).toEqual([]);
  expect(fs.readdirSync(galleryDirectory)).toEqual(['a.jpg']);
});

test('keeps the Trash when a saved device is opened again', async () => {
  const {gallery, galleryDirectory, device} = openGallery({'a.jpg': 'content'});
  await gallery.requestTrash(['a.jpg']);
  device.save();

  const {controls} = createTestDevice({
    galleryDirectory,
    stateDirectory: device.stateDirectory,
  });

  expect(controls.listTrashedAssetIds()).toEqual(['a.jpg']);
});

test('rejects a trash request above the Android batch size', async () => {
  const {gallery, controls} = openGallery({});
  const assetIds = controls.addAssets(Array(2001).fill({}));

  await expect(gallery.requestTrash(assetIds)).rejects.toThrow('1 to 2000');
});

test.each(['denied', 'partial'])(
  'rejects listing with ACCESS_DENIED when access is %s',
  async libraryAccess => {
    const {gallery} = openGallery({}, {libraryAccess});

    await expect(
      gallery.listAssets({cursor: null, limit: 1}),
    ).rejects.toMatchObject({code: 'ACCESS_DENIED'});
  },
);

test('ignores the location of an import on Android', async () => {
  const {gallery, galleryDirectory} = openGallery({
    'a.jpg': await createImage().jpeg().toBuffer(),
  });
  const resource = {
    path: `${galleryDirectory}/a.jpg`,
    role: 'primary',
    fileName: 'a.jpg',
    mimeType: 'image/jpeg',
  };

  const assetId = await gallery.importOriginal({
    resources: [resource],
    location: {lat: 1, lon: 2},
  });

  expect(await gallery.getLocation(assetId)).toBeNull();
});
