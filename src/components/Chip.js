import {StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../styles/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** With `isSelected` defined the chip is one option of a radio group; otherwise it is a button. */
export default function Chip({label, icon: Icon, isSelected, ...props}) {
  const color = isSelected ? colors.onAccent : colors.text;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      style={styles.target}
      {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {Icon && <Icon color={color} size={16} />}
        <AppText variant="badge" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceElevated,
  },
  selected: {backgroundColor: colors.accent},
  label: {fontSize: 13, lineHeight: 19},
});
