import {StyleSheet, View} from 'react-native';
import ListRow from '../../components/ListRow';
import {colors, radii} from '../../styles/theme';

/** A row that is a switch as a whole, so that all of it is the touch target. */
export default function SwitchRow({isOn, onChange, ...rowProps}) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      {...rowProps}>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={[styles.thumb, isOn && styles.activeThumb]} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  activeTrack: {
    justifyContent: 'flex-end',
    paddingHorizontal: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    backgroundColor: colors.textSecondary,
  },
  activeThumb: {width: 22, height: 22, backgroundColor: colors.onAccent},
});
