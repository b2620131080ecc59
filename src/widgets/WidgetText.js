import {TextWidget} from 'react-native-android-widget';
import {colors, typography} from '../styles/theme';

/** Widget views are laid out left to right in every locale, so alignment follows `isRtl`. */
export default function WidgetText({
  text,
  variant,
  color = colors.text,
  maxLines = 1,
  isRtl,
}) {
  const {fontSize, weight} = typography[variant];

  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      style={{
        width: 'match_parent',
        color,
        fontSize,
        fontFamily: `PlusJakartaSans-${weight}`,
        textAlign: isRtl ? 'right' : 'left',
      }}
    />
  );
}
