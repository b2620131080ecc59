import {useEffect} from 'react';
import {useServices} from './useServices';

/** Suspends the screen timeout while `isEnabled`. */
export function useKeepAwake(isEnabled) {
  const {display} = useServices().platform;
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    display.setKeepAwake(true);
    return () => {
      display.setKeepAwake(false);
    };
  }, [display, isEnabled]);
}
