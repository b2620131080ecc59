import Crown from 'lucide-react-native/icons/crown';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StateView from '../../components/StateView';
import {usePlanDescription} from '../../hooks/paywall/usePlanDescription';
import {useIsPro} from '../../hooks/useEntitlement';
import PaywallOffers from './PaywallOffers';

export default function PaywallScreen({navigation}) {
  const {t} = useTranslation();
  const isPro = useIsPro();
  const [wasProOnOpen] = useState(isPro);
  const planDescription = usePlanDescription();
  const closePaywall = () => navigation.goBack();

  return (
    <Screen>
      <ScreenHeader title={t('plan.pro')} onClose={closePaywall} />
      {isPro ? (
        <StateView
          icon={Crown}
          tone="pro"
          title={t(wasProOnOpen ? 'paywall.alreadyPro' : 'paywall.purchased')}
          message={planDescription}>
          <Button label={t('common.continue')} onPress={closePaywall} />
        </StateView>
      ) : (
        <PaywallOffers />
      )}
    </Screen>
  );
}
