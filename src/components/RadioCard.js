import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../styles/theme';
import AppText from './AppText';
import CheckMark from './CheckMark';
import Touchable from './Touchable';

/** One option of a choice; `children` go at its end. */
export default function RadioCard({
  title,
  description,
  isSelected,
  style,
  children,
  ...props
}) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected, style]}
      {...props}>
      <CheckMark isChecked={isSelected} />
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        {Boolean(description) && (
          <AppText variant="footnote" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentTint},
  texts: {flex: 1},
});
