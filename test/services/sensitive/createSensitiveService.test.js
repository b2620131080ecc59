import {createSensitiveSpecimens} from '../../../dev/sampleGallery/sensitiveSpecimens';
import {createTestServices} from '../../support/createTestServices';
import {createAppWithTexts} from '../../support/textFixtures';

const WIFI_CARD = ['Guest Wi-Fi', 'Password: specimen-2468'];

test('flags the sample specimens by type with the real OCR', async () => {
  const {services, assetIds} = await createTestServices({
    packs: ['ocr'],
    assets: await createSensitiveSpecimens(),
  });
  await services.library.syncLibrary();
  const types = [];
  for (const item of await services.library.getItems(assetIds)) {
    await services.text.indexItem(item);
    await services.sensitive.scoreItem(item);
    types.push((await services.sensitive.getFlag(item.mediaId))?.type);
  }
  expect(types).toEqual(['passport', 'card', 'password', 'password']);
});

test('lists a flag with its item, type and reason', async () => {
  const {services, items} = await createAppWithTexts({
    wifi: WIFI_CARD,
    menu: ['Orange juice'],
  });
  expect(await services.sensitive.listFlags()).toEqual([
    {
      item: items.wifi,
      type: 'password',
      confidence: expect.any(Number),
      reasons: ['wifiPassword'],
    },
  ]);
});

test('stores no part of the secret in the flag', async () => {
  const {services} = await createAppWithTexts({wifi: WIFI_CARD});
  const {rows} = await services.database.execute(
    'SELECT * FROM sensitiveFlags',
  );
  expect(rows).toEqual([
    {
      mediaId: expect.any(Number),
      type: 'password',
      confidence: expect.any(Number),
      reasons: 'wifiPassword',
    },
  ]);
});

test('hides the matched line of a flagged photo', async () => {
  const {services, items} = await createAppWithTexts({wifi: WIFI_CARD});
  expect(await services.text.searchText('password')).toEqual([
    {mediaId: items.wifi.mediaId, matchedLine: null},
  ]);
});

test('hides the matched line until the photo is scored', async () => {
  const {services, items} = await createAppWithTexts(
    {menu: ['Orange juice']},
    {isScored: false},
  );
  expect(await services.text.searchText('juice')).toEqual([
    {mediaId: items.menu.mediaId, matchedLine: null},
  ]);
});

test('shows the matched line of a dismissed photo', async () => {
  const {services} = await createAppWithTexts({wifi: WIFI_CARD});
  await services.sensitive.dismissFlags(['wifi']);
  expect((await services.text.searchText('guest'))[0].matchedLine).toBe(
    'Guest Wi-Fi',
  );
});

test('remembers a dismissal after the index is rebuilt', async () => {
  const {services, items} = await createAppWithTexts({wifi: WIFI_CARD});
  await services.sensitive.dismissFlags(['wifi']);
  await services.sensitive.clearIndex();
  await services.sensitive.scoreItem(items.wifi);
  expect(await services.sensitive.countFlags()).toBe(0);
});

test('emits sensitiveChanged only for a photo that is flagged', async () => {
  const {services, items} = await createAppWithTexts(
    {wifi: WIFI_CARD, menu: ['Orange juice']},
    {isScored: false},
  );
  const listener = jest.fn();
  services.events.on('sensitiveChanged', listener);
  await services.sensitive.scoreItem(items.menu);
  await services.sensitive.scoreItem(items.wifi);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('drops the flag of a removed photo', async () => {
  const {services} = await createAppWithTexts({wifi: WIFI_CARD});
  await services.library.removeItems(['wifi']);
  expect(await services.sensitive.listFlags()).toEqual([]);
});

test('flags a password at the end of a long screenshot', async () => {
  const lines = [
    ...Array(200).fill('An ordinary line of a long conversation'),
    ...WIFI_CARD,
  ];
  const {services, items} = await createAppWithTexts({chat: lines});
  expect(await services.sensitive.getFlag(items.chat.mediaId)).toMatchObject({
    type: 'password',
  });
});
