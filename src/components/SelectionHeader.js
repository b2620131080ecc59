import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/theme';
import AppText from './AppText';

/** The row above a selectable list: `label` states its count, and `children` are its actions. */
export default function SelectionHeader({label, children}) {
  return (
    <View style={styles.header}>
      <AppText variant="label" aria-live="polite" style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
  },
  label: {flex: 1},
});
