import {useIsFocused} from '@react-navigation/native';
import {useBackHandler} from './useBackHandler';

/** While `isEnabled` and the screen has focus, Android's Back runs `action` instead of navigating. */
export function useBackAction(isEnabled, action) {
  useBackHandler(useIsFocused() && isEnabled, action);
}
