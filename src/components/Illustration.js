import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {colors, tones} from '../styles/theme';

const WIDTH = 240;
const HEIGHT = 180;
export const ASPECT_RATIO = WIDTH / HEIGHT;
const SPARKLE_PATH =
  'M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10Z';

const SLATE = {skyFill: '#3B4A44', ridgeColor: '#2C3833', hillColor: '#222B27'};
const SAND = {skyFill: '#5A4A3F', ridgeColor: '#42372F', hillColor: '#2F2823'};
const GREEN = {ridgeColor: '#178A61', hillColor: '#0C5039'};

// The photo cards of each layout, back to front.
const LAYOUTS = {
  stack: [
    {transform: 'translate(72 92) rotate(-15) scale(-0.86 0.86)', ...SLATE},
    {transform: 'translate(168 92) rotate(15) scale(0.86)', ...SAND},
    {transform: 'translate(120 80)', ...GREEN},
  ],
  grid: [
    {transform: 'translate(72 50) scale(-0.5 0.5)', ...SAND},
    {transform: 'translate(120 50) scale(0.5)', ...GREEN},
    {transform: 'translate(168 50) scale(0.5)', ...SLATE},
    {transform: 'translate(48 110) scale(-0.5 0.5)', ...SLATE},
    {transform: 'translate(96 110) scale(-0.5 0.5)', ...GREEN},
    {transform: 'translate(144 110) scale(0.5)', ...SAND},
    {transform: 'translate(192 110) scale(0.5)', ...GREEN},
  ],
  search: [
    {transform: 'translate(60 98) scale(-0.56 0.56)', ...SLATE},
    {transform: 'translate(180 98) scale(0.56)', ...SAND},
    {transform: 'translate(120 98) scale(0.72)', ...GREEN},
  ],
};

function SearchPill() {
  return (
    <G>
      <Rect x={62} y={18} width={116} height={28} rx={14} fill={colors.text} />
      <Path
        d="M84 31a5 5 0 1 0-10 0a5 5 0 1 0 10 0M83 35l3 3"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Rect x={94} y={29} width={44} height={6} rx={3} fill={SLATE.skyFill} />
      <Rect x={142} y={25} width={2} height={14} rx={1} fill={colors.accent} />
    </G>
  );
}

function PhotoCard({transform, skyFill, hillColor, ridgeColor}) {
  return (
    <G transform={transform}>
      <Rect x={-44} y={-56} width={88} height={112} rx={16} fill={skyFill} />
      <Circle cx={18} cy={-27} r={9} fill={colors.text} opacity={0.85} />
      <Path d="M-44 22L-19-8Q-15-12-11-8L30 40H-44Z" fill={ridgeColor} />
      <Path
        d="M-44 40Q-14 30 8 12Q14 7 20 12L44 31V40Q44 56 28 56H-28Q-44 56-44 40Z"
        fill={hillColor}
      />
      <Rect
        x={-44}
        y={-56}
        width={88}
        height={112}
        rx={16}
        fill="none"
        stroke={colors.background}
        strokeWidth={4}
      />
    </G>
  );
}

/** Photo cards with `icon` on a round badge. `tone` is a key of `tones` and `layout` a key of LAYOUTS. */
export default function Illustration({
  icon: Icon,
  tone = 'accent',
  layout = 'stack',
  width = WIDTH,
}) {
  const id = useId().replace(/\W/g, '');
  const {color} = tones[tone];
  const scale = width / WIDTH;
  const badgeSize = 60 * scale;
  return (
    <View
      aria-hidden
      style={[styles.container, {width, height: HEIGHT * scale}]}>
      <Svg
        width={width}
        height={HEIGHT * scale}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={`glow${id}`}>
            <Stop offset={0} stopColor={color} stopOpacity={0.3} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={`sky${id}`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.accent} />
            <Stop offset={0.7} stopColor={colors.keep} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#glow${id})`} />
        {LAYOUTS[layout].map(card => (
          <PhotoCard
            key={card.transform}
            skyFill={`url(#sky${id})`}
            {...card}
          />
        ))}
        {layout === 'search' && <SearchPill />}
        <Path d={SPARKLE_PATH} transform="translate(208 26)" fill={color} />
        <Path
          d={SPARKLE_PATH}
          transform="translate(34 32) scale(0.55)"
          fill={colors.text}
          opacity={0.7}
        />
      </Svg>
      {Icon && (
        <View
          style={[
            styles.badge,
            {
              width: badgeSize,
              height: badgeSize,
              borderWidth: 4 * scale,
              marginBottom: 12 * scale,
              backgroundColor: color,
            },
          ]}>
          <Icon color={colors.onAccent} size={26 * scale} strokeWidth={2.2} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'flex-end'},
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 999,
    borderColor: colors.background,
  },
});
