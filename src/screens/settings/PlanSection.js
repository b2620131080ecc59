import {useNavigation} from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import {usePlanDescription} from '../../hooks/paywall/usePlanDescription';
import {useRestorePurchases} from '../../hooks/paywall/useRestorePurchases';
import {useServices} from '../../hooks/useServices';
import {useToast} from '../../hooks/useToast';
import {colors, spacing} from '../../styles/theme';
import SettingsSection from './SettingsSection';

export default function PlanSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {entitlement} = useServices();
  const {showError} = useToast();
  const {isPro, product} = useSelector(state => state.entitlement);
  const description = usePlanDescription();
  const restore = useRestorePurchases();

  return (
    <SettingsSection>
      <ListRow
        icon={Crown}
        tone="pro"
        title={t(isPro ? 'plan.pro' : 'plan.free')}
        description={description}
      />
      {!isPro && (
        <Button
          isCompact
          label={t('common.getPro')}
          onPress={() => navigation.navigate('Paywall')}
          style={styles.upgrade}
        />
      )}
      {isPro && product !== 'lifetime' && (
        <ListRow
          icon={CreditCard}
          tone="neutral"
          title={t('settings.manageSubscription')}
          onPress={() =>
            entitlement.openSubscriptionManagement().catch(showError)
          }
        />
      )}
      <ListRow
        icon={RotateCcw}
        tone="neutral"
        title={t('paywall.restore')}
        disabled={restore.isPending}
        onPress={() => restore.mutate()}>
        {restore.isPending ? <ActivityIndicator color={colors.accent} /> : null}
      </ListRow>
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  upgrade: {marginVertical: spacing.xs},
});
