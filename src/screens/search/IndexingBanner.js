import {useNavigation} from '@react-navigation/native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import ScanText from 'lucide-react-native/icons/scan-text';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import ProgressBar from '../../components/ProgressBar';
import {useServices} from '../../hooks/useServices';
import {spacing} from '../../styles/theme';
import {describeError} from '../../utils/describeError';

export default function IndexingBanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {indexing} = useServices();
  const {phase, contentCount, textCount, totalCount, errorCode} = useSelector(
    state => state.indexing,
  );
  const isReadingText = contentCount >= totalCount;
  const doneCount = isReadingText ? textCount : contentCount;
  const progressText = t(
    isReadingText ? 'indexing.textProgress' : 'indexing.progress',
    {done: doneCount, total: totalCount},
  );

  switch (phase) {
    case 'indexing':
      return (
        <Banner
          icon={isReadingText ? ScanText : ScanSearch}
          message={progressText}
          style={styles.banner}>
          <ProgressBar fraction={doneCount / totalCount} label={progressText} />
        </Banner>
      );
    case 'waitingForCharger':
      return (
        <Banner
          icon={BatteryCharging}
          message={t('indexing.waitingForCharger')}
          actionLabel={t('tabs.Settings')}
          onAction={() =>
            navigation.navigate('Tabs', {screen: 'Settings'}, {pop: true})
          }
          style={styles.banner}>
          <AppText variant="caption" color="textSecondary">
            {progressText}
          </AppText>
        </Banner>
      );
    case 'failed':
      return (
        <Banner
          icon={CircleAlert}
          tone="trash"
          message={describeError({code: errorCode}, t)}
          actionLabel={t('common.tryAgain')}
          onAction={indexing.runIndexing}
          style={styles.banner}
        />
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.lg, marginVertical: spacing.xs},
});
