import {useNavigation} from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import ProgressBar from '../../../components/ProgressBar';
import {useFormat} from '../../../hooks/useFormat';
import {colors, spacing} from '../../../styles/theme';

// With less than this left, the meter rounds to the limit.
const SPENT_TOLERANCE_BYTES = 500e3;

export default function QuotaMeter({quota: {freedBytesTotal, limitBytes}}) {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  const navigation = useNavigation();
  const isSpent = limitBytes - freedBytesTotal <= SPENT_TOLERANCE_BYTES;
  const usage = t('clean.quota.used', {
    used: formatBytes(Math.min(freedBytesTotal, limitBytes)),
    limit: formatBytes(limitBytes),
  });
  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Paywall')}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="label">
            {t(isSpent ? 'clean.quota.spent' : 'clean.quota.title')}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {usage}
          </AppText>
        </View>
        <Badge
          icon={Crown}
          tone="pro"
          label={t('clean.quota.upgrade')}
          style={styles.badge}
        />
      </View>
      <ProgressBar
        fraction={freedBytesTotal / limitBytes}
        label={usage}
        color={isSpent ? colors.pro : colors.accent}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingTop: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
  badge: {maxWidth: '50%', minHeight: 30, paddingHorizontal: spacing.md},
});
