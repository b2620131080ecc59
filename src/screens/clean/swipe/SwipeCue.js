import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import AppText from '../../../components/AppText';
import {useIsRtl} from '../../../hooks/useLayoutDirection';
import {colors, radii, spacing} from '../../../styles/theme';
import {COMMIT_DISTANCE} from '../../../utils/getSwipeDecision';
import {DECISION_STYLES} from './decisionStyles';

/** Announces `decision` over a card, fading in as `offsetX` approaches the commit distance. */
export default function SwipeCue({decision, offsetX}) {
  const {t} = useTranslation();
  const {icon: Icon, color, direction} = DECISION_STYLES[decision];
  // The cue is on the trailing edge, which stays on screen during the drag.
  const startDirection = useIsRtl() ? 1 : -1;
  const alignItems = direction === startDirection ? 'flex-end' : 'flex-start';
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      offsetX.get() * direction,
      [COMMIT_DISTANCE / 8, COMMIT_DISTANCE],
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.overlay, {alignItems, borderColor: color}, fadeStyle]}>
      <View style={[styles.cue, {backgroundColor: color}]}>
        <Icon color={colors.onAccent} size={28} strokeWidth={2.4} />
        <AppText variant="subtitle" color="onAccent" maxFontSizeMultiplier={1}>
          {t(`clean.swipe.${decision}`)}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    padding: spacing.xl,
    borderRadius: radii.swipeCard,
    borderWidth: 3,
    pointerEvents: 'none',
  },
  cue: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.pill,
  },
});
