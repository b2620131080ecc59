import Crown from 'lucide-react-native/icons/crown';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Shrink from 'lucide-react-native/icons/shrink';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import AppText from '../../components/AppText';
import FeatureList from '../../components/FeatureList';
import Illustration from '../../components/Illustration';
import {useFormat} from '../../hooks/useFormat';
import {useServiceQuery} from '../../hooks/useServiceQuery';

const MIN_ILLUSTRATED_HEIGHT = 860;

export default function PaywallHeadline() {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  const hasIllustration =
    useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  const {data: summary} = useServiceQuery(['paywallSummary'], ({cleanup}) =>
    cleanup.getSummary(),
  );
  const features = [
    {icon: InfinityIcon, label: t('paywall.unlimited')},
    {icon: Shrink, label: t('paywall.compress')},
    {icon: LockKeyhole, label: t('paywall.vault')},
    {icon: ScanSearch, label: t('paywall.extras')},
  ];
  return (
    <>
      {hasIllustration && (
        <View style={styles.illustration}>
          <Illustration icon={Crown} tone="pro" width={168} />
        </View>
      )}
      <AppText
        variant={hasIllustration ? 'title' : 'subtitle'}
        role="heading"
        maxFontSizeMultiplier={1.2}>
        {summary?.reclaimBytes > 0
          ? t('paywall.headlineWithSize', {
              size: formatBytes(summary.reclaimBytes),
            })
          : t('paywall.headline')}
      </AppText>
      <FeatureList features={features} tone="pro" />
    </>
  );
}

const styles = StyleSheet.create({
  illustration: {alignItems: 'center'},
});
