import {useNavigation} from '@react-navigation/native';
import {clamp} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import {
  isToggleable,
  useGroupActions,
} from '../../../hooks/clean/useGroupActions';
import {useFormat} from '../../../hooks/useFormat';
import {colors, spacing} from '../../../styles/theme';
import MemberTile from './MemberTile';

const MIN_TILE_WIDTH = 150;
// The visible part of a third tile, which shows that the row scrolls.
const PEEK_WIDTH = 20;

function computeTileSize(windowWidth, members) {
  const reservedWidth =
    2 * spacing.lg + spacing.sm + (members.length > 2 ? PEEK_WIDTH : 0);
  const width = Math.max(MIN_TILE_WIDTH, (windowWidth - reservedWidth) / 2);
  const heightRatio = members[0].height / members[0].width || 1;
  return {width, height: Math.round(width * clamp(heightRatio, 0.66, 1.5))};
}

/** `onPin` is called with the group's id before any action that can leave it without look-alikes. */
export default function GroupRow({group, category, onPin}) {
  const {t} = useTranslation();
  const {formatBytes, formatDate} = useFormat();
  const navigation = useNavigation();
  const {setKeeper, setKept} = useGroupActions();
  const {groupId, members} = group;
  const tileSize = computeTileSize(useWindowDimensions().width, members);
  const countText = t('common.items', {count: members.length});
  const hasLookAlikes = members.some(member => member.isLookAlike);

  const withPin = action => member => {
    onPin(groupId);
    action(member);
  };
  const memberActions = {
    onCompare: withPin(({assetId}) =>
      navigation.navigate('Compare', {groupId, category, assetId}),
    ),
    onToggle: withPin(member => setKept([member], member.isLookAlike)),
    onChooseKeeper: withPin(member => setKeeper(group, member)),
  };

  return (
    <View style={styles.group}>
      <View style={styles.header}>
        <View accessible style={styles.texts}>
          <AppText variant="label">{formatDate(members[0].takenAt)}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {hasLookAlikes
              ? t('clean.groups.saving', {
                  items: countText,
                  size: formatBytes(group.reclaimBytes),
                })
              : countText}
          </AppText>
        </View>
        {members.some(isToggleable) && (
          <Button
            variant="text"
            isCompact
            label={t(
              hasLookAlikes ? 'clean.groups.keepAll' : 'clean.swipe.undo',
            )}
            onPress={withPin(() => setKept(members, hasLookAlikes))}
            style={styles.keepAll}
          />
        )}
      </View>
      <FlatList
        // A new keeper comes first, so the row starts again from its beginning.
        key={group.keeperId}
        horizontal
        data={members}
        initialNumToRender={3}
        windowSize={3}
        keyExtractor={member => member.assetId}
        renderItem={({item}) => (
          <MemberTile
            member={item}
            keeperReason={group.keeperReason}
            size={tileSize}
            {...memberActions}
          />
        )}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.members}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
  },
  texts: {flex: 1},
  keepAll: {maxWidth: '50%'},
  members: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
