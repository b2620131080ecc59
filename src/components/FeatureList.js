import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/theme';
import AppText from './AppText';
import IconTile from './IconTile';

/** Short lines, each `{icon, label}`. */
export default function FeatureList({features, tone}) {
  return (
    <View style={styles.list}>
      {features.map(({icon, label}) => (
        <View key={label} style={styles.row}>
          <IconTile icon={icon} tone={tone} size={32} />
          <AppText style={styles.label}>{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
});
