import {addDays} from 'date-fns/addDays';
import {millisecondsInWeek} from 'date-fns/constants';
import {getISODay} from 'date-fns/getISODay';
import {setHours} from 'date-fns/setHours';
import {startOfDay} from 'date-fns/startOfDay';

const REMINDER_HOUR = 11;

/** The first future time on the ISO `weekday` that is at least 7 days after `lastReminderAt`. */
export function getNextReminderTime({now, weekday, lastReminderAt}) {
  const earliestTime =
    lastReminderAt === null ? 0 : lastReminderAt + millisecondsInWeek;
  for (
    let day = startOfDay(Math.max(now, earliestTime));
    ;
    day = addDays(day, 1)
  ) {
    // A week that loses an hour to daylight saving delays the reminder instead of skipping it.
    const time = Math.max(setHours(day, REMINDER_HOUR).getTime(), earliestTime);
    if (getISODay(day) === weekday && time > now) {
      return time;
    }
  }
}
