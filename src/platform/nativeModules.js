import {NativeEventEmitter, NativeModules, Platform} from 'react-native';

// The app's own modules. `npm run check:native` compares their calls with Kotlin and Swift.
export const {
  FileAccess,
  IndexScheduler,
  MediaAccess,
  StoreBilling,
  VideoTranscoder,
  WidgetBridge,
} = NativeModules;

export function subscribeToNativeEvent(nativeModule, eventName, listener) {
  // Only iOS modules count their listeners.
  const emitter = new NativeEventEmitter(
    Platform.OS === 'ios' ? nativeModule : undefined,
  );
  const subscription = emitter.addListener(eventName, listener);
  return () => subscription.remove();
}
