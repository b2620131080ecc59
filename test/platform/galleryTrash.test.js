import {startPhone} from './support/startPhone';

test('trashes on Android through the system Trash, never the permanent delete', async () => {
  const {platform, nativeModules} = await startPhone({os: 'android'});

  await platform.gallery.requestTrash(['7']);

  expect(nativeModules.MediaAccess.requestTrashState).toHaveBeenCalledWith(
    ['7'],
    true,
  );
  expect(nativeModules.RNCCameraRoll.deletePhotos).not.toHaveBeenCalled();
});

test('reports a declined Android dialog as cancelled', async () => {
  const {platform, nativeModules} = await startPhone({os: 'android'});
  nativeModules.MediaAccess.requestTrashState.mockResolvedValue(false);

  expect(await platform.gallery.requestTrash(['7'])).toBe('cancelled');
});

test('rejects an Android request above the MediaStore limit', async () => {
  const {platform} = await startPhone({os: 'android'});
  const assetIds = Array.from({length: 2001}, (_, index) => String(index));

  await expect(platform.gallery.requestTrash(assetIds)).rejects.toThrow(
    'expected 1 to 2000',
  );
});

test('reports a declined iOS dialog as cancelled', async () => {
  const {platform, nativeModules} = await startPhone({os: 'ios'});
  nativeModules.RNCCameraRoll.deletePhotos.mockRejectedValue({
    code: 'CANCELLED',
  });

  expect(await platform.gallery.requestTrash(['A/L0/001'])).toBe('cancelled');
});

test('does not report a failed iOS deletion as cancelled', async () => {
  const {platform, nativeModules} = await startPhone({os: 'ios'});
  nativeModules.RNCCameraRoll.deletePhotos.mockRejectedValue({
    code: 'ASSET_NOT_FOUND',
  });

  await expect(
    platform.gallery.requestTrash(['A/L0/001']),
  ).rejects.toMatchObject({code: 'ASSET_NOT_FOUND'});
});
