import {isSameDay} from 'date-fns/isSameDay';
import {createSerialTask} from '../../utils/createSerialTask';
import {createSubscriptionList} from '../../utils/createSubscriptionList';
import {CLEAN_URL} from '../../utils/deepLinks';
import {createRefreshRequester} from '../createRefreshRequester';
import {subscribeToEvents} from '../../utils/subscribeToEvents';
import {subscribeToForeground} from '../../utils/subscribeToForeground';
import {getNextReminderTime} from './getNextReminderTime';

const SCHEDULED_AT_KEY = 'reminderScheduledAt';
const REFRESH_EVENTS = [
  'cleanupChanged',
  'entitlementChanged',
  'languageChanged',
  'settingsChanged',
];

/** Keeps at most one reminder pending with the system, which delivers it with the app closed. */
export function createReminderService({
  platform,
  events,
  settings,
  language,
  entitlement,
  cleanup,
}) {
  const {clock, keyValueStore, notifications, permissions} = platform;
  const subscriptions = createSubscriptionList();
  const reminderTask = createSerialTask(updateReminder);
  const refreshRequester = createRefreshRequester(reminderTask);

  const readScheduledTime = async () =>
    JSON.parse(await keyValueStore.getItem(SCHEDULED_AT_KEY));

  /** A delivery time in the future means that the clock was set back, so the week restarts now. */
  async function recordDelivery() {
    const scheduledAt = await readScheduledTime();
    const wasDelivered =
      scheduledAt !== null && !(await notifications.hasPendingReminder());
    const {lastReminderAt} = settings.getSettings();
    if (wasDelivered || lastReminderAt > clock.now()) {
      await settings.updateSettings({
        lastReminderAt: Math.min(
          wasDelivered ? scheduledAt : lastReminderAt,
          clock.now(),
        ),
      });
    }
    if (wasDelivered) {
      await keyValueStore.removeItem(SCHEDULED_AT_KEY);
    }
  }

  async function planReminder() {
    const {reminderOn, reminderWeekday, lastReminderAt} =
      settings.getSettings();
    const at = getNextReminderTime({
      now: clock.now(),
      weekday: reminderWeekday,
      lastReminderAt,
    });
    if (
      !reminderOn ||
      !entitlement.isProAt(at) ||
      (await permissions.getNotificationAccess()) !== 'granted'
    ) {
      return null;
    }
    const {reclaimBytes} = await cleanup.getSummary();
    if (reclaimBytes === 0) {
      return null;
    }
    const {t, language: code} = language.i18n;
    const size = language.getFormatters(code).formatBytes(reclaimBytes);
    return {
      at,
      title: t('reminders.title', {size}),
      body: t('reminders.body'),
      channelName: t('settings.reminders'),
      url: CLEAN_URL,
    };
  }

  async function scheduleReminder(reminder) {
    const scheduledAt = await readScheduledTime();
    const now = clock.now();
    // Android defers a due notification while the device is idle. Replacing it would skip the week.
    if (
      scheduledAt !== null &&
      scheduledAt <= now &&
      isSameDay(scheduledAt, now)
    ) {
      return;
    }
    await notifications.scheduleReminder(reminder);
    await keyValueStore.setItem(SCHEDULED_AT_KEY, JSON.stringify(reminder.at));
  }

  async function updateReminder() {
    await recordDelivery();
    const reminder = await planReminder();
    if (reminder) {
      await scheduleReminder(reminder);
    } else {
      await keyValueStore.removeItem(SCHEDULED_AT_KEY);
      await notifications.cancelReminder();
    }
    events.emit('reminderUpdated');
  }

  return {
    start() {
      subscriptions.add(
        subscribeToEvents(events, REFRESH_EVENTS, refreshRequester.request),
        subscribeToForeground(platform.lifecycle, refreshRequester.request),
      );
      refreshRequester.request();
    },

    async stop() {
      subscriptions.clear();
      await refreshRequester.cancel();
    },

    updateReminder: reminderTask.run,

    /** Asks for the notification permission when needed. The choice is kept while notifications are blocked. */
    async setEnabled(reminderOn) {
      if (reminderOn) {
        entitlement.requirePro();
        await permissions.requestNotificationAccess();
      }
      await settings.updateSettings({reminderOn});
      await reminderTask.run();
    },
  };
}
