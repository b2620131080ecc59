import {useNavigation} from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Badge from '../../../components/Badge';
import GalleryVideo from '../../../components/GalleryVideo';
import IconButton from '../../../components/IconButton';
import Thumbnail from '../../../components/Thumbnail';
import {useFormat} from '../../../hooks/useFormat';
import {spacing} from '../../../styles/theme';

/** The content of a card: the uncropped item over a blurred copy of itself. Only the current card plays a video. */
export default function SwipeMedia({
  item,
  isCurrent,
  isPaused,
  isMuted,
  onToggleMute,
}) {
  const {t} = useTranslation();
  const {formatBytes, formatDate, formatDuration} = useFormat();
  const navigation = useNavigation();
  const isVideo = item.type === 'video';
  const date = formatDate(item.takenAt);

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t(isVideo ? 'media.videoLabel' : 'media.photoLabel', {
          date,
        })}
        style={styles.media}>
        <Thumbnail
          item={item}
          maxSide={200}
          blurRadius={24}
          style={styles.backdrop}
        />
        <Thumbnail
          item={item}
          maxSide={1600}
          resizeMode="contain"
          style={styles.picture}
        />
        {isVideo && isCurrent && (
          <GalleryVideo
            item={item}
            isLooping
            isPaused={isPaused}
            isMuted={isMuted}
            style={styles.picture}
          />
        )}
      </View>
      <View style={styles.footer}>
        <View style={styles.badges}>
          <Badge label={date} style={styles.badge} />
          <Badge
            label={
              item.isCloudOnly ? t('media.inCloud') : formatBytes(item.bytes)
            }
            style={styles.badge}
          />
          {isVideo && (
            <Badge
              icon={Play}
              label={formatDuration(item.durationMs)}
              style={styles.badge}
            />
          )}
          {item.isFavorite && (
            <Badge
              icon={Heart}
              label={t('clean.groups.protections.favorite')}
              style={styles.badge}
            />
          )}
        </View>
        <View style={styles.buttons}>
          {isVideo && (
            <IconButton
              icon={isMuted ? VolumeX : Volume2}
              variant="overlay"
              label={t(isMuted ? 'clean.swipe.unmute' : 'clean.swipe.mute')}
              onPress={onToggleMute}
            />
          )}
          <IconButton
            icon={Maximize2}
            variant="overlay"
            label={t('clean.swipe.open')}
            onPress={() =>
              navigation.push('PhotoDetail', {assetId: item.assetId})
            }
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  media: {flex: 1, pointerEvents: 'none'},
  backdrop: {...StyleSheet.absoluteFill, opacity: 0.35},
  picture: {...StyleSheet.absoluteFill, backgroundColor: 'transparent'},
  footer: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
  },
  badges: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingBottom: spacing.sm,
  },
  badge: {minHeight: 32, paddingHorizontal: spacing.md},
  buttons: {gap: spacing.sm},
});
