import {useTranslation} from 'react-i18next';

/** The text of the system's biometric or screen-lock prompt. */
export function useAuthenticationPrompt() {
  const {t} = useTranslation();
  return {title: t('vault.locked.prompt'), cancel: t('common.cancel')};
}
