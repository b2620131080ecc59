import {useEffect} from 'react';
import {useWindowDimensions} from 'react-native';
import {usePanGesture} from 'react-native-gesture-handler';
import {useSharedValue, withSpring, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {durations} from '../../styles/theme';
import {getSwipeDecision} from '../../utils/getSwipeDecision';

const ACTIVATION_DISTANCE = 8;
// A rotated card is wider than the window.
const EXIT_WIDTH_FACTOR = 1.4;
const RETURN_SPRING = {duration: 300, dampingRatio: 0.8};

function getOffset(decision, exitDistance) {
  'worklet';
  if (!decision) {
    return 0;
  }
  return decision === 'trash' ? -exitDistance : exitDistance;
}

function animateToOffset(offset) {
  'worklet';
  return offset === 0
    ? withSpring(0, RETURN_SPRING)
    : withTiming(offset, {duration: durations.exitMs});
}

/** The horizontal offset of a card: it follows the drag, leaves with a `decision` and returns without one. */
export function useSwipeMotion({decision, isEnabled, onSwipe}) {
  const exitDistance = useWindowDimensions().width * EXIT_WIDTH_FACTOR;
  const restingOffset = getOffset(decision, exitDistance);
  const offsetX = useSharedValue(restingOffset);

  useEffect(() => {
    offsetX.set(animateToOffset(restingOffset));
  }, [offsetX, restingOffset]);

  const gesture = usePanGesture({
    testID: isEnabled ? 'swipe-gesture' : undefined,
    enabled: isEnabled,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: event => {
      'worklet';
      offsetX.set(event.translationX);
    },
    onDeactivate: event => {
      'worklet';
      const result = event.canceled ? null : getSwipeDecision(event);
      offsetX.set(animateToOffset(getOffset(result ?? decision, exitDistance)));
      if (result) {
        scheduleOnRN(onSwipe, result);
      }
    },
  });

  return {offsetX, gesture};
}
