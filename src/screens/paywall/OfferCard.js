import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import RadioCard from '../../components/RadioCard';
import {useFormat} from '../../hooks/useFormat';

const MIN_SHOWN_SAVING = 0.05;

function computeYearlySaving(yearlyOffer, offers) {
  const monthlyOffer = offers.find(offer => offer.productId === 'monthly');
  return monthlyOffer
    ? Math.floor(
        100 * (1 - yearlyOffer.priceAmount / (12 * monthlyOffer.priceAmount)),
      ) / 100
    : 0;
}

export default function OfferCard({offer, offers, ...props}) {
  const {t} = useTranslation();
  const {formatPercent} = useFormat();
  const saving =
    offer.productId === 'yearly' ? computeYearlySaving(offer, offers) : 0;
  return (
    <RadioCard title={t(`plan.${offer.productId}`)} {...props}>
      <View style={styles.price}>
        <AppText variant="label">{offer.price}</AppText>
        {saving >= MIN_SHOWN_SAVING && (
          <Badge
            tone="pro"
            label={t('paywall.saving', {percent: formatPercent(saving)})}
          />
        )}
      </View>
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  price: {alignItems: 'flex-end', gap: 2},
});
