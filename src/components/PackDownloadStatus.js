import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../hooks/useFormat';
import {spacing} from '../styles/theme';
import {describeError} from '../utils/describeError';
import {ErrorCode} from '../utils/errors';
import AppText from './AppText';
import Banner from './Banner';
import ProgressBar from './ProgressBar';

/** The progress or the failure of a `usePackDownload` result; nothing otherwise. */
export default function PackDownloadStatus({download, style}) {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  const {isDownloading, isRetrying, errorCode, receivedBytes, totalBytes} =
    download;

  if (errorCode) {
    return (
      <Banner
        icon={
          errorCode === ErrorCode.NETWORK_UNAVAILABLE ? WifiOff : CircleAlert
        }
        tone="trash"
        message={describeError({code: errorCode}, t)}
        style={style}
      />
    );
  }
  if (!isDownloading) {
    return null;
  }
  const progressText = totalBytes
    ? t('packs.progress', {
        received: formatBytes(receivedBytes),
        total: formatBytes(totalBytes),
      })
    : t('packs.connecting');
  return (
    <View style={[styles.progress, style]}>
      <ProgressBar
        fraction={totalBytes ? receivedBytes / totalBytes : 0}
        label={progressText}
      />
      <AppText variant="caption" color="textSecondary">
        {isRetrying ? t('packs.retrying') : progressText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: spacing.sm, paddingVertical: spacing.xs},
});
