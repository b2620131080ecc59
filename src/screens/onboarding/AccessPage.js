import Images from 'lucide-react-native/icons/images';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import {useLibraryAccess} from '../../hooks/useLibraryAccess';
import OnboardingPage from './OnboardingPage';

export default function AccessPage({onSkip}) {
  const {t} = useTranslation();
  const {status, actionLabel, grantAccess} = useLibraryAccess();
  const isRefused = status !== 'undetermined';
  return (
    <OnboardingPage
      pageIndex={1}
      icon={Images}
      tone={isRefused ? 'trash' : 'accent'}
      title={t(`access.${status}.title`)}
      message={t(`access.${status}.message`)}>
      <Button label={actionLabel} onPress={grantAccess} />
      {isRefused && (
        <Button
          variant="text"
          isCompact
          label={t('common.notNow')}
          onPress={onSkip}
        />
      )}
    </OnboardingPage>
  );
}
