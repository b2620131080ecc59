import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../styles/theme';
import AppText from './AppText';
import Touchable from './Touchable';

const VARIANTS = {
  primary: {backgroundColor: colors.accent, color: colors.onAccent},
  secondary: {backgroundColor: colors.border, color: colors.text},
  text: {backgroundColor: 'transparent', color: colors.accent},
  trash: {backgroundColor: colors.trash, color: colors.onAccent},
  danger: {backgroundColor: colors.danger, color: colors.onAccent},
  pro: {backgroundColor: colors.pro, color: colors.onAccent},
};

export default function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact,
  isLoading,
  disabled,
  onPress,
  style,
  ...props
}) {
  const {backgroundColor, color} =
    VARIANTS[disabled && variant !== 'text' ? 'secondary' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={() => !isLoading && onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        {backgroundColor},
        style,
      ]}
      {...props}>
      {isLoading ? (
        <ActivityIndicator color={color} />
      ) : (
        Icon && <Icon color={color} size={20} />
      )}
      <AppText variant="label" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: {minHeight: sizes.touchTarget},
  label: {flexShrink: 1},
});
