import {createPhotoUrl, parseDeepLink} from '../../src/utils/deepLinks';

test('round-trips an iOS identifier that contains slashes', () => {
  expect(parseDeepLink(createPhotoUrl('A1-B2/L0/001')).params.assetId).toBe(
    'A1-B2/L0/001',
  );
});

test.each([null, 'rollsift://trash/1', 'rollsift://photo/%E0%A4%A'])(
  'ignores the link %s',
  url => {
    expect(parseDeepLink(url)).toBeNull();
  },
);
