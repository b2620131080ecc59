import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useBackHandler} from '../../hooks/useBackHandler';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';
import AccessPage from './AccessPage';
import ModelsPage from './ModelsPage';
import WelcomePage from './WelcomePage';

export default function OnboardingScreen() {
  const {settings} = useServices();
  const {showError} = useToast();
  const hasAccess = useSelector(state => state.access === 'granted');
  const [hasStarted, setHasStarted] = useState(false);
  const [hasSkippedAccess, setHasSkippedAccess] = useState(false);

  useBackHandler(hasStarted, () =>
    hasSkippedAccess && !hasAccess
      ? setHasSkippedAccess(false)
      : setHasStarted(false),
  );

  if (!hasStarted) {
    return <WelcomePage onContinue={() => setHasStarted(true)} />;
  }
  if (!hasAccess && !hasSkippedAccess) {
    return <AccessPage onSkip={() => setHasSkippedAccess(true)} />;
  }
  return (
    <ModelsPage
      onFinish={() =>
        settings.updateSettings({isOnboarded: true}).catch(showError)
      }
    />
  );
}
