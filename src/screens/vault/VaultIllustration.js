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

/** A safe door with `icon` on its dial. `fraction` fills the dial's ticks clockwise. */
export default function VaultIllustration({
  icon: Icon = LockKeyhole,
  tone = 'accent',
  fraction = 1,
  isSmall,
}) {
  const glowId = `glow${useId().replace(/\W/g, '')}`;
  const isCompactWindow = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const size = (isCompactWindow ? 160 : 220) * (isSmall ? 0.72 : 1);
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
        <Rect
          x={28}
          y={28}
          width={144}
          height={144}
          rx={34}
          fill={colors.surfaceElevated}
          stroke={colors.border}
          strokeWidth={2}
        />
        <Rect
          x={37}
          y={37}
          width={126}
          height={126}
          rx={26}
          fill={colors.surface}
        />
        {[58, 120].map(y => (
          <Rect
            key={y}
            x={24}
            y={y}
            width={10}
            height={22}
            rx={4}
            fill="#4A4A46"
          />
        ))}
        <Circle cx={CENTER} cy={CENTER} r={52} fill={colors.background} />
        <G strokeLinecap="round" strokeWidth={2.2}>
          {range(TICK_COUNT).map(index => (
            <Line
              key={index}
              x1={CENTER}
              x2={CENTER}
              y1={CENTER - 45}
              y2={CENTER - (index % 3 === 0 ? 38 : 42)}
              stroke={index < fraction * TICK_COUNT ? color : colors.outline}
              transform={`rotate(${(index * 360) / TICK_COUNT} ${CENTER} ${CENTER})`}
            />
          ))}
        </G>
        <Circle cx={CENTER} cy={CENTER} r={30} fill={color} />
      </Svg>
      <View>
        <Icon color={colors.onAccent} size={size * 0.15} strokeWidth={2.2} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
});
