import Play from 'lucide-react-native/icons/play';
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
  const sizeLabel = member.isCloudOnly
    ? t('media.inCloud')
    : formatBytes(member.bytes);
  const FooterContainer = member.isKeeper ? View : Touchable;
  const footerProps = !member.isKeeper && {
    onPress: () => onChooseKeeper(member),
  };

  return (
    <View
      testID={member.isKeeper ? 'keeper-tile' : 'member-tile'}
      style={[styles.tile, {width: size.width}]}>
      <Touchable
        aria-label={`${t('clean.groups.compare')}, ${sizeLabel}`}
        onPress={() => onCompare(member)}>
        <Thumbnail
          item={member}
          maxSide={600}
          resizeMode="contain"
          style={size}>
          <View style={styles.details}>
            {member.type === 'video' && (
              <Badge icon={Play} label={formatDuration(member.durationMs)} />
            )}
            <Badge label={sizeLabel} />
          </View>
        </Thumbnail>
      </Touchable>
      <View style={[styles.reason, isToggleable(member) && styles.shortReason]}>
        <MemberBadge member={member} keeperReason={keeperReason} />
      </View>
      {isToggleable(member) && (
        <Touchable
          role="checkbox"
          aria-checked={member.isLookAlike}
          aria-label={t('clean.swipe.trash')}
          onPress={() => onToggle(member)}
          style={styles.checkbox}>
          <CheckMark
            isChecked={member.isLookAlike}
            isOnPhoto
            color={colors.trash}
          />
        </Touchable>
      )}
      <FooterContainer style={styles.footer} {...footerProps}>
        <AppText
          variant="badge"
          color={member.isKeeper ? 'keep' : 'text'}
          isCentered>
          {t(
            member.isKeeper
              ? 'clean.groups.keeper'
              : 'clean.groups.keepInstead',
          )}
        </AppText>
      </FooterContainer>
      {member.isKeeper && <View style={styles.outline} />}
    </View>
  );
}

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
  reason: {
    position: 'absolute',
    top: spacing.sm,
    start: spacing.sm,
    end: spacing.sm,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  shortReason: {end: sizes.touchTarget},
  details: {
    position: 'absolute',
    start: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    gap: spacing.xs,
  },
  checkbox: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.sm,
  },
  footer: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
