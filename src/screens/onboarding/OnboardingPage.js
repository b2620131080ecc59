import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Illustration, {ASPECT_RATIO} from '../../components/Illustration';
import {colors, radii, spacing} from '../../styles/theme';

const ILLUSTRATION_LAYOUTS = ['stack', 'grid', 'search'];
const PAGE_COUNT = ILLUSTRATION_LAYOUTS.length;
const MAX_ILLUSTRATION_WIDTH = 420;

/** An illustration over a bottom panel with page dots. `details` go under the message and `children` are the actions. */
export default function OnboardingPage({
  pageIndex,
  icon,
  tone,
  title,
  message,
  details,
  children,
}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [illustrationWidth, setIllustrationWidth] = useState(0);

  const fitIllustration = ({nativeEvent: {layout}}) =>
    setIllustrationWidth(
      Math.min(
        layout.width,
        layout.height * ASPECT_RATIO,
        MAX_ILLUSTRATION_WIDTH,
      ),
    );

  return (
    <ScrollView
      style={styles.page}
      contentContainerStyle={styles.content}
      bounces={false}>
      <View
        style={[styles.visual, {marginTop: insets.top}]}
        onLayout={fitIllustration}>
        <View style={styles.illustration}>
          {illustrationWidth > 0 && (
            <Illustration
              icon={icon}
              tone={tone}
              layout={ILLUSTRATION_LAYOUTS[pageIndex]}
              width={illustrationWidth}
            />
          )}
        </View>
      </View>
      <View style={[styles.panel, {paddingBottom: insets.bottom + spacing.lg}]}>
        <View
          accessible
          aria-label={t('onboarding.step', {
            current: pageIndex + 1,
            total: PAGE_COUNT,
          })}
          style={styles.dots}>
          {Array.from({length: PAGE_COUNT}, (_, index) => (
            <View
              key={index}
              style={[styles.dot, index === pageIndex && styles.currentDot]}
            />
          ))}
        </View>
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
        {details}
        <View style={styles.actions}>{children}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1},
  visual: {minHeight: 110, flexGrow: 1},
  illustration: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  panel: {
    gap: spacing.md,
    padding: spacing.xl,
    borderTopStartRadius: radii.swipeCard,
    borderTopEndRadius: radii.swipeCard,
    backgroundColor: colors.surface,
  },
  dots: {flexDirection: 'row', gap: 6},
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  currentDot: {width: 24, backgroundColor: colors.accent},
  actions: {gap: spacing.xs, marginTop: spacing.sm},
});
