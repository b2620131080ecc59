import FileX from 'lucide-react-native/icons/file-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ProgressBar from '../../components/ProgressBar';
import StateView from '../../components/StateView';
import Thumbnail from '../../components/Thumbnail';
import ZoomableImage from '../../components/ZoomableImage';
import {useFormat} from '../../hooks/useFormat';
import {useServices} from '../../hooks/useServices';
import {useDecryptedItem} from '../../hooks/vault/useDecryptedItem';
import {useVaultThumbnail} from '../../hooks/vault/useVaultThumbnail';
import {colors, spacing} from '../../styles/theme';
import {describeVaultError} from './describeVaultError';

/** A vault item at full size, shown from its thumbnail while it decrypts. */
export default function DecryptedMedia({item, onSwipe}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {VideoPlayer} = useServices().platform.views;
  const thumbnailUri = useVaultThumbnail(item.id);
  const {uri, error, fraction} = useDecryptedItem(item.id);
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);

  if (error) {
    return (
      <StateView
        icon={FileX}
        tone="trash"
        title={t('errors.title')}
        message={describeVaultError(error, t)}
      />
    );
  }
  if (hasPlaybackFailed) {
    return (
      <StateView icon={FileX} tone="trash" title={t('media.cannotPlay')} />
    );
  }
  if (!uri) {
    return (
      <Thumbnail uri={thumbnailUri} resizeMode="contain" style={styles.media}>
        <ProgressBar
          fraction={fraction}
          label={t('common.loading')}
          style={styles.progress}
        />
      </Thumbnail>
    );
  }
  return item.type === 'video' ? (
    <VideoPlayer
      uri={uri}
      hasControls
      onError={() => setHasPlaybackFailed(true)}
      style={styles.media}
    />
  ) : (
    <ZoomableImage
      uri={uri}
      width={item.width}
      height={item.height}
      label={t('media.photoLabel', {date: formatDate(item.takenAt)})}
      onSwipe={onSwipe}
    />
  );
}

const styles = StyleSheet.create({
  media: {flex: 1, backgroundColor: colors.viewerBackground},
  progress: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    bottom: spacing.lg,
  },
});
