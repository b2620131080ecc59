import {createAppWithTexts} from '../../support/textFixtures';

async function countHits(line, query) {
  const {services} = await createAppWithTexts({photo: [line]});
  return (await services.text.searchText(query)).length;
}

test.each([
  ['TOTAL 42.10', '42.10'],
  ['TOTAL42.10', '42.10'],
  ['SUMME 42,10', '42.10'],
  ['TOTAL 42.10', '42,10'],
  ['TOTAL 42.10', '４２．１０'],
  ['TOTAL 1,242.10', '1242,10'],
  ['AB12CDE', 'ab12'],
  ['CAFE CREME', 'Café'],
  ['Crème brûlée', 'creme'],
  ['Hauptstrabe 5', 'Hauptstraße'],
  ['北京南站出发', '南站'],
  ['Date 25/12/2018', '25.12.2018'],
  ['Save 50% today', '50%'],
  ['file_name', 'file_name'],
  ['The "best" offer', '"best"'],
  ["O'Brien's pub", "o'brien"],
])('finds "%s" with the query "%s"', async (line, query) => {
  expect(await countHits(line, query)).toBe(1);
});

test.each([
  ['TOTAL 142.10', '42.10'],
  ['TOTAL 42.105', '42.10'],
  ['Table 42 10:30', '42.10'],
  ['AB road 12', 'ab12'],
  ['南京北站', '南站'],
  ['category', 'cat'],
  ['total', '%'],
  ['total', 't_tal'],
  ['total', "' OR 1=1 --"],
  ['total', ' '],
  ['total', 'total итого'],
  ['total', 'total 합계'],
])('does not find "%s" with the query "%s"', async (line, query) => {
  expect(await countHits(line, query)).toBe(0);
});

test('accepts a query with hundreds of tokens', async () => {
  expect(
    await countHits('total', 'a1'.repeat(100).concat(' ').repeat(50)),
  ).toBe(0);
});

test('returns the line that contains the most query words', async () => {
  const {services, items} = await createAppWithTexts({
    menu: ['Orange cake', 'Apple juice', 'Orange juice 3.50'],
  });
  expect(await services.text.searchText('orange juice')).toEqual([
    {mediaId: items.menu.mediaId, matchedLine: 'Orange juice 3.50'},
  ]);
});

test('requires every query word', async () => {
  const {services} = await createAppWithTexts({menu: ['Orange cake']});
  expect(await services.text.searchText('orange juice')).toEqual([]);
});

test('ranks words in one line first, then newer photos', async () => {
  const {services, items} = await createAppWithTexts({
    apart: ['Orange', 'Juice'],
    newer: ['Orange juice'],
    older: ['Orange juice'],
  });
  const hits = await services.text.searchText('orange juice');
  expect(hits.map(hit => hit.mediaId)).toEqual([
    items.newer.mediaId,
    items.older.mediaId,
    items.apart.mediaId,
  ]);
});

test('returns the text of a photo line by line', async () => {
  const {services, items} = await createAppWithTexts({
    receipt: ['Sample Store', ['TOTAL', '42.10']],
  });
  expect(await services.text.getText(items.receipt.mediaId)).toBe(
    'Sample Store\nTOTAL 42.10',
  );
});

test('forgets the text of a removed photo', async () => {
  const {services} = await createAppWithTexts({receipt: ['TOTAL 42.10']});
  await services.library.removeItems(['receipt']);
  expect(
    (await services.database.execute('SELECT * FROM textTokens')).rows,
  ).toEqual([]);
});

test('finds nothing after clearIndex', async () => {
  const {services} = await createAppWithTexts({receipt: ['TOTAL 42.10']});
  await services.text.clearIndex();
  expect(await services.text.searchText('total')).toEqual([]);
});
