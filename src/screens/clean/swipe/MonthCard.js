import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ProgressBar from '../../../components/ProgressBar';
import Thumbnail from '../../../components/Thumbnail';
import {useCountAndSize} from '../../../hooks/clean/useCountAndSize';
import {useFormat} from '../../../hooks/useFormat';
import {spacing} from '../../../styles/theme';
import AccentBadge from '../AccentBadge';

export default function MonthCard({totals, onPress}) {
  const {t} = useTranslation();
  const {formatMonth} = useFormat();
  const formatCountAndSize = useCountAndSize();
  const {itemCount, swipedCount, isReviewed, coverItem} = totals;
  const progress = t('clean.swipe.position', {
    position: swipedCount,
    total: itemCount,
  });
  return (
    <Card style={styles.card} onPress={onPress}>
      <Thumbnail item={coverItem} maxSide={600} style={styles.cover}>
        {swipedCount > 0 && (
          <AccentBadge
            icon={isReviewed ? Check : undefined}
            label={isReviewed ? t('clean.months.reviewed') : progress}
            style={styles.badge}
          />
        )}
      </Thumbnail>
      <ProgressBar
        fraction={swipedCount / itemCount}
        label={progress}
        style={styles.progress}
      />
      <View style={styles.texts}>
        <AppText variant="label">{formatMonth(totals.startsAt)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatCountAndSize(itemCount, totals.bytes)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, margin: 6, padding: 0, overflow: 'hidden'},
  cover: {aspectRatio: 4 / 3},
  badge: {position: 'absolute', top: spacing.md, start: spacing.md},
  progress: {height: 3, borderRadius: 0},
  texts: {gap: 2, padding: spacing.md},
});
