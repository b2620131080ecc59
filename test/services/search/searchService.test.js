import {createTestServices} from '../../support/createTestServices';
import {createTextImage} from '../../support/images';
import {createNamedAssets, scanAndIndex} from '../../support/indexedGallery';

async function createIndexedApp({extraAssets = [], packs = []} = {}) {
  const assets = await createNamedAssets(['bird', 'bicycle', 'city'], {
    city: {isScreenshot: true},
  });
  const olderBird = {
    ...assets[0],
    fileName: 'olderBird.jpg',
    takenAt: new Date(2020, 2, 5).getTime(),
  };
  const app = await createTestServices({
    isPro: true,
    packs: ['search', ...packs],
    assets: [...assets, olderBird, ...extraAssets],
  });
  await scanAndIndex(app);
  return app;
}

async function searchGallery({services}, query, options) {
  const result = await services.search.searchPhotos({query, ...options});
  const items = await services.search.getHitItems(result.hits);
  return {...result, fileNames: items.map(item => item.fileName)};
}

const createTextAsset = async line => ({
  fileName: 'note.png',
  data: await createTextImage([line]),
});

test('orders results by date on request', async () => {
  expect(
    (await searchGallery(await createIndexedApp(), 'birds', {order: 'date'}))
      .fileNames,
  ).toEqual(['bird.jpg', 'olderBird.jpg']);
});

test.each(['bird 2020', 'bird in March'])(
  'filters a subject by the date in "%s"',
  async query => {
    expect(
      (await searchGallery(await createIndexedApp(), query)).fileNames,
    ).toEqual(['olderBird.jpg']);
  },
);

test('lists a kind without a subject', async () => {
  expect(
    (await searchGallery(await createIndexedApp(), 'screenshots')).fileNames,
  ).toEqual(['city.jpg']);
});

test('finds nothing for an absent subject', async () => {
  expect(
    (await searchGallery(await createIndexedApp(), 'pizza')).totalCount,
  ).toBe(0);
});

test('reports a word outside the vocabulary', async () => {
  expect(
    (await searchGallery(await createIndexedApp(), 'bicycle zorblat'))
      .unknownWords,
  ).toEqual(['zorblat']);
});

test('merges content hits and text hits in the Both mode', async () => {
  const app = await createIndexedApp({
    packs: ['ocr'],
    extraAssets: [await createTextAsset('Bicycle repair')],
  });
  expect((await searchGallery(app, 'bicycle')).fileNames).toEqual([
    'bicycle.jpg',
    'note.png',
  ]);
});

test('leaves out text hits for a known word in the Content mode', async () => {
  const app = await createIndexedApp({
    packs: ['ocr'],
    extraAssets: [await createTextAsset('Bicycle repair')],
  });
  expect(
    (await searchGallery(app, 'bicycle', {mode: 'content'})).fileNames,
  ).toEqual(['bicycle.jpg']);
});

test('translates a query with the pack of the interface language', async () => {
  const app = await createIndexedApp({packs: ['translate-es']});
  expect(
    await searchGallery(app, 'bicicletas', {language: 'es'}),
  ).toMatchObject({
    translatedQuery: 'bicycle',
    fileNames: ['bicycle.jpg'],
  });
});

test('searches only text when the translation pack is missing', async () => {
  const app = await createIndexedApp({
    packs: ['ocr'],
    extraAssets: [await createTextAsset('Vendo bicicleta')],
  });
  expect(
    await searchGallery(app, 'bicicleta', {language: 'es', mode: 'content'}),
  ).toMatchObject({missingPackLanguage: 'es', fileNames: ['note.png']});
});

test('searches English in another interface language without a pack', async () => {
  expect(
    await searchGallery(await createIndexedApp(), 'bicycle', {language: 'de'}),
  ).toMatchObject({missingPackLanguage: null, fileNames: ['bicycle.jpg']});
});

test('offers the pack that matches the script of the query', async () => {
  expect(
    (await searchGallery(await createIndexedApp(), '자전거', {language: 'en'}))
      .missingPackLanguage,
  ).toBe('ko');
});

test('suggests subjects in the interface language', async () => {
  const {services} = await createIndexedApp({packs: ['translate-es']});
  const suggestions = await services.search.suggestSubjects({
    prefix: 'bici',
    language: 'es',
    limit: 5,
  });
  expect(suggestions.map(suggestion => suggestion.label)).toContain(
    'bicicleta',
  );
});

test('requires Pro for similar photos', async () => {
  const {services} = await createTestServices();
  await expect(
    services.search.findSimilarPhotos({mediaId: 1}),
  ).rejects.toMatchObject({code: 'PRO_REQUIRED'});
});

test('does not match the two halves of an amount separately', async () => {
  const app = await createIndexedApp({
    packs: ['ocr'],
    extraAssets: [await createTextAsset('Table 42 for 10 guests')],
  });
  expect((await searchGallery(app, '42.10')).fileNames).toEqual([]);
});
