import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../styles/theme';

/** Holds a screen's primary action below its scrolling content. */
export default function BottomBar({isRow, style, ...props}) {
  return <View style={[styles.bar, isRow && styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
});
