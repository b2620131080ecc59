import {applyQuotaLimit} from '../../../src/services/cleanup/quota';

test('allows a selection that equals the remaining bytes', () => {
  const items = [{bytes: 12}, {bytes: 8}];
  expect(applyQuotaLimit(items, 20)).toEqual({
    allowedItems: items,
    overQuotaItems: [],
    bytes: 20,
  });
});

test('skips an item that does not fit and takes a later, smaller one', () => {
  const {allowedItems} = applyQuotaLimit([{bytes: 30}, {bytes: 5}], 20);
  expect(allowedItems).toEqual([{bytes: 5}]);
});

test('counts a cloud-only item as zero bytes', () => {
  const item = {bytes: 30, isCloudOnly: true};
  expect(applyQuotaLimit([item], 0)).toMatchObject({
    allowedItems: [item],
    bytes: 0,
  });
});
