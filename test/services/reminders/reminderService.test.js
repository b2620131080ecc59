import {
  millisecondsInDay,
  millisecondsInMinute,
  millisecondsInWeek,
} from 'date-fns/constants';
import fc from 'fast-check';
import {getNextReminderTime} from '../../../src/services/reminders/getNextReminderTime';
import {createTestServices} from '../../support/createTestServices';

const FRIDAY = new Date(2027, 0, 8, 15).getTime();
const SUNDAY_AT_ELEVEN = new Date(2027, 0, 10, 11).getTime();
const LARGE_VIDEO = {fileName: 'concert.mp4', type: 'video', bytes: 300e6};

async function createApp(options) {
  const app = await createTestServices({
    isPro: true,
    time: FRIDAY,
    assets: [LARGE_VIDEO],
    ...options,
  });
  await app.services.library.syncLibrary();
  await app.services.reminders.setEnabled(true);
  return app;
}

const getPendingReminder = ({controls}) => controls.getState().pendingReminder;

test('schedules the reclaimable size for the chosen weekday', async () => {
  expect(getPendingReminder(await createApp())).toMatchObject({
    at: SUNDAY_AT_ELEVEN,
    title: 'You can free 300\u00a0MB',
    url: 'rollsift://clean',
  });
});

test('schedules nothing when there is no space to reclaim', async () => {
  expect(getPendingReminder(await createApp({assets: []}))).toBeNull();
});

test('schedules nothing when notifications are denied', async () => {
  expect(
    getPendingReminder(await createApp({notificationAccess: 'denied'})),
  ).toBeNull();
});

test('does not replace a reminder that the system delivers late', async () => {
  const {services, platform, controls} = await createApp();
  const {notifications} = platform;
  jest.spyOn(notifications, 'hasPendingReminder').mockResolvedValue(true);
  jest.spyOn(notifications, 'scheduleReminder');
  controls.setTime(SUNDAY_AT_ELEVEN + 10 * millisecondsInMinute);
  await services.reminders.updateReminder();
  expect(notifications.scheduleReminder).not.toHaveBeenCalled();
});

test('cancels the reminder when Pro lapses', async () => {
  const app = await createApp();
  app.controls.setPurchase(null);
  await app.services.entitlement.refreshEntitlement();
  await app.services.reminders.updateReminder();
  expect(getPendingReminder(app)).toBeNull();
});

test('skips the new weekday when it falls within 7 days of the last reminder', async () => {
  const app = await createApp();
  app.controls.setTime(SUNDAY_AT_ELEVEN + 1000);
  await app.services.settings.updateSettings({reminderWeekday: 1});
  await app.services.reminders.updateReminder();
  expect(getPendingReminder(app).at).toBe(new Date(2027, 0, 18, 11).getTime());
});

test('waits 7 days when the clock is set back after a reminder', async () => {
  const app = await createApp();
  app.controls.setTime(SUNDAY_AT_ELEVEN + 1000);
  app.controls.setTime(FRIDAY);
  await app.services.reminders.updateReminder();
  expect(getPendingReminder(app).at).toBeGreaterThanOrEqual(
    FRIDAY + millisecondsInWeek,
  );
});

test('chooses a future time at least 7 days after the last reminder for any weekday', () => {
  const elapsedTimes = fc.integer({min: 0, max: 30 * millisecondsInDay});
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 7}),
      elapsedTimes,
      (weekday, elapsedMs) => {
        const now = FRIDAY + elapsedMs;
        const time = getNextReminderTime({
          now,
          weekday,
          lastReminderAt: FRIDAY,
        });
        expect(time).toBeGreaterThanOrEqual(
          Math.max(now + 1, FRIDAY + millisecondsInWeek),
        );
      },
    ),
    {seed: 1},
  );
});
