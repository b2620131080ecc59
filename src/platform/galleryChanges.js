import {cameraRollEventEmitter} from '@react-native-camera-roll/camera-roll';
import {once} from 'es-toolkit';
import mitt from 'mitt';
import {Platform} from 'react-native';
import {MediaAccess, subscribeToNativeEvent} from './nativeModules';

const changes = mitt();
const emitChange = () => changes.emit('change');

/** Call only with library access: before that, an iOS change observer shows the permission prompt. */
export const startObservingGallery = once(() => {
  if (Platform.OS === 'ios') {
    cameraRollEventEmitter.addListener('onLibrarySelectionChange', emitChange);
  } else {
    subscribeToNativeEvent(
      MediaAccess,
      'MediaAccess.galleryChanged',
      emitChange,
    );
  }
});

export function subscribeToGalleryChanges(listener) {
  changes.on('change', listener);
  return () => changes.off('change', listener);
}
