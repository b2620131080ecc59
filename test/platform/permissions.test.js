import {startPhone} from './support/startPhone';

const grantAndroid = (...names) =>
  Object.fromEntries(
    names.map(name => [`android.permission.${name}`, 'granted']),
  );

test.each([
  [34, ['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO'], 'granted'],
  [34, ['READ_MEDIA_VISUAL_USER_SELECTED'], 'partial'],
  [33, ['READ_MEDIA_IMAGES'], 'partial'],
  [30, ['READ_EXTERNAL_STORAGE'], 'granted'],
  [34, [], 'undetermined'],
])(
  'maps API level %i with %j to %s',
  async (apiLevel, names, expectedAccess) => {
    const {platform} = await startPhone({
      os: 'android',
      apiLevel,
      permissionStatuses: grantAndroid(...names),
    });

    expect(await platform.permissions.getLibraryAccess()).toBe(expectedAccess);
  },
);

test('remembers an Android refusal, which the system does not report', async () => {
  const {platform} = await startPhone({os: 'android', permissionStatuses: {}});

  await platform.permissions.requestLibraryAccess();

  expect(await platform.permissions.getLibraryAccess()).toBe('denied');
});

test.each([
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['limited', 'partial'],
  ['granted', 'granted'],
])('maps the iOS status %s to %s', async (status, expectedAccess) => {
  const {platform} = await startPhone({
    os: 'ios',
    permissionStatuses: {'ios.permission.PHOTO_LIBRARY': status},
  });

  expect(await platform.permissions.getLibraryAccess()).toBe(expectedAccess);
});
