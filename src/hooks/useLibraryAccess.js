import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useServices} from './useServices';

/** The library permission, with the action that can grant it: the system prompt once, then system settings. */
export function useLibraryAccess() {
  const {t} = useTranslation();
  const {access} = useServices();
  const status = useSelector(state => state.access);
  const canPrompt = status === 'undetermined';
  return {
    status,
    actionLabel: t(canPrompt ? 'access.allow' : 'common.openSettings'),
    grantAccess: canPrompt ? access.requestAccess : access.openSettings,
  };
}
