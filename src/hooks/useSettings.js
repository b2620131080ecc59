import {useSelector} from 'react-redux';
import {useServices} from './useServices';
import {useToast} from './useToast';

/** The settings, and a function that saves changes and shows a failure. */
export function useSettings() {
  const {settings} = useServices();
  const {showError} = useToast();
  return [
    useSelector(state => state.settings),
    changes => settings.updateSettings(changes).catch(showError),
  ];
}
