import {useMutation} from '@tanstack/react-query';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';
import FactsPage from './FactsPage';
import SaveCodeView from './SaveCodeView';

export default function SetupView() {
  const {t} = useTranslation();
  const {vault} = useServices();
  const {showError} = useToast();
  const codeCreation = useMutation({
    mutationFn: vault.createRecoveryCode,
    onError: showError,
  });
  if (codeCreation.data) {
    return <SaveCodeView recoveryCode={codeCreation.data} />;
  }

  const facts = [
    {icon: ShieldCheck, label: t('vault.facts.encryption')},
    {icon: FingerprintPattern, label: t('vault.facts.authentication')},
  ];
  return (
    <FactsPage
      title={t('vault.setup.title')}
      facts={facts}
      warning={t('vault.facts.uninstall')}>
      <Button
        label={t('common.continue')}
        onPress={() => codeCreation.mutate()}
      />
    </FactsPage>
  );
}
