import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import DirectionalIcon from '../../../components/DirectionalIcon';
import PreviewStrip from '../../../components/PreviewStrip';
import {useBurstNotice} from '../../../hooks/clean/useBurstNotice';
import {useFormat} from '../../../hooks/useFormat';
import {GROUP_KINDS} from '../../../services/cleanup/categories';
import {colors, spacing} from '../../../styles/theme';
import CategoryIcon from '../CategoryIcon';

export default function CategoryCard({totals, previewItems}) {
  const {t} = useTranslation();
  const {formatBytes} = useFormat();
  const navigation = useNavigation();
  const burstNotice = useBurstNotice();
  const {category, itemCount, bytes} = totals;
  const routeName = GROUP_KINDS[category] ? 'GroupReview' : 'CategoryList';
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate(routeName, {category})}>
      <View style={styles.header}>
        <CategoryIcon category={category} />
        <View style={styles.texts}>
          <AppText variant="label">{t(`clean.categories.${category}`)}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {t('common.items', {count: itemCount})}
          </AppText>
        </View>
        <View style={styles.size}>
          <AppText
            variant="heading"
            maxFontSizeMultiplier={1.1}
            style={styles.sizeText}>
            {formatBytes(bytes)}
          </AppText>
          <DirectionalIcon
            icon={ChevronRight}
            color={colors.textSecondary}
            size={20}
          />
        </View>
      </View>
      <PreviewStrip items={previewItems} totalCount={itemCount} />
      {category === 'bursts' && burstNotice && (
        <AppText variant="footnote" color="textSecondary">
          {burstNotice}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
  sizeText: {flexShrink: 1},
  size: {
    maxWidth: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
