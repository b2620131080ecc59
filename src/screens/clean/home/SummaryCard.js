import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Illustration from '../../../components/Illustration';
import {useFormat} from '../../../hooks/useFormat';
import {spacing} from '../../../styles/theme';
import CategoryRing from './CategoryRing';
import ScanStatus from './ScanStatus';

function NothingToClean() {
  const {t} = useTranslation();
  return (
    <View style={styles.empty}>
      <Illustration icon={Check} width={176} />
      <AppText variant="subtitle" role="heading" isCentered>
        {t('clean.empty.title')}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {t('clean.empty.message')}
      </AppText>
    </View>
  );
}

function Totals({summary}) {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  return (
    <View style={styles.totals}>
      <View accessible style={styles.texts}>
        <AppText variant="label" color="textSecondary">
          {t('clean.home.reclaimable')}
        </AppText>
        <AppText
          variant="display"
          testID="reclaim-bytes"
          maxFontSizeMultiplier={1}
          style={styles.size}>
          {formatBytes(summary.reclaimBytes)}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {t('common.items', {count: summary.itemCount})}
        </AppText>
      </View>
      <CategoryRing categories={summary.categories} />
    </View>
  );
}

export default function SummaryCard({summary}) {
  const isScanDone = useSelector(({scan}) => scan.phase === 'done');
  return (
    <Card style={styles.card}>
      {isScanDone && summary.itemCount === 0 ? (
        <NothingToClean />
      ) : (
        <Totals summary={summary} />
      )}
      <ScanStatus />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  totals: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  texts: {flex: 1},
  size: {letterSpacing: -1},
  empty: {alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs},
});
