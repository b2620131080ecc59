import {getSwipeDecision} from '../../src/utils/getSwipeDecision';

test.each([
  ['a drag of 110 to the left', -110, 0, 'trash'],
  ['a drag of 110 to the right', 110, 0, 'keep'],
  ['a slow, short drag', -109, -100, null],
  ['a short flick', -40, -1200, 'trash'],
  ['a fast twitch', -10, -1200, null],
  ['a long drag that is flicked back', -150, 1200, null],
])('decides %s', (_, translationX, velocityX, expected) => {
  expect(getSwipeDecision({translationX, velocityX})).toBe(expected);
});
