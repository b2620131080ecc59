import {clamp} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../styles/theme';

export default function ProgressBar({
  fraction,
  label,
  color = colors.accent,
  style,
}) {
  const percent = Math.round(clamp(fraction || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}>
      <View
        style={[styles.fill, {width: `${percent}%`, backgroundColor: color}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: {borderRadius: radii.pill},
});
