import {StyleSheet, View} from 'react-native';
import {radii, spacing, tones} from '../styles/theme';
import AppText from './AppText';

export default function Badge({label, icon: Icon, tone = 'overlay', style}) {
  const {color, tint} = tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: tint}, style]}>
      {Icon && <Icon color={color} size={12} strokeWidth={2.5} />}
      {Boolean(label) && (
        <AppText
          variant="badge"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.label}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
});
