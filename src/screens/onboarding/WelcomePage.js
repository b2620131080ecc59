import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import FeatureList from '../../components/FeatureList';
import OnboardingPage from './OnboardingPage';

export default function WelcomePage({onContinue}) {
  const {t} = useTranslation();
  const features = [
    {icon: Sparkles, label: t('onboarding.clean')},
    {icon: Search, label: t('onboarding.search')},
    {icon: LockKeyhole, label: t('onboarding.vault')},
  ];
  return (
    <OnboardingPage
      pageIndex={0}
      icon={ShieldCheck}
      title={t('onboarding.title')}
      message={t('onboarding.message')}
      details={<FeatureList features={features} />}>
      <Button label={t('onboarding.start')} onPress={onContinue} />
    </OnboardingPage>
  );
}
