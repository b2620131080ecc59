import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useCallback} from 'react';
import {subscribeToForeground} from '../../utils/subscribeToForeground';
import {useServices} from '../useServices';
import {useAuthenticationPrompt} from './useAuthenticationPrompt';

/** Refreshes the vault's phase while the screen has focus, and prompts once each time it gains focus locked. */
export function useVaultEntry() {
  const {platform, vault} = useServices();
  const navigation = useNavigation();
  const prompt = useAuthenticationPrompt();
  const unlocking = useMutation({mutationFn: () => vault.unlock(prompt)});
  const refreshing = useMutation({
    mutationFn: vault.refreshStatus,
    onSuccess({phase}, {shouldPrompt}) {
      // A keystore error can be transient, so the key is tried again before the code is asked for.
      const canUnlock = phase === 'locked' || phase === 'needsRecovery';
      if (shouldPrompt && canUnlock && navigation.isFocused()) {
        unlocking.mutate();
      }
    },
  });
  const {mutate: refreshStatus} = refreshing;

  useFocusEffect(
    useCallback(() => {
      refreshStatus({shouldPrompt: true});
      // Prompting here would loop on Android, where a dismissed prompt also returns the app to the foreground.
      return subscribeToForeground(platform.lifecycle, () =>
        refreshStatus({shouldPrompt: false}),
      );
    }, [platform, refreshStatus]),
  );

  return {
    unlocking,
    statusError: refreshing.error,
    retryStatus: () => refreshStatus({shouldPrompt: true}),
  };
}
