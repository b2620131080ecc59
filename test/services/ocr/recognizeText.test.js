import {setImmediate} from 'node:timers/promises';
import {range} from 'es-toolkit';
import sharp from 'sharp';
import {createTestServices} from '../../support/createTestServices';
import {createPhoto, createTextImage, PHOTOS} from '../../support/images';

const LINES = ['Sample Store', 'Orange juice 3.50', 'TOTAL 42.10'];

const removeSpaces = text => text.replaceAll(' ', '');

async function createIndexableItem(asset) {
  const app = await createTestServices({packs: ['ocr'], assets: [asset]});
  await app.services.library.syncLibrary();
  return {...app, item: await app.services.library.getItem(app.assetIds[0])};
}

async function readText(asset) {
  const {services, item} = await createIndexableItem(asset);
  await services.text.indexItem(item);
  return services.text.getText(item.mediaId);
}

async function openTextImage() {
  return sharp(await createTextImage(LINES, {width: 400, fontSize: 26}));
}

test.each([0, 90, 180, 270, -7, 30])(
  'reads lines in order at a rotation of %d degrees',
  async angle => {
    const data = await (
      await openTextImage()
    )
      .rotate(angle, {background: 'white'})
      .toBuffer();
    expect(removeSpaces(await readText({data}))).toBe(
      removeSpaces(LINES.join('\n')),
    );
  },
);

test('reads the word spaces of an underexposed photo', async () => {
  const data = await (await openTextImage()).linear(0.2, 0).toBuffer();
  expect(await readText({data})).toBe(LINES.join('\n'));
});

test('reads a photo whose dimensions are unknown', async () => {
  const data = await (await openTextImage()).toBuffer();
  expect(await readText({data, width: 0, height: 0})).toBe(LINES.join('\n'));
});

test('reads every line of a long screenshot once', async () => {
  const lines = range(10, 70).map(number => `Row ${number}`);
  const data = await createTextImage(lines, {width: 200, fontSize: 20});
  const text = await readText({data, fileName: 'Screenshot_long.png'});
  expect(removeSpaces(text)).toBe(removeSpaces(lines.join('\n')));
});

test('decodes only thumbnails of a photo without text', async () => {
  const {services, platform, item} = await createIndexableItem({
    data: await createPhoto(PHOTOS.mountain),
  });
  const readPixels = jest.spyOn(platform.gallery, 'readPixels');
  await services.text.indexItem(item);
  expect(
    Math.max(
      ...readPixels.mock.calls.map(([, size]) => size.width * size.height),
    ),
  ).toBeLessThan(150000);
});

test('stores no text for an image of one pixel', async () => {
  const data = await sharp({
    create: {width: 1, height: 1, channels: 3, background: 'white'},
  })
    .png()
    .toBuffer();
  expect(await readText({data})).toBeNull();
});

test('stores nothing for a photo that is removed while it is read', async () => {
  const {services, item} = await createIndexableItem({
    data: await (await openTextImage()).toBuffer(),
  });
  await Promise.all([
    services.text.indexItem(item),
    services.library.removeItems([item.assetId]),
  ]);
  expect(await services.text.getText(item.mediaId)).toBeNull();
});

test('rejects a corrupt file with DECODE_FAILED', async () => {
  const {services, item} = await createIndexableItem({
    data: Buffer.from('not an image'),
  });
  await expect(services.text.indexItem(item)).rejects.toMatchObject({
    code: 'DECODE_FAILED',
  });
});

test('releases its sessions when indexing ends', async () => {
  const {services, platform, item} = await createIndexableItem({
    data: await createPhoto(PHOTOS.mountain),
  });
  const createSession = jest.spyOn(platform.inference, 'createSession');
  services.text.start();
  await services.text.indexItem(item);
  const release = jest.spyOn(
    await createSession.mock.results[0].value,
    'release',
  );
  services.events.emit('indexingStatusChanged', {phase: 'done'});
  await setImmediate();
  expect(release).toHaveBeenCalledTimes(1);
});
