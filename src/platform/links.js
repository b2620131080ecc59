import {Linking} from 'react-native';
import {
  getInitialNotificationUrl,
  subscribeToNotificationUrls,
} from './notifications';

export const links = {
  getInitialUrl: async () =>
    (await Linking.getInitialURL()) ?? getInitialNotificationUrl(),

  openUrl: url => Linking.openURL(url),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    const unsubscribeFromNotifications = subscribeToNotificationUrls(listener);
    return () => {
      subscription.remove();
      unsubscribeFromNotifications();
    };
  },
};
