import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing, tones} from '../styles/theme';
import AppText from './AppText';
import Button from './Button';

const MIN_MESSAGE_WIDTH = 160;

/** An inline notice with an optional action; `children` go below the message. */
export default function Banner({
  icon: Icon,
  tone = 'neutral',
  message,
  actionLabel,
  onAction,
  style,
  children,
}) {
  const {color, tint} = tones[tone];
  return (
    <View
      style={[
        styles.banner,
        {backgroundColor: tone === 'neutral' ? colors.surface : tint},
        style,
      ]}>
      <Icon color={tone === 'neutral' ? colors.accent : color} size={20} />
      <View style={styles.body}>
        <View style={styles.content}>
          <AppText variant="footnote">{message}</AppText>
          {children}
        </View>
        {Boolean(actionLabel) && (
          <Button
            variant="text"
            isCompact
            label={actionLabel}
            onPress={onAction}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  // The action wraps below the message when it would leave less than MIN_MESSAGE_WIDTH.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
  content: {flexGrow: 1, flexBasis: MIN_MESSAGE_WIDTH, gap: spacing.sm},
  action: {marginVertical: -spacing.sm, paddingHorizontal: 0},
});
