import Eye from 'lucide-react-native/icons/eye';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import CheckMark from '../../components/CheckMark';
import Thumbnail from '../../components/Thumbnail';
import Touchable from '../../components/Touchable';
import {useFormat} from '../../hooks/useFormat';
import {colors, radii, spacing} from '../../styles/theme';

const BLUR_RADIUS = 6;
const THUMBNAIL_SIZE = 76;

/** A flagged photo. Its blurred thumbnail opens the photo; the rest of the row selects it. */
function SweepRow({flag, isSelected, onToggle, onReveal}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Touchable
        aria-label={t('vault.sweep.reveal')}
        onPress={() => onReveal(flag)}>
        <Thumbnail
          item={flag.item}
          maxSide={THUMBNAIL_SIZE}
          blurRadius={BLUR_RADIUS}
          style={styles.thumbnail}>
          <View style={styles.eye}>
            <Eye color={colors.text} size={18} />
          </View>
        </Thumbnail>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onToggle(flag)}
        style={styles.checkbox}>
        <View style={styles.texts}>
          <AppText variant="label">
            {t(`vault.sweep.reasons.${flag.reasons[0]}`)}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {formatDate(flag.item.takenAt)}
          </AppText>
        </View>
        <CheckMark isChecked={isSelected} />
      </Touchable>
    </View>
  );
}

export default memo(SweepRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.thumbnail + spacing.sm,
    backgroundColor: colors.surface,
  },
  selected: {backgroundColor: colors.accentTint},
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.thumbnail,
  },
  eye: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  checkbox: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.md,
    paddingEnd: spacing.sm,
  },
  texts: {flex: 1, gap: 2},
});
