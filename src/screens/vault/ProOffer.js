import {useNavigation} from '@react-navigation/native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import FactsPage from './FactsPage';

export default function ProOffer() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const facts = [
    {icon: ShieldCheck, label: t('vault.facts.encryption')},
    {icon: FingerprintPattern, label: t('vault.facts.authentication')},
    {icon: ScanSearch, label: t('vault.facts.sweep')},
  ];
  return (
    <FactsPage title={t('vault.offerTitle')} facts={facts}>
      <Button
        variant="pro"
        label={t('common.getPro')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </FactsPage>
  );
}
