import {Pressable, StyleSheet} from 'react-native';
import {PRESSED_OPACITY} from '../styles/theme';

/** A Pressable with the button role and the app's pressed and disabled looks. */
export default function Touchable({style, disabled, ...props}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: PRESSED_OPACITY},
  disabled: {opacity: 0.4},
});
