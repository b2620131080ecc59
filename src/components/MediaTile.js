import Cloud from 'lucide-react-native/icons/cloud';
import Heart from 'lucide-react-native/icons/heart';
import Play from 'lucide-react-native/icons/play';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../hooks/useFormat';
import {colors, radii, sizes, spacing} from '../styles/theme';
import AppText from './AppText';
import Badge from './Badge';
import CheckMark from './CheckMark';
import Thumbnail from './Thumbnail';
import Touchable from './Touchable';

/**
 * A square grid cell. With `isSelected` defined it is a checkbox. `uri` replaces
 * the gallery's picture, and the handlers receive `item`.
 */
function MediaTile({
  item,
  uri,
  isSelected,
  hasSizeBadge,
  caption,
  blurRadius,
  resizeMode,
  onPress,
  onLongPress,
}) {
  const {t} = useTranslation();
  const {formatBytes, formatDate, formatDuration} = useFormat();
  const isVideo = item.type === 'video';
  const isSelectable = isSelected !== undefined;
  const sizeLabel = item.isCloudOnly
    ? t('media.inCloud')
    : hasSizeBadge && formatBytes(item.bytes);
  const label = [
    t(isVideo ? 'media.videoLabel' : 'media.photoLabel', {
      date: formatDate(item.takenAt),
    }),
    sizeLabel,
    caption,
  ];

  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={label.filter(Boolean).join(', ')}
      testID="media-tile"
      onPress={() => onPress(item)}
      onLongPress={onLongPress && (() => onLongPress(item))}
      style={styles.cell}>
      <View style={styles.frame}>
        <Thumbnail
          item={uri === undefined ? item : undefined}
          uri={uri}
          blurRadius={blurRadius}
          resizeMode={resizeMode}
          style={[styles.thumbnail, isSelected && styles.selected]}>
          <View style={styles.badges}>
            {isVideo && (
              <Badge icon={Play} label={formatDuration(item.durationMs)} />
            )}
            {Boolean(sizeLabel) && (
              <Badge
                icon={item.isCloudOnly ? Cloud : undefined}
                label={sizeLabel}
              />
            )}
          </View>
          {Boolean(item.isFavorite) && (
            <Badge icon={Heart} style={styles.favorite} />
          )}
        </Thumbnail>
        {isSelectable && (
          <CheckMark
            isChecked={isSelected}
            isOnPhoto
            style={styles.checkMark}
          />
        )}
      </View>
      {Boolean(caption) && (
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          style={styles.caption}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

export default memo(MediaTile);

const styles = StyleSheet.create({
  cell: {padding: sizes.gridGap / 2},
  frame: {aspectRatio: 1, backgroundColor: colors.accentTint},
  thumbnail: {flex: 1},
  selected: {margin: spacing.sm, borderRadius: radii.thumbnail},
  badges: {
    position: 'absolute',
    start: 6,
    end: 6,
    bottom: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 3,
  },
  favorite: {position: 'absolute', start: 6, top: 6, paddingHorizontal: 5},
  checkMark: {position: 'absolute', end: 6, top: 6},
  caption: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
