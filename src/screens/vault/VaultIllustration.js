import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import {range} from 'es-toolkit';
import {useId} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {colors, tones} from '../../styles/theme';

const SIZE = 200;
const CENTER = SIZE / 2;
const TICK_COUNT = 36;
const COMPACT_WINDOW_HEIGHT = 700;
// Displayed sizes by window height.
const SIZES = {
  compact: {small: 116, regular: 160},
  tall: {small: 190, regular: 240},
};
const STEEL = {
  light: '#7C8C84',
  body: '#3B4A44',
  door: '#2C3833',
  shadow: '#1A211E',
};

function SafeBody() {
  return (
    <G>
      {[38, 138].map(x => (
        <Rect
          key={x}
          x={x}
          y={164}
          width={24}
          height={18}
          rx={4}
          fill={STEEL.door}
        />
      ))}
      <Rect x={18} y={28} width={164} height={144} rx={16} fill={STEEL.body} />
      <Rect
        x={31}
        y={41}
        width={138}
        height={118}
        rx={8}
        fill={STEEL.door}
        stroke={STEEL.shadow}
        strokeWidth={3}
      />
      {[58, 120].map(y => (
        <Rect
          key={y}
          x={27}
          y={y}
          width={9}
          height={22}
          rx={3}
          fill={STEEL.light}
        />
      ))}
      <Rect x={152} y={80} width={7} height={40} rx={3.5} fill={STEEL.light} />
    </G>
  );
}

/** A safe with `icon` on its dial. `fraction` fills the dial's ticks clockwise. */
export default function VaultIllustration({
  icon: Icon = LockKeyhole,
  tone = 'accent',
  fraction = 1,
  isSmall,
}) {
  const glowId = `glow${useId().replace(/\W/g, '')}`;
  const isCompactWindow = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const size =
    SIZES[isCompactWindow ? 'compact' : 'tall'][isSmall ? 'small' : 'regular'];
  const {color} = tones[tone];
  return (
    <View aria-hidden style={[styles.container, {width: size, height: size}]}>
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${SIZE} ${SIZE}`}
        style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0.55} stopColor={color} stopOpacity={0.3} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={`url(#${glowId})`} />
        <SafeBody />
        <Circle cx={CENTER} cy={CENTER} r={43} fill={colors.background} />
        <G strokeLinecap="round" strokeWidth={2.2}>
          {range(TICK_COUNT).map(index => (
            <Line
              key={index}
              x1={CENTER}
              x2={CENTER}
              y1={CENTER - 38}
              y2={CENTER - (index % 3 === 0 ? 32 : 35)}
              stroke={index < fraction * TICK_COUNT ? color : colors.outline}
              transform={`rotate(${(index * 360) / TICK_COUNT} ${CENTER} ${CENTER})`}
            />
          ))}
        </G>
        <Circle cx={CENTER} cy={CENTER} r={26} fill={color} />
      </Svg>
      <View>
        <Icon color={colors.onAccent} size={size * 0.135} strokeWidth={2.2} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
});
