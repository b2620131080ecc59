import {sortBy} from 'es-toolkit';
import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import Thumbnail from '../../../components/Thumbnail';
import Touchable from '../../../components/Touchable';
import {colors, radii, spacing} from '../../../styles/theme';
import AccentBadge from '../AccentBadge';

/** The members of a group in capture order, which a change of keeper does not alter. */
export default function MemberStrip({members, selectedMember, onSelect}) {
  const {t} = useTranslation();
  const renderMember = ({item, index}) => (
    <Touchable
      role="radio"
      aria-checked={item === selectedMember}
      aria-label={t('clean.swipe.position', {
        position: index + 1,
        total: members.length,
      })}
      onPress={() => onSelect(item)}
      style={[styles.frame, item === selectedMember && styles.selected]}>
      <Thumbnail item={item} maxSide={200} style={styles.thumbnail}>
        {item.isKeeper && <AccentBadge icon={Star} style={styles.badge} />}
      </Thumbnail>
    </Touchable>
  );
  return (
    <FlatList
      horizontal
      data={sortBy(members, ['takenAt', 'mediaId'])}
      keyExtractor={member => member.assetId}
      renderItem={renderMember}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  frame: {
    padding: 2,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: {borderColor: colors.text},
  thumbnail: {width: 56, height: 56, borderRadius: radii.thumbnail},
  badge: {position: 'absolute', top: 2, start: 2, paddingHorizontal: 5},
});
