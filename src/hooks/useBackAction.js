import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** While `isEnabled` and the screen has focus, Android's Back runs `action` instead of navigating. */
export function useBackAction(isEnabled, action) {
  const isActive = useIsFocused() && isEnabled;
  const runAction = useEffectEvent(action);
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        runAction();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isActive]);
}
