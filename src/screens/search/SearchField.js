import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import IconButton from '../../components/IconButton';
import {useIsRtl} from '../../hooks/useLayoutDirection';
import {useTextStyle} from '../../hooks/useTextStyle';
import {MAX_QUERY_LENGTH} from '../../services/search/createSearchService';
import {colors, radii, sizes, spacing} from '../../styles/theme';

export default function SearchField({ref, value, onChangeText}) {
  const {t} = useTranslation();
  // A line height misplaces the text of a single-line input on iOS.
  const {lineHeight, ...textStyle} = useTextStyle('body');
  const textAlign = useIsRtl() ? 'right' : 'left';
  return (
    <View style={styles.field}>
      <Search color={colors.textSecondary} size={20} />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.4}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        selectionColor={colors.accent}
        style={[textStyle, styles.input, {textAlign}]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('search.clear')}
          color={colors.textSecondary}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    padding: 0,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
  },
});
