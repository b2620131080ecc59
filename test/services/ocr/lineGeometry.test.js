import {range} from 'es-toolkit';
import {findLineBoxes} from '../../../src/services/ocr/findLineBoxes';
import {mergeOverlappingBoxes} from '../../../src/services/ocr/mergeOverlappingBoxes';
import {planTiles} from '../../../src/services/ocr/planTiles';

const createRun = (y, start, end, probability = 1) => ({
  y,
  start,
  end,
  probabilitySum: (end - start) * probability,
});
const createBox = (x, y) => ({x, y, width: 100, height: 20, angle: 0});

test('finds one box for each separate component', () => {
  const runs = range(10, 16).flatMap(y => [
    createRun(y, 0, 60),
    createRun(y, 100, 200),
  ]);
  expect(findLineBoxes(runs).map(box => [box.x, box.y])).toEqual([
    [30, 13],
    [150, 13],
  ]);
});

test('joins components that meet in a lower row', () => {
  const runs = [createRun(0, 0, 20), createRun(0, 40, 60), createRun(1, 0, 60)];
  expect(findLineBoxes(runs)).toHaveLength(1);
});

test('gives a tilted component its angle', () => {
  const runs = range(60).map(y => createRun(y, y, y + 8));
  expect(findLineBoxes(runs)[0].angle).toBeCloseTo(Math.PI / 4, 1);
});

test('drops a component of low probability', () => {
  expect(findLineBoxes(range(6).map(y => createRun(y, 0, 60, 0.4)))).toEqual(
    [],
  );
});

test('merges boxes that overlap on one line', () => {
  expect(
    mergeOverlappingBoxes([createBox(50, 10), createBox(140, 10)], 0),
  ).toEqual([{...createBox(95, 10), width: 190}]);
});

test('keeps overlapping boxes of adjacent lines apart', () => {
  expect(
    mergeOverlappingBoxes([createBox(50, 10), createBox(60, 26)], 0),
  ).toHaveLength(2);
});

test('keeps an ordinary screenshot in one tile', () => {
  expect(planTiles({width: 1080, height: 2400})).toHaveLength(1);
});

test('overlaps the tiles of a long screenshot', () => {
  const [first, second] = planTiles({width: 1080, height: 12000});
  expect(second.region.y).toBeLessThan(first.region.y + first.region.height);
});
