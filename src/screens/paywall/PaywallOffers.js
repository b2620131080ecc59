import {useMutation} from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import BottomBar from '../../components/BottomBar';
import Button from '../../components/Button';
import LegalLinks from '../../components/LegalLinks';
import {useRestorePurchases} from '../../hooks/paywall/useRestorePurchases';
import {useServiceQuery} from '../../hooks/useServiceQuery';
import {useServices} from '../../hooks/useServices';
import {colors, radii, spacing} from '../../styles/theme';
import {describeError} from '../../utils/describeError';
import OfferCard from './OfferCard';
import PaywallHeadline from './PaywallHeadline';

export default function PaywallOffers() {
  const {t} = useTranslation();
  const {entitlement} = useServices();
  const [productId, setProductId] = useState('yearly');
  const offersQuery = useServiceQuery(['offers'], () =>
    entitlement.getOffers(),
  );
  const purchase = useMutation({mutationFn: id => entitlement.purchase(id)});
  const restore = useRestorePurchases();
  const offers = offersQuery.data ?? [];
  const selectedOffer =
    offers.find(offer => offer.productId === productId) ?? offers[0];
  const error = offersQuery.error ?? purchase.error;

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <PaywallHeadline />
        <View role="radiogroup" style={styles.offers}>
          {offersQuery.isFetching &&
            !selectedOffer &&
            [0, 1, 2].map(index => (
              <View key={index} style={styles.offerSkeleton} />
            ))}
          {offers.map(offer => (
            <OfferCard
              key={offer.productId}
              offer={offer}
              offers={offers}
              isSelected={offer === selectedOffer}
              onPress={() => setProductId(offer.productId)}
            />
          ))}
        </View>
        <View>
          {selectedOffer && (
            <AppText variant="caption" color="textSecondary" isCentered>
              {t(
                selectedOffer.productId === 'lifetime'
                  ? 'paywall.lifetimeTerms'
                  : 'paywall.renewalTerms',
              )}
            </AppText>
          )}
          <Button
            variant="text"
            isCompact
            label={t('paywall.restore')}
            isLoading={restore.isPending}
            onPress={restore.mutate}
          />
          <LegalLinks />
        </View>
      </ScrollView>
      <BottomBar>
        {error && (
          <Banner
            icon={CircleAlert}
            tone="trash"
            message={describeError(error, t)}
          />
        )}
        {purchase.data === 'pending' && (
          <Banner icon={Clock} message={t('paywall.pending')} />
        )}
        {selectedOffer ? (
          <Button
            label={t(`paywall.buy.${selectedOffer.productId}`, {
              price: selectedOffer.price,
            })}
            isLoading={purchase.isPending}
            onPress={() => purchase.mutate(selectedOffer.productId)}
          />
        ) : (
          <Button
            label={t(
              offersQuery.isFetching ? 'common.loading' : 'common.tryAgain',
            )}
            isLoading={offersQuery.isFetching}
            onPress={offersQuery.refetch}
          />
        )}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg, paddingHorizontal: spacing.lg},
  offers: {gap: spacing.sm},
  offerSkeleton: {
    height: 60,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
