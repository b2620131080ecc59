import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../styles/theme';

/** The round indicator of a selectable element, which itself carries the role. */
export default function CheckMark({
  isChecked,
  isOnPhoto,
  color = colors.accent,
  style,
}) {
  return (
    <View
      style={[
        styles.mark,
        isOnPhoto && styles.onPhoto,
        isChecked && {backgroundColor: color, borderColor: color},
        style,
      ]}>
      {isChecked && (
        <Check color={colors.onAccent} size={15} strokeWidth={3.2} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  onPhoto: {borderColor: colors.text, backgroundColor: 'rgba(0, 0, 0, 0.3)'},
});
