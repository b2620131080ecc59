import {sumBy} from 'es-toolkit';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {categoryColors} from '../../../styles/categoryColors';
import {colors} from '../../../styles/theme';

const SIZE = 92;
const STROKE_WIDTH = 11;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
// The two round caps and a gap. A tiny category is therefore still a visible dot.
const ARC_PADDING = STROKE_WIDTH + 3;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

function computeArcs(categories) {
  const parts = categories.filter(totals => totals.exclusiveBytes > 0);
  const lengthPerByte =
    (CIRCUMFERENCE - parts.length * ARC_PADDING) /
    sumBy(parts, totals => totals.exclusiveBytes);
  let offset = ARC_PADDING / 2;
  return parts.map(({category, exclusiveBytes}) => {
    const length = Math.max(exclusiveBytes * lengthPerByte, 0.1);
    const angle = (offset / CIRCUMFERENCE) * 360 - 90;
    offset += length + ARC_PADDING;
    return {category, length, angle};
  });
}

/** The reclaimable bytes split by category. The cards below it state the same figures as text. */
export default function CategoryRing({categories}) {
  const arcs = computeArcs(categories);
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {arcs.length === 0 && (
          <Circle {...CIRCLE_PROPS} stroke={colors.border} />
        )}
        {arcs.map(({category, length, angle}) => (
          <Circle
            key={category}
            {...CIRCLE_PROPS}
            stroke={categoryColors[category]}
            strokeLinecap="round"
            strokeDasharray={[length, CIRCUMFERENCE]}
            transform={`rotate(${angle} ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      <Sparkles color={colors.text} size={26} strokeWidth={1.75} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
