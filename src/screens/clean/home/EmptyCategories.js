import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../../components/AppText';
import {useBurstNotice} from '../../../hooks/clean/useBurstNotice';
import {colors, spacing} from '../../../styles/theme';
import {CATEGORY_ICONS} from '../CategoryIcon';

/** A `notice` replaces the statement that nothing was found. */
function EmptyCategoryRow({category, notice}) {
  const {t} = useTranslation();
  const isScanDone = useSelector(({scan}) => scan.phase === 'done');
  const Icon = CATEGORY_ICONS[category];
  return (
    <View accessible style={styles.row}>
      <Icon color={colors.textSecondary} size={18} />
      <View style={styles.texts}>
        <AppText color="textSecondary">
          {t(`clean.categories.${category}`)}
        </AppText>
        {notice && (
          <AppText variant="footnote" color="textSecondary">
            {notice}
          </AppText>
        )}
      </View>
      {!notice && (
        <AppText variant="footnote" color="textSecondary" style={styles.status}>
          {t(isScanDone ? 'clean.home.noneFound' : 'clean.home.noneYet')}
        </AppText>
      )}
    </View>
  );
}

export default function EmptyCategories({categories}) {
  const burstNotice = useBurstNotice();
  return categories.map(category => (
    <EmptyCategoryRow
      key={category}
      category={category}
      notice={category === 'bursts' && burstNotice}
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
  texts: {flex: 1},
  status: {maxWidth: '45%'},
});
