import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useServices} from '../useServices';
import {useToast} from '../useToast';

/** A mutation that restores purchases and reports the outcome in a toast. */
export function useRestorePurchases() {
  const {t} = useTranslation();
  const {entitlement} = useServices();
  const {showToast, showError} = useToast();
  return useMutation({
    mutationFn: () => entitlement.restorePurchases(),
    onSuccess: isPro =>
      isPro
        ? showToast(t('paywall.restored'))
        : showToast(t('paywall.nothingToRestore'), 'neutral'),
    onError: showError,
  });
}
