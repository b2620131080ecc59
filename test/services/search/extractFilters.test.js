import {extractFilters} from '../../../src/services/search/extractFilters';

const NOW = new Date(2027, 0, 10, 12).getTime();
const createRange = (start, end) => ({
  start: start.getTime(),
  end: end.getTime(),
});

test('separates a year from the subject', () => {
  expect(extractFilters('Beach 2024', NOW)).toMatchObject({
    remainingQuery: 'beach',
    filters: {range: createRange(new Date(2024, 0), new Date(2025, 0))},
  });
});

test('reads a month without a year', () => {
  expect(extractFilters('snow in December', NOW).filters).toMatchObject({
    month: 12,
    range: null,
  });
});

test('resolves last month across the turn of the year', () => {
  expect(extractFilters('last month', NOW).filters.range).toEqual(
    createRange(new Date(2026, 11), new Date(2027, 0)),
  );
});

test('reads a kind of media', () => {
  expect(extractFilters('dog videos', NOW)).toMatchObject({
    remainingQuery: 'dog',
    filters: {kinds: ['video']},
  });
});

test.each(['marina', 'AB2024', '2024.50'])(
  'finds no filter inside the word %s',
  query => {
    expect(extractFilters(query, NOW).hasFilters).toBe(false);
  },
);

test('leaves intact an earlier word that starts like the filter', () => {
  expect(extractFilters('tree decorations dec', NOW).remainingQuery).toBe(
    'tree decorations',
  );
});
