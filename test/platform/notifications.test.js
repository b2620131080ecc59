import {startPhone} from './support/startPhone';

test('schedules a reminder that Notifee accepts and that carries its link', async () => {
  const {platform, nativeModules} = await startPhone({os: 'android'});
  const at = Date.now() + 60000;

  await platform.notifications.scheduleReminder({
    at,
    title: 'Title',
    body: 'Body',
    channelName: 'Reminders',
    url: 'rollsift://clean',
  });

  expect(
    nativeModules.NotifeeApiModule.createTriggerNotification,
  ).toHaveBeenCalledWith(
    expect.objectContaining({data: {url: 'rollsift://clean'}}),
    expect.objectContaining({timestamp: at}),
  );
});

test('takes the initial URL from the notification that launched the app', async () => {
  const {platform, nativeModules} = await startPhone({os: 'android'});
  nativeModules.NotifeeApiModule.getInitialNotification.mockResolvedValue({
    notification: {data: {url: 'rollsift://clean'}},
  });

  expect(await platform.links.getInitialUrl()).toBe('rollsift://clean');
});
