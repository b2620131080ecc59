import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/theme';
import AppText from './AppText';
import IconButton from './IconButton';

const MAX_FONT_SCALE = 1.15;

/** The header of a stack screen; `children` are its actions. `onClose` replaces Back with a close button. */
export default function ScreenHeader({
  title,
  subtitle,
  onBack,
  onClose,
  children,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {onClose ? (
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      ) : (
        <IconButton
          icon={ArrowLeft}
          isDirectional
          label={t('common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <View style={styles.titles}>
        <AppText
          variant="heading"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  actions: {maxWidth: '45%'},
  titles: {flex: 1, paddingVertical: spacing.sm, paddingEnd: spacing.xs},
});
