import {isLeapYear} from 'date-fns/isLeapYear';
import {range} from 'es-toolkit';

const FIRST_YEAR = 1971;
const FEBRUARY = 1;

/**
 * The `[start, end)` times of the local calendar day of `date` in each earlier year.
 * In a year without 29 February, that day's photos belong to 28 February.
 */
export function getAnniversaryRanges(date) {
  const [month, day] = [date.getMonth(), date.getDate()];
  const isLastDayOfFebruary =
    month === FEBRUARY && day === (isLeapYear(date) ? 29 : 28);
  return range(FIRST_YEAR, date.getFullYear())
    .map(year =>
      [
        new Date(year, month, day),
        isLastDayOfFebruary
          ? new Date(year, month + 1, 1)
          : new Date(year, month, day + 1),
      ].map(Number),
    )
    .filter(([start, end]) => start < end);
}
