import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../styles/theme';
import AppText from './AppText';
import Illustration from './Illustration';

const COMPACT_WINDOW_HEIGHT = 700;

/** A full-area empty, blocked or finished state; `children` are its actions. */
export default function StateView({
  icon,
  tone,
  illustration,
  title,
  message,
  children,
}) {
  const illustrationWidth =
    useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? 168 : 240;
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled">
      {illustration ?? (
        <Illustration icon={icon} tone={tone} width={illustrationWidth} />
      )}
      <AppText variant="subtitle" role="heading" isCentered>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  actions: {alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.lg},
});
