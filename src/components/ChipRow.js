import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../styles/theme';

/** Chips in one line that scrolls when they do not fit. */
export default function ChipRow(props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 0, flexShrink: 0},
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
