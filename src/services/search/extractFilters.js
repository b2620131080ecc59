import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';

const MONTH_PATTERNS = [
  'jan(uary)?',
  'feb(ruary)?',
  'mar(ch)?',
  'apr(il)?',
  'may',
  'june?',
  'july?',
  'aug(ust)?',
  'sep(t|tember)?',
  'oct(ober)?',
  'nov(ember)?',
  'dec(ember)?',
];
const KIND_PATTERNS = {
  screenshot: 'screen ?shots?',
  video: 'videos?',
  favorite: 'favou?rites?',
};

const createRange = (start, end) => ({
  start: start.getTime(),
  end: end.getTime(),
});
const getYearRange = year =>
  createRange(new Date(year, 0), new Date(year + 1, 0));
const getMonthRange = (year, monthIndex) =>
  createRange(new Date(year, monthIndex), new Date(year, monthIndex + 1));
const getDayRange = date =>
  createRange(startOfDay(date), startOfDay(addDays(date, 1)));

const RELATIVE_RANGES = {
  today: now => getDayRange(now),
  yesterday: now => getDayRange(addDays(now, -1)),
  'this month': now => getMonthRange(now.getFullYear(), now.getMonth()),
  'last month': now => getMonthRange(now.getFullYear(), now.getMonth() - 1),
  'this year': now => getYearRange(now.getFullYear()),
  'last year': now => getYearRange(now.getFullYear() - 1),
};

/**
 * Splits an English query into filters on kind and local capture date, and the
 * words that remain. `month` is 1 to 12 and matches in any year within `range`.
 */
export function extractFilters(query, now) {
  let remainingQuery = query.normalize('NFKC').toLowerCase();

  /** Removes the first whole-word match of `pattern` and returns it. */
  function takeMatch(pattern) {
    const wordPattern = new RegExp(`(?:^|\\s)(${pattern})[,.!?]?(?=\\s|$)`);
    const match = wordPattern.exec(remainingQuery);
    remainingQuery = remainingQuery.replace(wordPattern, ' ');
    return match?.[1];
  }

  const kinds = Object.keys(KIND_PATTERNS).filter(kind =>
    takeMatch(KIND_PATTERNS[kind]),
  );
  const month = MONTH_PATTERNS.findIndex(takeMatch) + 1 || null;
  const relativeName = Object.keys(RELATIVE_RANGES).find(takeMatch);
  const year = relativeName ? undefined : takeMatch('(?:19|20)\\d\\d');
  const range =
    RELATIVE_RANGES[relativeName]?.(new Date(now)) ??
    (year ? getYearRange(Number(year)) : null);

  return {
    filters: {kinds, range, month},
    hasFilters: Boolean(kinds.length || range || month),
    remainingQuery: remainingQuery.trim(),
  };
}
