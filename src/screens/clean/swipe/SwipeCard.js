import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSwipeMotion} from '../../../hooks/clean/useSwipeMotion';
import {colors, durations, radii} from '../../../styles/theme';
import {COMMIT_DISTANCE} from '../../../utils/getSwipeDecision';
import SwipeCue from './SwipeCue';
import SwipeMedia from './SwipeMedia';

const MAX_ROTATION_DEGREES = 8;
const NEXT_CARD_SCALE = 0.92;
const NEXT_CARD_OFFSET = 10;

/** `depth` is 0 for the current card, positive behind it and negative once swiped. Other props go to SwipeMedia. */
export default function SwipeCard({decision, depth, onSwipe, ...mediaProps}) {
  const isCurrent = depth === 0;
  const {offsetX, gesture} = useSwipeMotion({
    decision,
    isEnabled: isCurrent,
    onSwipe,
  });
  const recession = useDerivedValue(() =>
    withTiming(depth > 0 ? 1 : 0, {duration: durations.fadeInMs}),
  );
  const motionStyle = useAnimatedStyle(() => {
    const rotation = interpolate(
      offsetX.get(),
      [-2 * COMMIT_DISTANCE, 2 * COMMIT_DISTANCE],
      [-MAX_ROTATION_DEGREES, MAX_ROTATION_DEGREES],
      Extrapolation.CLAMP,
    );
    return {
      transform: [
        {translateX: offsetX.get()},
        {translateY: recession.get() * NEXT_CARD_OFFSET},
        {rotate: `${rotation}deg`},
        {scale: interpolate(recession.get(), [0, 1], [1, NEXT_CARD_SCALE])},
      ],
    };
  });

  return (
    <View
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, !isCurrent && styles.inactive]}>
      <GestureDetector gesture={gesture}>
        <Animated.View
          testID={isCurrent ? 'swipe-card' : undefined}
          style={[styles.card, motionStyle]}>
          <SwipeMedia isCurrent={isCurrent} {...mediaProps} />
          <SwipeCue decision="trash" offsetX={offsetX} />
          <SwipeCue decision="keep" offsetX={offsetX} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    borderRadius: radii.swipeCard,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.viewerBackground,
    overflow: 'hidden',
    transformOrigin: 'bottom',
  },
  inactive: {pointerEvents: 'none'},
});
