import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {toastSlice} from '../store/slices';
import {colors, durations, radii, spacing, tones} from '../styles/theme';
import AppText from './AppText';

const DISPLAY_MS = 4500;
const ICONS = {accent: CircleCheck, danger: CircleAlert};

export default function Toast() {
  const toast = useSelector(state => state.toast);
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(
      () => dispatch(toastSlice.actions.set(null)),
      DISPLAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast, dispatch]);

  if (!toast) {
    return null;
  }
  const Icon = ICONS[toast.tone] ?? Info;
  return (
    <Animated.View
      entering={FadeInUp.duration(durations.fadeInMs)}
      role="alert"
      style={[styles.toast, {top: insets.top + spacing.sm}]}>
      <Icon color={tones[toast.tone].color} size={22} />
      <AppText style={styles.message}>{toast.message}</AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceElevated,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.5)',
    pointerEvents: 'none',
  },
  message: {flex: 1},
});
