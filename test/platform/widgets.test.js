import {startPhone} from './support/startPhone';

const createDay = date => ({
  date,
  imageName: `${date}.jpg`,
  caption: `Caption ${date}`,
  url: `rollsift://photo/${date}`,
});
const SNAPSHOT = {
  isRtl: false,
  space: {
    title: 'Reclaimable space',
    value: '1.2 GB',
    caption: 'Tap to clean',
    url: 'rollsift://clean',
  },
  search: {label: 'Search photos', url: 'rollsift://search'},
  memories: {
    title: 'On this day',
    emptyText: 'No photo today',
    days: [createDay('2028-02-28'), createDay('2028-02-29')],
  },
};

afterEach(() => jest.useRealTimers());

const flattenTree = node => [
  node,
  ...(node.children ?? []).flatMap(flattenTree),
];

/** Returns the props of each view that the library sends to Android, in drawing order. */
async function drawWidget(
  widgetName,
  {snapshot = SNAPSHOT, hasImage = true} = {},
) {
  const {platform, nativeModules} = await startPhone({os: 'android'});
  require('react-native').Image.getSize = () =>
    hasImage
      ? Promise.resolve({width: 400, height: 200})
      : Promise.reject(new Error('Absent file'));
  nativeModules.AndroidWidget.getWidgetInfo.mockImplementation(async name =>
    name === widgetName
      ? [{widgetName, widgetId: 1, width: 160, height: 160}]
      : [],
  );
  const config = new Promise(resolve =>
    nativeModules.AndroidWidget.drawWidgetById.mockImplementation(resolve),
  );

  await platform.widgets.publishSnapshot(snapshot);

  return flattenTree((await config).light).map(({props}) => props);
}

const listTexts = views => views.flatMap(({text}) => text ?? []);
const setLocalTime = localTime =>
  jest.useFakeTimers({now: new Date(localTime)});

test('shows the reclaimable space', async () => {
  expect(listTexts(await drawWidget('SpaceWidget'))).toEqual([
    'Reclaimable space',
    '1.2 GB',
    'Tap to clean',
  ]);
});

test.each([
  ['SpaceWidget', 'rollsift://clean'],
  ['SearchWidget', 'rollsift://search'],
  ['MemoriesWidget', 'rollsift://photo/2028-02-28'],
])('links %s to %s', async (widgetName, uri) => {
  setLocalTime('2028-02-28T23:59:00');

  const [root] = await drawWidget(widgetName);

  expect(root).toMatchObject({clickAction: 'OPEN_URI', clickActionData: {uri}});
});

test('shows the next entry after local midnight', async () => {
  setLocalTime('2028-02-29T00:01:00');

  expect(listTexts(await drawWidget('MemoriesWidget'))).toContain(
    'Caption 2028-02-29',
  );
});

test('shows the empty text on a day without an entry', async () => {
  setLocalTime('2028-03-01T09:00:00');

  expect(listTexts(await drawWidget('MemoriesWidget'))).toContain(
    'No photo today',
  );
});

test('shows the empty text when the image was deleted', async () => {
  setLocalTime('2028-02-28T09:00:00');

  expect(
    listTexts(await drawWidget('MemoriesWidget', {hasImage: false})),
  ).toContain('No photo today');
});

test('covers the widget with the photo at its own aspect ratio', async () => {
  setLocalTime('2028-02-28T09:00:00');

  expect(await drawWidget('MemoriesWidget')).toContainEqual(
    expect.objectContaining({imageWidth: 320, imageHeight: 160}),
  );
});

test('puts the search icon after the label in a right-to-left language', async () => {
  const views = await drawWidget('SearchWidget', {
    snapshot: {...SNAPSHOT, isRtl: true},
  });

  expect(views.at(-1)).toHaveProperty('svgString');
});

test('sends the snapshot to the iOS App Group as JSON', async () => {
  const {platform, nativeModules} = await startPhone({os: 'ios'});

  await platform.widgets.publishSnapshot(SNAPSHOT);

  expect(
    JSON.parse(nativeModules.WidgetBridge.publishSnapshot.mock.calls[0][0]),
  ).toEqual(SNAPSHOT);
});
