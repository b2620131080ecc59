import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** While `isEnabled`, Android's Back runs `action` instead of its default. Inside a navigator, use `useBackAction`. */
export function useBackHandler(isEnabled, action) {
  const runAction = useEffectEvent(action);
  useEffect(() => {
    if (!isEnabled) {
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
  }, [isEnabled]);
}
