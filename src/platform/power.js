import {NativeModules} from 'react-native';
import {getPowerState} from 'react-native-device-info';
import {subscribeToNativeEvent} from './nativeModules';

// A plugged-in phone reports 'full', or 'unknown' while it holds a charge limit.
const isPluggedIn = ({batteryState}) => batteryState !== 'unplugged';

export const power = {
  isCharging: async () => isPluggedIn(await getPowerState()),

  subscribe: listener =>
    subscribeToNativeEvent(
      NativeModules.RNDeviceInfo,
      'RNDeviceInfo_powerStateDidChange',
      powerState => listener(isPluggedIn(powerState)),
    ),
};
