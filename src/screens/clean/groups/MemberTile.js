import Play from 'lucide-react-native/icons/play';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import CheckMark from '../../../components/CheckMark';
import Thumbnail from '../../../components/Thumbnail';
import Touchable from '../../../components/Touchable';
import {isToggleable} from '../../../hooks/clean/useGroupActions';
import {useFormat} from '../../../hooks/useFormat';
import {colors, radii, sizes, spacing} from '../../../styles/theme';
import MemberBadge from './MemberBadge';

function TrashCheckbox({isChecked, onPress}) {
  const {t} = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={t('clean.swipe.trash')}
      onPress={onPress}
      style={styles.checkbox}>
      {isChecked ? (
        <View style={styles.trashMark}>
          <Trash color={colors.onAccent} size={15} strokeWidth={2.4} />
        </View>
      ) : (
        <CheckMark isOnPhoto style={styles.emptyMark} />
      )}
    </Touchable>
  );
}

export default function MemberTile({
  member,
  keeperReason,
  size,
  onCompare,
  onToggle,
  onChooseKeeper,
}) {
  const {t} = useTranslation();
  const {formatBytes, formatDuration} = useFormat();
  const sizeText = (
    <AppText variant="caption" color="textSecondary">
      {member.isCloudOnly ? t('media.inCloud') : formatBytes(member.bytes)}
    </AppText>
  );

  return (
    <View
      testID={member.isKeeper ? 'keeper-tile' : 'member-tile'}
      style={[styles.tile, {width: size.width}]}>
      <Touchable
        aria-label={t('clean.groups.compare')}
        onPress={() => onCompare(member)}>
        <Thumbnail
          item={member}
          maxSide={600}
          resizeMode="contain"
          style={size}>
          <View style={styles.badges}>
            {member.type === 'video' && (
              <Badge icon={Play} label={formatDuration(member.durationMs)} />
            )}
            {!member.isKeeper && <MemberBadge member={member} />}
          </View>
        </Thumbnail>
      </Touchable>
      {isToggleable(member) && (
        <TrashCheckbox
          isChecked={member.isLookAlike}
          onPress={() => onToggle(member)}
        />
      )}
      {member.isKeeper ? (
        <>
          <View accessible style={[styles.footer, styles.keeperFooter]}>
            <View style={styles.reason}>
              <Star color={colors.keep} fill={colors.keep} size={12} />
              <AppText variant="badge" color="keep" style={styles.reasonText}>
                {t(`clean.groups.reasons.${keeperReason}`)}
              </AppText>
            </View>
            {sizeText}
          </View>
          <View style={styles.outline} />
        </>
      ) : (
        <Touchable style={styles.footer} onPress={() => onChooseKeeper(member)}>
          <AppText variant="badge" isCentered>
            {t('clean.groups.keepInstead')}
          </AppText>
          {sizeText}
        </Touchable>
      )}
    </View>
  );
}

const MARK_SIZE = 28;

const styles = StyleSheet.create({
  tile: {
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  outline: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  badges: {
    position: 'absolute',
    start: 6,
    end: 6,
    bottom: 6,
    alignItems: 'flex-start',
    gap: spacing.xs,
  },
  checkbox: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 6,
  },
  trashMark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.trash,
  },
  emptyMark: {width: MARK_SIZE, height: MARK_SIZE},
  footer: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
  },
  keeperFooter: {backgroundColor: colors.accentTint},
  reason: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  reasonText: {flexShrink: 1},
});
