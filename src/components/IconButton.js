import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from '../styles/theme';
import DirectionalIcon from './DirectionalIcon';
import Touchable from './Touchable';

const BACKGROUNDS = {
  plain: 'transparent',
  filled: colors.surface,
  overlay: colors.overlay,
};

export default function IconButton({
  icon: Icon,
  label,
  variant = 'plain',
  color = colors.text,
  isDirectional,
  style,
  ...props
}) {
  const iconProps = {color, size: 22};
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, {backgroundColor: BACKGROUNDS[variant]}, style]}
      {...props}>
      {isDirectional ? (
        <DirectionalIcon icon={Icon} {...iconProps} />
      ) : (
        <Icon {...iconProps} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
