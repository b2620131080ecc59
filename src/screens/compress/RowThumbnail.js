import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Badge from '../../components/Badge';
import Thumbnail from '../../components/Thumbnail';
import Touchable from '../../components/Touchable';
import {useFormat} from '../../hooks/useFormat';
import {radii, spacing} from '../../styles/theme';

const SIDE = 64;

/** Opens `item` in Photo detail. `item` is null once it has left the gallery. */
export default function RowThumbnail({item}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate, formatDuration} = useFormat();
  if (!item) {
    return <Thumbnail style={styles.thumbnail} />;
  }
  return (
    <Touchable
      aria-label={t(`media.${item.type}Label`, {
        date: formatDate(item.takenAt),
      })}
      onPress={() =>
        navigation.navigate('PhotoDetail', {assetId: item.assetId})
      }>
      <Thumbnail item={item} maxSide={SIDE * 4} style={styles.thumbnail}>
        {item.type === 'video' && (
          <Badge
            label={formatDuration(item.durationMs)}
            style={styles.duration}
          />
        )}
      </Thumbnail>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {width: SIDE, height: SIDE, borderRadius: radii.thumbnail},
  duration: {
    position: 'absolute',
    start: spacing.xs,
    bottom: spacing.xs,
    minHeight: 18,
    paddingHorizontal: 6,
    paddingVertical: 0,
  },
});
