import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import Touchable from '../../../components/Touchable';
import {useIsRtl} from '../../../hooks/useLayoutDirection';
import {colors, radii, spacing} from '../../../styles/theme';
import {DECISION_STYLES} from './decisionStyles';

function DecisionButton({decision, onSwipe}) {
  const {t} = useTranslation();
  const {icon: Icon, color} = DECISION_STYLES[decision];
  const label = t(`clean.swipe.${decision}`);
  return (
    <Touchable
      aria-label={label}
      onPress={() => onSwipe(decision)}
      style={[styles.button, {backgroundColor: color}]}>
      <Icon color={colors.onAccent} size={22} strokeWidth={2.4} />
      <AppText
        variant="label"
        color="onAccent"
        maxFontSizeMultiplier={1.15}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Trash is at the physical left, like its swipe, so the row is not mirrored. */
export default function SwipeButtons({canUndo, onSwipe, onUndo}) {
  const {t} = useTranslation();
  return (
    <View style={[styles.row, useIsRtl() && styles.unmirrored]}>
      <DecisionButton decision="trash" onSwipe={onSwipe} />
      <IconButton
        icon={Undo2}
        variant="filled"
        label={t('clean.swipe.undo')}
        disabled={!canUndo}
        onPress={onUndo}
      />
      <DecisionButton decision="keep" onSwipe={onSwipe} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  unmirrored: {flexDirection: 'row-reverse'},
  button: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
});
