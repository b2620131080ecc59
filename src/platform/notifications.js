import notifee, {EventType, TriggerType} from '@notifee/react-native';
import mitt from 'mitt';
import {colors} from '../styles/theme';

const REMINDER_ID = 'cleanup-reminder';
const presses = mitt();

async function handleNotificationEvent({type, detail}) {
  const url = detail.notification?.data?.url;
  if (type === EventType.PRESS && url) {
    presses.emit('press', url);
  }
}

/** Notifee requires its background handler before the app component is registered. */
export function registerNotificationHandlers() {
  notifee.onForegroundEvent(handleNotificationEvent);
  notifee.onBackgroundEvent(handleNotificationEvent);
}

export function subscribeToNotificationUrls(listener) {
  presses.on('press', listener);
  return () => presses.off('press', listener);
}

export async function getInitialNotificationUrl() {
  const initialNotification = await notifee.getInitialNotification();
  return initialNotification?.notification.data?.url ?? null;
}

export const notifications = {
  /** Without the alarmManager option, Android uses WorkManager and needs no exact-alarm permission. */
  async scheduleReminder({at, title, body, channelName, url}) {
    await notifee.createChannel({id: REMINDER_ID, name: channelName});
    await notifee.createTriggerNotification(
      {
        id: REMINDER_ID,
        title,
        body,
        data: {url},
        android: {
          channelId: REMINDER_ID,
          color: colors.accent,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
        },
      },
      {type: TriggerType.TIMESTAMP, timestamp: at},
    );
  },

  cancelReminder: () => notifee.cancelTriggerNotification(REMINDER_ID),

  hasPendingReminder: async () =>
    (await notifee.getTriggerNotificationIds()).includes(REMINDER_ID),
};
