import {useFocusEffect} from '@react-navigation/native';
import {useServices} from '../useServices';

/** Marks the screen as part of the vault: while it has focus, capture is blocked and navigation does not lock. */
export function useVaultScreen() {
  useFocusEffect(useServices().vault.registerScreen);
}
