import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/theme';
import AppText from './AppText';

/** The large title of a tab; `children` are its actions. */
export default function TabHeader({title, children}) {
  return (
    <View style={styles.header}>
      <AppText
        variant="title"
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  title: {flex: 1},
});
