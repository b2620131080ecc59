import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useServices} from './useServices';

export function useIsPro() {
  return useSelector(state => state.entitlement.isPro);
}

/** Returns a function that runs `action` for a Pro user and opens the Paywall for anyone else. */
export function useProAction() {
  const navigation = useNavigation();
  const {entitlement} = useServices();
  return action =>
    entitlement.isPro() ? action() : navigation.navigate('Paywall');
}
