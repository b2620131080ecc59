import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../../components/AppText';
import {useBurstNotice} from '../../../hooks/clean/useBurstNotice';
import {colors, spacing} from '../../../styles/theme';
import {CATEGORY_ICONS} from '../CategoryIcon';

function EmptyCategoryRow({category, status}) {
  const {t} = useTranslation();
  const Icon = CATEGORY_ICONS[category];
  return (
    <View accessible style={styles.row}>
      <Icon color={colors.textSecondary} size={18} />
      <AppText color="textSecondary" style={styles.name}>
        {t(`clean.categories.${category}`)}
      </AppText>
      <View style={styles.status}>
        <AppText variant="footnote" color="textSecondary">
          {status}
        </AppText>
      </View>
    </View>
  );
}

export default function EmptyCategories({categories}) {
  const {t} = useTranslation();
  const burstNotice = useBurstNotice();
  const isScanDone = useSelector(({scan}) => scan.phase === 'done');
  const status = t(isScanDone ? 'clean.home.noneFound' : 'clean.home.noneYet');
  return categories.map(category => (
    <EmptyCategoryRow
      key={category}
      category={category}
      status={(category === 'bursts' && burstNotice) || status}
    />
  ));
}

const styles = StyleSheet.create({
  row: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  name: {flex: 1},
  status: {maxWidth: '58%'},
});
