import {selectKeeper} from '../../../src/services/grouping/selectKeeper';

const createItem = (mediaId, fields) => ({
  mediaId,
  sharpness: 0.6,
  width: 400,
  height: 300,
  takenAt: 1000,
  modifiedAt: 1000,
  ...fields,
});

test('prefers sharpness to resolution and age', () => {
  const items = [
    createItem(1, {sharpness: 0.7}),
    createItem(2, {width: 800, takenAt: 2000}),
  ];

  expect(selectKeeper(items)).toEqual({keeper: items[0], reason: 'sharpest'});
});

test('prefers resolution when sharpness is within the tolerance', () => {
  const items = [
    createItem(1, {sharpness: 0.61, takenAt: 2000}),
    createItem(2, {width: 800}),
  ];

  expect(selectKeeper(items)).toEqual({
    keeper: items[1],
    reason: 'highestResolution',
  });
});

test('prefers the newest when sharpness and resolution tie', () => {
  const items = [
    createItem(1, {sharpness: 0.61}),
    createItem(2, {takenAt: 2000}),
  ];

  expect(selectKeeper(items)).toEqual({keeper: items[1], reason: 'newest'});
});
