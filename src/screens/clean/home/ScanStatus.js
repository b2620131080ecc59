import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import ProgressBar from '../../../components/ProgressBar';
import {useServices} from '../../../hooks/useServices';
import {colors, spacing} from '../../../styles/theme';
import {describeError} from '../../../utils/describeError';

/** The only subscriber to scan progress, so that progress does not re-render the cards. */
export default function ScanStatus() {
  const {t} = useTranslation();
  const {scan} = useServices();
  const {phase, scannedCount, totalCount, failedCount, errorCode} = useSelector(
    state => state.scan,
  );

  if (phase === 'failed') {
    return (
      <Banner
        icon={TriangleAlert}
        tone="danger"
        message={
          errorCode
            ? describeError({code: errorCode}, t)
            : t('clean.home.scanFailed')
        }
        actionLabel={t('common.tryAgain')}
        onAction={scan.runScan}
      />
    );
  }

  if (phase === 'scanning' || (phase !== 'done' && totalCount === 0)) {
    const label =
      phase === 'scanning'
        ? t('clean.home.scanning', {scanned: scannedCount, total: totalCount})
        : t('clean.home.listing');
    return (
      <View style={styles.section}>
        <AppText variant="footnote" color="textSecondary">
          {label}
        </AppText>
        <ProgressBar fraction={scannedCount / totalCount} label={label} />
      </View>
    );
  }

  return (
    <View style={[styles.section, styles.row]}>
      <ShieldCheck color={colors.accent} size={16} />
      <AppText variant="footnote" color="textSecondary" style={styles.text}>
        {phase === 'done'
          ? t('clean.home.scanned', {count: totalCount})
          : t('clean.home.listing')}
        {failedCount > 0 &&
          `\n${t('clean.home.unreadable', {count: failedCount})}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1},
});
