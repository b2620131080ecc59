import {StyleSheet, Text} from 'react-native';
import {useTextStyle} from '../hooks/useTextStyle';
import {colors} from '../styles/theme';

const MAX_FONT_SCALE = 1.6;

/** `variant` is a key of `typography`; `color` is a key of `colors` or a colour value. */
export default function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  script,
  style,
  ...props
}) {
  const textStyle = useTextStyle(variant, script);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        textStyle,
        {color: colors[color] ?? color},
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: {includeFontPadding: false},
  centered: {textAlign: 'center'},
});
