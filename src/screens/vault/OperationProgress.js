import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import ProgressBar from '../../components/ProgressBar';
import {useFormat} from '../../hooks/useFormat';
import {spacing} from '../../styles/theme';

export default function OperationProgress({progress, itemCount}) {
  const {t} = useTranslation();
  const {formatPercent} = useFormat();
  const fraction = progress?.fraction ?? 0;
  const label = t('vault.position', {
    position: Math.min((progress?.completedCount ?? 0) + 1, itemCount),
    total: itemCount,
  });
  return (
    <View style={styles.container}>
      <ProgressBar fraction={fraction} label={label} />
      <View style={styles.labels}>
        <AppText variant="footnote" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {formatPercent(fraction)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm, paddingVertical: spacing.sm},
  labels: {flexDirection: 'row', justifyContent: 'space-between'},
});
