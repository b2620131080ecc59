import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import {useFormat} from '../../hooks/useFormat';
import {colors, radii, spacing} from '../../styles/theme';

/** A bar as long as `beforeBytes`, filled as far as `afterBytes`. */
export default function SizeComparison({beforeBytes, afterBytes}) {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  return (
    <View style={styles.container}>
      <View style={styles.track}>
        <View
          style={[styles.fill, {width: `${(afterBytes / beforeBytes) * 100}%`}]}
        />
      </View>
      <View style={styles.labels}>
        <AppText variant="caption" color="accent">
          {t('compress.after', {size: formatBytes(afterBytes)})}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('compress.before', {size: formatBytes(beforeBytes)})}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 6},
  track: {
    height: 14,
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  fill: {borderRadius: radii.pill, backgroundColor: colors.accent},
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
