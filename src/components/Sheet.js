import {useTranslation} from 'react-i18next';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, spacing} from '../styles/theme';
import AppText from './AppText';

/** A modal bottom sheet. Its content scrolls above the fixed `footer`. */
export default function Sheet({isVisible, onClose, title, footer, children}) {
  const {t, i18n} = useTranslation();
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={onClose}>
      <View
        style={[
          styles.container,
          {direction: i18n.dir(), paddingTop: insets.top + spacing.xl},
        ]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[styles.sheet, {paddingBottom: insets.bottom + spacing.lg}]}>
          <ScrollView
            style={styles.scroller}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled">
            {Boolean(title) && (
              <AppText variant="subtitle" role="heading">
                {title}
              </AppText>
            )}
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  scroller: {flexGrow: 0},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
  },
});
