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
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingStart: spacing.lg,
  },
  label: {flexGrow: 1},
  actions: {flexDirection: 'row', alignItems: 'center'},
});
